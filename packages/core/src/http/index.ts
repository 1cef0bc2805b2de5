export * from './ApiClient';
export * from './errors';
