export * from './columns';
export * from './DataError';
export * from './readCsv';
export * from './readJsonFile';
export * from './table';
