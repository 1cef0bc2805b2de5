import {
  SECONDS_PER_MINUTE,
  WALKING_METERS_PER_SECOND,
  type Coordinates,
  type NearbyLocation,
} from '@alight/core';
import { listNearbySites } from '@alight/routing';

import type { Network } from '../loadNetwork';
import { findSiteLocation } from './findSiteLocation';

const MAX_WALK_METERS = 1500;
// Separate limits keep the nearest stations in the list where bus stops are dense.
const MAX_STATION_COUNT = 3;
const MAX_BUS_STOP_COUNT = 5;

/** Stations and bus stops, shortest walk first. */
export function listNearbyLocations(network: Network, coordinates: Coordinates): NearbyLocation[] {
  const sites = listNearbySites(network.streets, coordinates, {
    maxMeters: MAX_WALK_METERS,
    isStepFree: false,
  });
  const locations = sites.flatMap(({ siteId, distanceMeters }) => {
    const location = findSiteLocation(network, siteId);
    return location ? { ...location, distanceMeters, walkMin: getWalkMin(distanceMeters) } : [];
  });
  return [
    ...locations.filter(({ type }) => type === 'station').slice(0, MAX_STATION_COUNT),
    ...locations.filter(({ type }) => type === 'stop').slice(0, MAX_BUS_STOP_COUNT),
  ].sort((first, second) => first.distanceMeters - second.distanceMeters);
}

function getWalkMin(distanceMeters: number): number {
  return Math.max(
    1,
    Math.round(distanceMeters / WALKING_METERS_PER_SECOND.average / SECONDS_PER_MINUTE),
  );
}
