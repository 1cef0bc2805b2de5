export type { LocationMatch } from './Gazetteer';
export * from './Places';
export * from './placesData';
