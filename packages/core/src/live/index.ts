export * from './api';
export * from './arrival';
export * from './lineStatus';
export * from './networkStatus';
export * from './severity';
export * from './stationDisruptions';
export * from './validityPeriod';
