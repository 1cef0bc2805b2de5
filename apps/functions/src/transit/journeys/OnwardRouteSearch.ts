import {
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  TRANSIT_MODES,
  type Lift,
  type LiftFallback,
} from '@alight/core';
import {
  FORWARD,
  getEgressSeconds,
  listTransfers,
  searchLowestCostPath,
  type Itinerary,
  type Path,
  type Ride,
  type SearchSpace,
} from '@alight/routing';

import { isClosureInForce } from './closures';
import { listLegsAfterFirstRide } from './describeLegs';
import { describeStationPath } from './describeRide';
import { addBrokenLifts, removeLifts } from './liftFaults';
import { buildUsualSpace, formatPlanTime, type PlanContext } from './PlanContext';
import { restrictFilter, type Restrictions } from './restrictions';
import type { TransitResult } from './searchTransit';
import { getRidePathEnds } from './stationPathEnds';

/** The time to reach the lift, find that it is out, and return to the platform. */
const DISCOVERY_SECONDS = 3 * SECONDS_PER_MINUTE;
const HORIZON_SECONDS = 3 * SECONDS_PER_HOUR;
/** Every further ride is another chance to be stranded, so it must save this much. */
const RIDE_PENALTY_SECONDS = 6 * SECONDS_PER_MINUTE;

/** It has no rides if the best course is to leave the station and walk. */
interface OnwardPath extends Path {
  space: SearchSpace;
}

function findOnwardPath(
  { network }: PlanContext,
  space: SearchSpace,
  { toStopIndex, arriveSeconds }: Ride,
): OnwardPath | undefined {
  const ridePath = searchLowestCostPath(
    network.router.raptor,
    { space, direction: FORWARD, startStopIndex: toStopIndex, startSeconds: arriveSeconds },
    { horizonSeconds: HORIZON_SECONDS, ridePenaltySeconds: RIDE_PENALTY_SECONDS },
  );
  const maxWalkSeconds = ridePath
    ? ridePath.endSeconds - arriveSeconds + ridePath.rides.length * RIDE_PENALTY_SECONDS
    : HORIZON_SECONDS;
  const walkSeconds = space.destinationWalks.has(toStopIndex)
    ? getEgressSeconds(space, toStopIndex)
    : Infinity;
  if (walkSeconds < maxWalkSeconds)
    return { space, rides: [], endSeconds: arriveSeconds + walkSeconds };
  return ridePath && { ...ridePath, space };
}

/** Finds routes from a platform to the destination of one request, if further lifts fail. */
export class OnwardRouteSearch {
  private readonly context: PlanContext;
  private readonly restrictions: Restrictions;
  private readonly requestedSpace: SearchSpace;
  private widenedSpace?: SearchSpace;
  /** The journeys of one request often depend on the same lifts and trains. */
  private readonly pathsByStart = new Map<string, OnwardPath | undefined>();

  constructor({ context, candidates, space, restrictions }: TransitResult) {
    // A fallback's times are uncertain, so it avoids every closure that it could meet.
    const closures = context.closures.filter(
      (closure) =>
        restrictions.closures.includes(closure) ||
        candidates.some(({ departSeconds, arriveSeconds }) =>
          isClosureInForce(context, closure, departSeconds, arriveSeconds + SECONDS_PER_HOUR),
        ),
    );
    this.context = context;
    this.restrictions = { ...restrictions, closures };
    const remainingLiftIds = restrictions.liftFaults ? [] : context.brokenLiftIds;
    this.requestedSpace = this.restrictSpace(space, remainingLiftIds);
  }

  findRoute(itinerary: Itinerary, ride: Ride, lifts: Lift[]): LiftFallback['onwardRoute'] {
    const context = addBrokenLifts(this.context, lifts);
    const delayedRide = { ...ride, arriveSeconds: ride.arriveSeconds + DISCOVERY_SECONDS };
    const path = this.findPath(context, delayedRide, lifts);
    if (!path) return null;

    const rides = [delayedRide, ...path.rides];
    const route = { rides, transfers: listTransfers(path.space, rides) };
    const { change, exit } = getRidePathEnds(context.network.timetable, route, 0);
    const staysOnPlatform = path.rides[0]?.fromStopIndex === ride.toStopIndex;
    const delaySeconds = Math.max(0, path.endSeconds - itinerary.arriveSeconds);
    return {
      startPath: staysOnPlatform
        ? null
        : describeStationPath(path.space, context.stationAccess.findPath((change ?? exit)!)!),
      legs: listLegsAfterFirstRide(context, path.space, route),
      arriveAt: formatPlanTime(context, path.endSeconds),
      delayMin: Math.round(delaySeconds / SECONDS_PER_MINUTE),
    };
  }

  private findPath(context: PlanContext, ride: Ride, lifts: Lift[]): OnwardPath | undefined {
    const liftIds = lifts.map(({ id }) => id);
    const searchWithoutLifts = (space: SearchSpace) =>
      findOnwardPath(context, removeLifts(context, space, liftIds), ride);
    const key = JSON.stringify([ride.toStopIndex, ride.arriveSeconds, liftIds]);
    if (!this.pathsByStart.has(key)) {
      this.pathsByStart.set(
        key,
        searchWithoutLifts(this.requestedSpace) ?? searchWithoutLifts(this.getWidenedSpace()),
      );
    }
    return this.pathsByStart.get(key);
  }

  /** Any mode or a long walk is better than being stranded. The access options still apply. */
  private getWidenedSpace(): SearchSpace {
    const request = { ...this.context.request, modes: [...TRANSIT_MODES] };
    this.widenedSpace ??= this.restrictSpace(
      buildUsualSpace({ ...this.context, request }, { shouldWalkFurther: true }),
      this.context.brokenLiftIds,
    );
    return this.widenedSpace;
  }

  private restrictSpace(space: SearchSpace, liftIds: string[]): SearchSpace {
    const { context } = this;
    const filter = restrictFilter(context, space.filter, this.restrictions);
    return removeLifts(context, { ...space, filter }, liftIds);
  }
}
