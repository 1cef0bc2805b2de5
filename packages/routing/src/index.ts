export * from './packing';
export * from './places';
export * from './router';
export * from './stations';
export * from './streets';
export * from './timetable';

// The importer depends on this package alone.
export {
  buildNameIndex,
  CYCLE_SHUTTLE_LINE_ID,
  cycleProfileSchema,
  DAYS_PER_WEEK,
  encodeOfflineStations,
  getDistanceMeters,
  getLineInfo,
  groupItems,
  isRailLine,
  listBoardingMethods,
  listSearchWords,
  NATIONAL_RAIL_LINE_ID,
  projectCoordinates,
  projectLatLon,
  RAIL_LINES,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  toiletFeatureSchema,
  type Coordinates,
  type LatLon,
  type ProjectedPoint,
  type ToiletFeature,
} from '@alight/core';
