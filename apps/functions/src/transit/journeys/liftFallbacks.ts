import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE, type Lift, type LiftFallback } from '@alight/core';
import {
  FORWARD,
  getEgressSeconds,
  listTransfers,
  searchFastestPath,
  type Itinerary,
  type Path,
  type Ride,
  type SearchSpace,
} from '@alight/routing';

import { applyClosures, isClosureInForce, listClosures } from './closures';
import { listLegsAfterFirstRide } from './describeLegs';
import { describeStationPath } from './describeRide';
import { removeLifts } from './liftFaults';
import { formatPlanTime, type PlanContext } from './PlanContext';
import { getRidePathEnds } from './stationPathEnds';

/** The time to reach the lift, find that it is out, and return to the platform. */
const DISCOVERY_SECONDS = 3 * SECONDS_PER_MINUTE;
const HORIZON_SECONDS = 3 * SECONDS_PER_HOUR;
/** Every further ride is another chance to be stranded, so it must save this much. */
const RIDE_PENALTY_SECONDS = 6 * SECONDS_PER_MINUTE;

/** The network of a request if further lifts fail. */
interface Outage {
  context: PlanContext;
  space: SearchSpace;
  /** The onward paths, by the stop index and time at which they start. */
  pathsByStart: Map<string, Path | undefined>;
}

/** Shared by the journeys of one request, which often depend on the same lifts and trains. */
interface FallbackSearch {
  space: SearchSpace;
  outagesByLiftIds: Map<string, Outage>;
}

/** A fallback's times are uncertain, so it avoids every closure that it could meet. */
export function createFallbackSearch(
  context: PlanContext,
  space: SearchSpace,
  itineraries: Itinerary[],
): FallbackSearch {
  const closures = listClosures(context).filter((closure) =>
    itineraries.some(({ departSeconds, arriveSeconds }) =>
      isClosureInForce(context, closure, departSeconds, arriveSeconds + SECONDS_PER_HOUR),
    ),
  );
  const filter = applyClosures(space.filter, closures);
  return {
    space: removeLifts(context, { ...space, filter }, context.brokenLiftIds, context.stationAccess),
    outagesByLiftIds: new Map(),
  };
}

function assumeBroken(context: PlanContext, lifts: Lift[]): PlanContext {
  const brokenLiftIds = [...context.brokenLiftIds, ...lifts.map(({ id }) => id)];
  return {
    ...context,
    brokenLiftIds,
    stationAccess: context.network.stations.getAccess(context.profile, brokenLiftIds),
  };
}

/** The path has no rides if the best course is to leave the station and walk. */
function findOnwardPath(
  { network }: PlanContext,
  space: SearchSpace,
  { toStopIndex, arriveSeconds }: Ride,
): Path | undefined {
  const { raptor } = network.router;
  const start = {
    space,
    direction: FORWARD,
    startStopIndex: toStopIndex,
    startSeconds: arriveSeconds,
  };
  const deadlineSeconds = arriveSeconds + HORIZON_SECONDS;
  const fastest = searchFastestPath(raptor, start, [HORIZON_SECONDS]);
  const paths = fastest
    ? raptor.findPaths(
        { ...fastest.query, deadlineSeconds: fastest.path.endSeconds + RIDE_PENALTY_SECONDS },
        fastest.path.rides.length,
      )
    : [];
  if (space.destinationWalks.has(toStopIndex)) {
    paths.push({ rides: [], endSeconds: arriveSeconds + getEgressSeconds(space, toStopIndex) });
  }
  const getCost = ({ rides, endSeconds }: Path) => endSeconds + rides.length * RIDE_PENALTY_SECONDS;
  return paths
    .filter(({ endSeconds }) => endSeconds <= deadlineSeconds)
    .sort((a, b) => getCost(a) - getCost(b))[0];
}

function getOutage(
  plannedContext: PlanContext,
  { space, outagesByLiftIds }: FallbackSearch,
  lifts: Lift[],
): Outage {
  const liftIds = lifts.map(({ id }) => id);
  const key = JSON.stringify(liftIds);
  let outage = outagesByLiftIds.get(key);
  if (!outage) {
    const context = assumeBroken(plannedContext, lifts);
    outage = {
      context,
      space: removeLifts(context, space, liftIds, context.stationAccess),
      pathsByStart: new Map(),
    };
    outagesByLiftIds.set(key, outage);
  }
  return outage;
}

function getOnwardPath({ context, space, pathsByStart }: Outage, ride: Ride): Path | undefined {
  const key = `${ride.toStopIndex}:${ride.arriveSeconds}`;
  if (!pathsByStart.has(key)) pathsByStart.set(key, findOnwardPath(context, space, ride));
  return pathsByStart.get(key);
}

function findOnwardRoute(
  outage: Outage,
  itinerary: Itinerary,
  ride: Ride,
): LiftFallback['onwardRoute'] {
  const { context, space } = outage;
  const delayedRide = { ...ride, arriveSeconds: ride.arriveSeconds + DISCOVERY_SECONDS };
  const path = getOnwardPath(outage, delayedRide);
  if (!path) return null;

  const rides = [delayedRide, ...path.rides];
  const route = { rides, transfers: listTransfers(space, rides) };
  const { change, exit } = getRidePathEnds(context.network.timetable, route, 0);
  const staysOnPlatform = path.rides[0]?.fromStopIndex === ride.toStopIndex;
  return {
    startPath: staysOnPlatform
      ? null
      : describeStationPath(space, context.stationAccess.findPath((change ?? exit)!)!),
    legs: listLegsAfterFirstRide(context, space, route),
    arriveAt: formatPlanTime(context, path.endSeconds),
    delayMin: Math.max(
      0,
      Math.round((path.endSeconds - itinerary.arriveSeconds) / SECONDS_PER_MINUTE),
    ),
  };
}

/** Says what to do if a lift of the change or exit after the ride is out. */
export function listLiftFallbacks(
  context: PlanContext,
  search: FallbackSearch,
  itinerary: Itinerary,
  rideIndex: number,
): LiftFallback[] {
  const { change, exit } = getRidePathEnds(context.network.timetable, itinerary, rideIndex);
  const ends = change ?? exit;
  if (!ends) return [];

  const fallbacks: LiftFallback[] = [];
  const essentialLifts: Lift[] = [];
  for (const lift of new Set(context.stationAccess.findPath(ends)?.lifts)) {
    const otherPath = assumeBroken(context, [lift]).stationAccess.findPath(ends);
    if (otherPath)
      fallbacks.push({
        lifts: [lift],
        otherPath: describeStationPath(search.space, otherPath),
        onwardRoute: null,
      });
    else essentialLifts.push(lift);
  }
  if (essentialLifts.length === 0) return fallbacks;

  const buildOnwardFallback = (lifts: Lift[]): LiftFallback => ({
    lifts,
    otherPath: null,
    onwardRoute: findOnwardRoute(
      getOutage(context, search, lifts),
      itinerary,
      itinerary.rides[rideIndex]!,
    ),
  });
  // One route that needs none of the lifts serves whichever of them fails.
  const sharedFallback = buildOnwardFallback(essentialLifts);
  if (sharedFallback.onwardRoute || essentialLifts.length === 1)
    return [...fallbacks, sharedFallback];
  return [...fallbacks, ...essentialLifts.map((lift) => buildOnwardFallback([lift]))];
}
