import {
  projectCoordinates,
  type Coordinates,
  type CycleProfile,
  type DirectionStep,
  type LatLon,
} from '@alight/core';

import { buildDirections } from './buildDirections';
import { getCyclingMetersPerSecond } from './cycleCosts';
import { joinSectionPoints, listPathSections, sumSectionMeters } from './pathSections';
import type { StreetNetwork } from './StreetNetwork';
import { isMainRoad, isTrafficFree, type WayAttributes } from './Ways';

/** The time lost in slowing down for each instruction. */
const SECONDS_PER_STEP = 4;

export interface CyclePath {
  /** Comparable between paths of one profile. */
  cost: number;
  durationSeconds: number;
  distanceMeters: number;
  trafficFreeMeters: number;
  /** On A and B roads with no protected track. */
  mainRoadMeters: number;
  path: LatLon[];
  steps: DirectionStep[];
}

/** A lower bound on the cost of `findCyclePath`. It runs no search. */
export function estimateCycleCost(
  { cycleRouter }: StreetNetwork,
  origin: Coordinates,
  destination: Coordinates,
  profile: CycleProfile,
): number {
  const from = cycleRouter.snapPoint(projectCoordinates(origin));
  const to = cycleRouter.snapPoint(projectCoordinates(destination));
  return cycleRouter.estimateCost(from, to, profile);
}

/** Returns `undefined` if an end is too far from the graph, or no path costs less than `maxCost`. */
export function findCyclePath(
  { cycleRouter }: StreetNetwork,
  origin: Coordinates,
  destination: Coordinates,
  profile: CycleProfile,
  maxCost?: number,
): CyclePath | undefined {
  const from = cycleRouter.snapPoint(projectCoordinates(origin));
  const to = cycleRouter.snapPoint(projectCoordinates(destination));
  const graphPath = cycleRouter.findPath(from, to, profile, maxCost);
  if (!graphPath) return undefined;

  const sections = listPathSections(cycleRouter.graph, graphPath, from.point, to.point);
  const steps = buildDirections(sections, 'cycle');
  const movingSeconds = sections.reduce(
    (total, { distanceMeters, attributes }) =>
      total + distanceMeters / getCyclingMetersPerSecond(attributes),
    0,
  );
  const sumMetersWhere = (isCounted: (attributes: WayAttributes) => boolean) =>
    Math.round(
      sumSectionMeters(sections.filter(({ attributes }) => attributes && isCounted(attributes))),
    );
  return {
    cost: graphPath.cost,
    durationSeconds: Math.round(movingSeconds + steps.length * SECONDS_PER_STEP),
    distanceMeters: Math.round(sumSectionMeters(sections)),
    trafficFreeMeters: sumMetersWhere(isTrafficFree),
    mainRoadMeters: sumMetersWhere((way) => isMainRoad(way) && way.cycleFacility !== 'track'),
    path: joinSectionPoints(sections),
    steps,
  };
}
