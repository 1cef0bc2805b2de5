import { SECONDS_PER_HOUR, type AccessAdjustment } from '@alight/core';
import type { Itinerary, SearchSpace, ServiceFilter } from '@alight/routing';

import { listCancelledTrips } from './cancellations';
import { applyClosures, isClosureInForce, isClosureOnRide } from './closures';
import { findLiftFaults, listLiftStationIds, removeLifts, type LiftFaults } from './liftFaults';
import type { Closure } from './listClosures';
import type { PlanContext } from './PlanContext';

/** A closure that lasts this long from the requested time is applied before the first search. */
const LASTING_CLOSURE_SECONDS = 6 * SECONDS_PER_HOUR;

/** The disruptions that a search avoids. Each is added when a result meets it. */
export interface Restrictions {
  closures: Closure[];
  /** Once a result has met any broken lift, every broken lift is removed. */
  liftFaults?: LiftFaults;
  cancelledTrips: number[];
}

/** An access notice is left out, so that it marks the results only if it changes them. */
function isLastingClosure(context: PlanContext, closure: Closure): boolean {
  return (
    closure.type !== 'access' &&
    [0, context.direction.sign * LASTING_CLOSURE_SECONDS].every((seconds) =>
      isClosureInForce(context, closure, seconds),
    )
  );
}

export function buildInitialRestrictions(context: PlanContext): Restrictions {
  const closures = context.closures.filter((closure) => isLastingClosure(context, closure));
  return { closures, cancelledTrips: [] };
}

export function restrictFilter(
  context: PlanContext,
  filter: ServiceFilter,
  { closures, liftFaults, cancelledTrips }: Restrictions,
): ServiceFilter {
  return applyClosures(context, filter, closures)
    .excludeSites(listLiftStationIds(context, liftFaults?.blockingLiftIds ?? []))
    .excludeTrips(cancelledTrips);
}

export function applyRestrictions(
  context: PlanContext,
  space: SearchSpace,
  restrictions: Restrictions,
): SearchSpace {
  const filter = restrictFilter(context, space.filter, restrictions);
  const removedLiftIds = restrictions.liftFaults ? context.brokenLiftIds : [];
  return removeLifts(context, { ...space, filter }, removedLiftIds);
}

/** A station within the walks at either end of `space` is wholly or partly excluded. */
export function isEndRestricted(
  context: PlanContext,
  { originWalks, destinationWalks }: SearchSpace,
  restrictions: Restrictions,
): boolean {
  return [...restrictions.closures, ...listAdjustments(context, restrictions)]
    .flatMap((item) =>
      'stationId' in item ? context.network.timetable.listStopIndexes(item.stationId) : [],
    )
    .some((stopIndex) => originWalks.has(stopIndex) || destinationWalks.has(stopIndex));
}

/** Returns the restrictions that `results` turn out to need, or `undefined` if all are usable. */
export async function findFurtherRestrictions(
  context: PlanContext,
  results: Itinerary[],
  restrictions: Restrictions,
): Promise<Restrictions | undefined> {
  const rides = results.flatMap((result) => result.rides);
  const closures = context.closures.filter(
    (closure) =>
      restrictions.closures.includes(closure) ||
      rides.some((ride) => isClosureOnRide(context, closure, ride)),
  );
  if (closures.length > restrictions.closures.length) return { ...restrictions, closures };

  if (!restrictions.liftFaults) {
    const liftFaults = findLiftFaults(context, results);
    if (liftFaults) return { ...restrictions, liftFaults };
  }

  const cancelledTrips = await listCancelledTrips(context, results);
  if (cancelledTrips.length === 0) return undefined;
  return { ...restrictions, cancelledTrips: [...restrictions.cancelledTrips, ...cancelledTrips] };
}

export function listAdjustments(
  context: PlanContext,
  { closures, liftFaults }: Restrictions,
): AccessAdjustment[] {
  const { blockingLiftIds = [], partialLiftIds = [] } = liftFaults ?? {};
  const excludedStationIds = [
    ...listLiftStationIds(context, blockingLiftIds),
    ...closures.flatMap((closure) => (closure.type === 'access' ? closure.stationId : [])),
  ];
  const stationIds = new Set([
    ...excludedStationIds,
    ...listLiftStationIds(context, partialLiftIds),
  ]);
  return Array.from(stationIds, (stationId) => {
    const station = context.network.stations.findStation(stationId)!;
    const isPartial = !excludedStationIds.includes(stationId);
    const lifts = station.lifts
      .filter(({ id }) => (isPartial ? partialLiftIds : blockingLiftIds).includes(id))
      .map(({ id, name }) => ({ id, name }));
    return { stationId, stationName: station.name, lifts, isPartial };
  });
}
