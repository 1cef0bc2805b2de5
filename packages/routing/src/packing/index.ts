export * from './packedFormat';
