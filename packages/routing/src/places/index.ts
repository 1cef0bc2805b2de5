export * from './Places';
export * from './placesData';
