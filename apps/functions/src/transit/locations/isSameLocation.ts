import { getDistanceMeters, type Coordinates } from '@alight/core';

const SAME_LOCATION_METERS = 5;

export function isSameLocation(from: Coordinates, to: Coordinates): boolean {
  return getDistanceMeters(from, to) < SAME_LOCATION_METERS;
}
