export * from './ApiClient';
export * from './errors';
export * from './queryNumberSchema';
