import { listPathLiftIds, type Lift } from '@alight/core';
import type { Itinerary, SearchSpace } from '@alight/routing';

import type { PlanContext } from './PlanContext';
import { listPathEnds } from './stationPathEnds';

/** Both lists are empty if each broken lift has a working twin or another path. */
export interface LiftFaults {
  /** The broken lifts on paths that have no alternative. Their stations are excluded. */
  blockingLiftIds: string[];
  /** Their stations stay in use. Only the paths that take or may take them are lost. */
  partialLiftIds: string[];
}

/** `itineraries` were planned with every lift working. Returns `undefined` if none meets a fault. */
export function findLiftFaults(
  { network, profile, brokenLiftIds, stationAccess }: PlanContext,
  itineraries: Itinerary[],
): LiftFaults | undefined {
  if (profile === 'unrestricted' || brokenLiftIds.length === 0) return undefined;
  const isBroken = (liftId: string) => brokenLiftIds.includes(liftId);
  const usualAccess = network.stations.getAccess(profile);
  const affectedPaths = itineraries
    .flatMap((itinerary) => listPathEnds(network.timetable, itinerary))
    .map((ends) => ({ ends, ...usualAccess.findPath(ends)! }))
    .filter((path) => listPathLiftIds(path).some(isBroken));
  if (affectedPaths.length === 0) return undefined;

  const lostPaths = affectedPaths.filter(({ ends }) => !stationAccess.findPath(ends));
  return {
    blockingLiftIds: lostPaths
      .flatMap(({ ends }) => stationAccess.listBlockingLifts(ends))
      .map(({ id }) => id),
    partialLiftIds: lostPaths.flatMap(({ possibleLiftIds }) => possibleLiftIds.filter(isBroken)),
  };
}

/** Excludes no station. The broken lifts stay removed. */
export function relaxLiftFaults({ blockingLiftIds, partialLiftIds }: LiftFaults): LiftFaults {
  return { blockingLiftIds: [], partialLiftIds: [...blockingLiftIds, ...partialLiftIds] };
}

export function addBrokenLifts(context: PlanContext, lifts: Lift[]): PlanContext {
  const brokenLiftIds = [...context.brokenLiftIds, ...lifts.map(({ id }) => id)];
  const stationAccess = context.network.stations.getAccess(context.profile, brokenLiftIds);
  return { ...context, brokenLiftIds, stationAccess };
}

export function listLiftStationIds({ network }: PlanContext, liftIds: string[]): string[] {
  return [
    ...new Set(liftIds.flatMap((liftId) => network.stations.findLift(liftId)?.stationId ?? [])),
  ];
}

/** `context.stationAccess` must be without `liftIds`. Only their stations are recomputed. */
export function removeLifts(
  context: PlanContext,
  space: SearchSpace,
  liftIds: string[],
): SearchSpace {
  if (context.profile === 'unrestricted' || liftIds.length === 0) return space;
  const stationIds = listLiftStationIds(context, liftIds);
  return {
    ...space,
    transfers: space.transfers.restrictStations(stationIds, context.stationAccess),
  };
}
