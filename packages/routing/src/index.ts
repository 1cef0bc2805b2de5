export * from './packing';
export * from './places';
export * from './router';
export * from './stations';
export * from './streets';
export * from './timetable';

// The importer depends on this package alone.
export {
  getDistanceMeters,
  isInLondon,
  LONDON_BOUNDS,
  METERS_PER_DEGREE_LAT,
  METERS_PER_DEGREE_LON,
} from '@alight/core';
export type { Coordinates, LatLon } from '@alight/core';
export {
  buildNameIndex,
  geographyLayerSchema,
  listSearchWords,
  projectCoordinates,
  unprojectPoint,
} from '@alight/core';
export type { GeographyLayer, ProjectedPoint } from '@alight/core';
