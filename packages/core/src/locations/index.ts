export * from './api';
export * from './buildNameIndex';
export * from './location';
export * from './NameIndex';
export * from './searchWords';
export * from './stationSearch';
