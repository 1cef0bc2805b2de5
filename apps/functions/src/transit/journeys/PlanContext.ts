import {
  formatLondonIso,
  getEpochMs,
  getPathProfile,
  MS_PER_SECOND,
  type Location,
  type ParsedJourneyRequest,
  type PathProfile,
} from '@alight/core';
import {
  BACKWARD,
  FORWARD,
  type Direction,
  type SearchSpace,
  type StationAccess,
  type Walk,
} from '@alight/routing';

import type { Disruptions } from '../../live-feed';
import { getLocation } from '../locations/getLocation';
import type { TransitDependencies } from '../TransitDependencies';
import { listClosures, type Closure } from './listClosures';

/** One request, resolved against the network and one reading of the live feed. */
export interface PlanContext extends TransitDependencies {
  request: ParsedJourneyRequest;
  from: Location;
  to: Location;
  /** The requested time. The router's times are seconds from it. */
  referenceMs: number;
  direction: Direction;
  profile: PathProfile;
  disruptions: Disruptions;
  closures: Closure[];
  brokenLiftIds: string[];
  /** The paths inside stations under `profile`, without the broken lifts. */
  stationAccess: StationAccess;
  /** The street walks found so far. The journeys of one request share many. */
  walksByEnds: Map<string, Walk>;
}

export function buildPlanContext(
  { network, feed, getNow }: TransitDependencies,
  request: ParsedJourneyRequest,
  disruptions: Disruptions,
): PlanContext {
  const isDeparture = request.timeIs === 'depart';
  const epochSeconds = getEpochMs(request.time ?? getNow()) / MS_PER_SECOND;
  const profile = getPathProfile(request.access);
  const brokenLiftIds = disruptions.liftOutages.flatMap(({ liftIds }) => liftIds);
  return {
    network,
    feed,
    getNow,
    request,
    from: getLocation(network, request.from, 'from'),
    to: getLocation(network, request.to, 'to'),
    referenceMs: (isDeparture ? Math.ceil(epochSeconds) : Math.floor(epochSeconds)) * MS_PER_SECOND,
    direction: isDeparture ? FORWARD : BACKWARD,
    profile,
    disruptions,
    closures: listClosures(disruptions, request.access),
    brokenLiftIds,
    stationAccess: network.stations.getAccess(profile, brokenLiftIds),
    walksByEnds: new Map(),
  };
}

/** Builds the request's search space with no disruption. */
export function buildUsualSpace(
  { network, from, to, referenceMs, request }: PlanContext,
  options?: { shouldWalkFurther: boolean },
): SearchSpace {
  return network.router.buildSearchSpace(from, to, referenceMs, request, options);
}

export function getPlanEpochMs({ referenceMs }: PlanContext, seconds: number): number {
  return referenceMs + seconds * MS_PER_SECOND;
}

export function formatPlanTime(context: PlanContext, seconds: number): string {
  return formatLondonIso(getPlanEpochMs(context, seconds));
}
