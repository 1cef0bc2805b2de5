import type { Lift } from '@alight/core';
import type { Itinerary, SearchSpace, StationAccess } from '@alight/routing';

import type { PlanContext } from './PlanContext';
import { listPathEnds } from './stationPathEnds';

/** Tests whether the itinerary, with every lift working, would take a lift that is broken. */
export function takesBrokenLift(
  { network, profile, brokenLiftIds }: PlanContext,
  itinerary: Itinerary,
): boolean {
  if (profile === 'unrestricted' || brokenLiftIds.length === 0) return false;
  const usualAccess = network.stations.getAccess(profile);
  return listPathEnds(network.timetable, itinerary).some((ends) =>
    usualAccess.findPath(ends)?.lifts.some(({ id }) => brokenLiftIds.includes(id)),
  );
}

/** Lists the broken lifts for which the itinerary has no twin and no other path. */
export function listBlockingLifts(
  { network, stationAccess }: PlanContext,
  itinerary: Itinerary,
): Lift[] {
  return listPathEnds(network.timetable, itinerary).flatMap((ends) =>
    stationAccess.listBlockingLifts(ends),
  );
}

export function listLiftStationIds({ network }: PlanContext, liftIds: string[]): string[] {
  return [
    ...new Set(liftIds.flatMap((liftId) => network.stations.findLift(liftId)?.stationId ?? [])),
  ];
}

/** `access` must be without `liftIds`. Only their stations are recomputed. */
export function removeLifts(
  context: PlanContext,
  space: SearchSpace,
  liftIds: string[],
  access: StationAccess,
): SearchSpace {
  if (context.profile === 'unrestricted' || liftIds.length === 0) return space;
  const stationIds = listLiftStationIds(context, liftIds);
  return { ...space, transfers: space.transfers.restrictStations(stationIds, access) };
}
