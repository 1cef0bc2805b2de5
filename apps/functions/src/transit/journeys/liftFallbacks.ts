import type { Lift, LiftFallback } from '@alight/core';
import type { Itinerary } from '@alight/routing';

import { describeStationPath } from './describeRide';
import { addBrokenLifts } from './liftFaults';
import type { OnwardRouteSearch } from './OnwardRouteSearch';
import type { TransitResult } from './searchTransit';
import { getRidePathEnds } from './stationPathEnds';

/** Says what to do if a lift of the change or exit after the ride is out. */
export function listLiftFallbacks(
  { context, space }: TransitResult,
  onwardSearch: OnwardRouteSearch,
  itinerary: Itinerary,
  rideIndex: number,
): LiftFallback[] {
  const { change, exit } = getRidePathEnds(context.network.timetable, itinerary, rideIndex);
  const ends = change ?? exit;
  if (!ends) return [];

  const fallbacks: LiftFallback[] = [];
  const essentialLifts: Lift[] = [];
  for (const lift of new Set(context.stationAccess.findPath(ends)?.lifts)) {
    const otherPath = addBrokenLifts(context, [lift]).stationAccess.findPath(ends);
    if (otherPath)
      fallbacks.push({
        lifts: [lift],
        otherPath: describeStationPath(space, otherPath),
        onwardRoute: null,
      });
    else essentialLifts.push(lift);
  }
  if (essentialLifts.length === 0) return fallbacks;

  const buildOnwardFallback = (lifts: Lift[]): LiftFallback => ({
    lifts,
    otherPath: null,
    onwardRoute: onwardSearch.findRoute(itinerary, itinerary.rides[rideIndex]!, lifts),
  });
  // One route that needs none of the lifts serves whichever of them fails.
  const sharedFallback = buildOnwardFallback(essentialLifts);
  if (sharedFallback.onwardRoute || essentialLifts.length === 1)
    return [...fallbacks, sharedFallback];
  return [...fallbacks, ...essentialLifts.map((lift) => buildOnwardFallback([lift]))];
}
