export * from './buildStationRecord';
export * from './StationAccess';
export * from './stationGraph';
export * from './StationNetwork';
export * from './stationRecord';
