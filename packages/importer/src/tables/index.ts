export * from './columns';
export * from './DataError';
export * from './readCsv';
export * from './table';
