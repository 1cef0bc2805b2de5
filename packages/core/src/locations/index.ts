export * from './api';
export * from './location';
