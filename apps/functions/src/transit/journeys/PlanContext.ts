import {
  formatLondonIso,
  getEpochMs,
  getPathProfile,
  MS_PER_SECOND,
  type Location,
  type ParsedJourneyRequest,
  type PathProfile,
} from '@alight/core';
import { BACKWARD, FORWARD, type Direction, type StationAccess } from '@alight/routing';

import type { Disruptions } from '../../live-feed';
import { getLocation } from '../locations/getLocation';
import type { TransitDependencies } from '../TransitDependencies';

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
  brokenLiftIds: string[];
  /** The paths inside stations under `profile`, without the broken lifts. */
  stationAccess: StationAccess;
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
    brokenLiftIds,
    stationAccess: network.stations.getAccess(profile, brokenLiftIds),
  };
}

export function getPlanEpochMs({ referenceMs }: PlanContext, seconds: number): number {
  return referenceMs + seconds * MS_PER_SECOND;
}

export function formatPlanTime(context: PlanContext, seconds: number): string {
  return formatLondonIso(getPlanEpochMs(context, seconds));
}
