export {
  encodeOfflineStations,
  listBoardingMethods,
  NATIONAL_RAIL_LINE_ID,
  RAIL_LINES,
  toiletFeatureSchema,
  type ToiletFeature,
} from '@alight/core';

export * from './buildStationRecord';
export * from './StationAccess';
export * from './stationGraph';
export * from './StationNetwork';
export * from './stationRecord';
