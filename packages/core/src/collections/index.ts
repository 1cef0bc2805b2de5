export * from './groupItems';
