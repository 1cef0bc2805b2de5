import type { Coordinates, DirectionStep, LatLon } from '@alight/core';

import { buildDirections } from './buildDirections';
import {
  buildStraightSection,
  joinSectionPoints,
  listPathSections,
  sumSectionMeters,
} from './pathSections';
import type { NearbySite } from './Sites';
import type { StreetNetwork } from './StreetNetwork';
import type { WalkOptions } from './WalkRouter';

export interface Walk {
  distanceMeters: number;
  path: LatLon[];
  steps: DirectionStep[];
}

/** Lists the stations and bus stops within a walk of `maxMeters`, nearest first. */
export function listNearbySites(
  { sites }: StreetNetwork,
  origin: Coordinates,
  options: WalkOptions,
): NearbySite[] {
  return sites.listWithinWalk(sites.snapCoordinates(origin), options);
}

/** Finds the shortest walk, if it is shorter than `maxMeters`. */
export function findWalk(
  { sites, walkRouter }: StreetNetwork,
  origin: Coordinates,
  destination: Coordinates,
  { maxMeters, isStepFree }: WalkOptions,
): Walk | undefined {
  const from = sites.snapCoordinates(origin);
  const to = sites.snapCoordinates(destination);
  const straightMeters = walkRouter.measureStraightWalk(from, to);
  const path = walkRouter.findPath(from, to, {
    maxMeters: Math.min(maxMeters, straightMeters),
    isStepFree,
  });
  if (!path && straightMeters >= maxMeters) return undefined;

  const sections = path
    ? listPathSections(walkRouter.graph, path, from.point, to.point)
    : [buildStraightSection(from.point, to.point)];
  return {
    distanceMeters: Math.round(sumSectionMeters(sections)),
    path: joinSectionPoints(sections),
    steps: buildDirections(sections, 'walking'),
  };
}
