import type { CycleRoute, LatLon } from '@alight/core';
import { getPositionKey, measureDistance, projectLatLon } from '@alight/routing';

/** A route that shares more of its length with another one is no real alternative. */
const MAX_SHARED_FRACTION = 0.85;

/** Keeps the order of `routes`. Of two duplicates, the balanced one stays. */
export function dropDuplicateRoutes(routes: CycleRoute[]): CycleRoute[] {
  const keptRoutes = routes.filter(({ profile }) => profile === 'balanced');
  for (const route of routes) {
    if (keptRoutes.every((keptRoute) => isAlternative(route, keptRoute))) keptRoutes.push(route);
  }
  return routes.filter((route) => keptRoutes.includes(route));
}

function isAlternative(route: CycleRoute, other: CycleRoute): boolean {
  // A profile's cost is not its duration, so "fastest" has to be checked.
  if (route.profile === 'fastest' && route.durationMin >= other.durationMin) return false;
  return measureSharedFraction(route, other) <= MAX_SHARED_FRACTION;
}

function measureSharedFraction(route: CycleRoute, other: CycleRoute): number {
  const otherKeys = new Set<number>();
  for (const { path } of other.legs) {
    for (const position of path) otherKeys.add(getPositionKey(position));
  }
  const isShared = (position: LatLon) => otherKeys.has(getPositionKey(position));

  let sharedMeters = 0;
  let totalMeters = 0;
  for (const { path } of route.legs) {
    path.slice(1).forEach((end, index) => {
      const start = path[index]!;
      const segmentMeters = measureDistance(projectLatLon(start), projectLatLon(end));
      totalMeters += segmentMeters;
      if (isShared(start) && isShared(end)) sharedMeters += segmentMeters;
    });
  }
  return totalMeters === 0 ? 1 : sharedMeters / totalMeters;
}
