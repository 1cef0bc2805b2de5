import { createHash } from 'node:crypto';

import {
  CYCLE_SHUTTLE_LINE_ID,
  cycleProfileSchema,
  getEpochMs,
  isRideLeg,
  MS_PER_MINUTE,
  type CycleProfile,
  type CycleRoute,
  type Instant,
} from '@alight/core';
import { findCyclePath, type CyclePath } from '@alight/routing';

import type { TransitDependencies } from '../TransitDependencies';
import { buildCycleLeg, describeInterval, type CycleCandidate, type CycleQuery } from './cycleLegs';
import { dropDuplicateRoutes } from './dropDuplicateRoutes';
import { findShuttleCandidate } from './findShuttleCandidate';

const JOURNEY_HASH_LENGTH = 16;

interface CycleRoutesQuery extends Omit<CycleQuery, 'timeMs'> {
  time: Instant;
  profiles?: CycleProfile[];
}

/** Returns no route if either end is too far from the cycling graph. */
export async function planCycleRoutes(
  { network, feed }: TransitDependencies,
  { from, to, time, timeIs, profiles = cycleProfileSchema.options }: CycleRoutesQuery,
): Promise<CycleRoute[]> {
  const timeMs = Math.floor(getEpochMs(time) / MS_PER_MINUTE) * MS_PER_MINUTE;
  const query = { from, to, timeMs, timeIs };
  const { statusesByLineId } = await feed.getDisruptions();
  const shuttleStatuses = statusesByLineId.get(CYCLE_SHUTTLE_LINE_ID);

  const routes = profiles.flatMap((profile) => {
    const path = findCyclePath(network.streets, from, to, profile);
    if (!path) return [];
    const shuttleCandidate = findShuttleCandidate(
      network,
      shuttleStatuses,
      query,
      profile,
      path.cost,
    );
    return describeRoute(
      shuttleCandidate ?? { paths: [path], legs: [buildCycleLeg(path, query)] },
      profile,
    );
  });
  return dropDuplicateRoutes(routes);
}

function describeRoute({ paths, legs }: CycleCandidate, profile: CycleProfile): CycleRoute {
  const sumMeters = (getMeters: (path: CyclePath) => number) =>
    paths.reduce((total, path) => total + getMeters(path), 0);
  const distanceMeters = sumMeters((path) => path.distanceMeters);
  const getShare = (meters: number) =>
    Math.round((100 * meters) / Math.max(1, distanceMeters)) / 100;
  const journeyHash = createHash('sha256')
    .update(JSON.stringify(legs.map(({ path }) => path)))
    .digest('hex')
    .slice(0, JOURNEY_HASH_LENGTH);
  const departAtMs = getEpochMs(legs[0]!.departAt);
  const shuttleLeg = legs.find(isRideLeg);

  return {
    id: `${journeyHash}-${departAtMs}`,
    ...describeInterval(departAtMs, getEpochMs(legs.at(-1)!.arriveAt)),
    legs,
    changeCount: 0,
    // The fare tables do not cover the shuttle.
    farePence: shuttleLeg ? null : 0,
    walkMin: 0,
    liftCount: 0,
    access: [],
    stepFree: 'none',
    needsRamp: false,
    labels: [],
    hasDisruption: Boolean(shuttleLeg?.disruptions.length),
    isAdjustedForAccess: false,
    isApproximate: Boolean(shuttleLeg?.headwayMin),
    profile,
    distanceMeters,
    journeyHash,
    trafficFreeShare: getShare(sumMeters((path) => path.trafficFreeMeters)),
    mainRoadShare: getShare(sumMeters((path) => path.mainRoadMeters)),
  };
}
