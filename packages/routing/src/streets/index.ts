export { indexNodes } from './buildStreetGraph';
export { convertSecondsToCycleCost } from './cycleCosts';
export * from './cycling';
export { NO_FOOTPATH, type Footpaths } from './footpaths';
export * from './geographyLayers';
export * from './geometry';
export type { GraphPath } from './graphPath';
export * from './Polylines';
export type { NearbySite, StreetSite } from './Sites';
export type { SnappedPoint } from './snapping';
export type { StreetGraph } from './StreetGraph';
export * from './StreetNetwork';
export * from './walking';
export type { WalkOptions } from './WalkRouter';
export * from './Ways';

// The importer depends on this package alone.
export { cycleProfileSchema } from '@alight/core';
