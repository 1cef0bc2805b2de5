import {
  buildLine,
  listLegDisruptions,
  type RouteLeg,
  type RouteRide,
  type StreetLeg,
} from '@alight/core';
import { getSiteId, type Itinerary, type SearchSpace } from '@alight/routing';

import { describeRide } from './describeRide';
import { describeWalk, findStreetWalk, type WalkEnd } from './describeWalk';
import type { PlanContext } from './PlanContext';
import { getRidePathEnds, type Route } from './stationPathEnds';

/** A platform can lie this far from the point of its station at which the walk was measured. */
const WALK_SEARCH_MARGIN_METERS = 1000;

function getStopEnd({ network }: PlanContext, stopIndex: number): WalkEnd {
  const stop = network.timetable.getStop(stopIndex);
  return network.stations.findStation(getSiteId(stop)) ?? stop;
}

/** Lists one leg, or none if the two ends are the same site. */
function listWalkLegs(
  context: PlanContext,
  space: SearchSpace,
  ends: [WalkEnd, WalkEnd],
  distanceMeters: number,
  departSeconds: number,
): StreetLeg[] {
  if (distanceMeters === 0) return [];
  const key = ends.map(({ id }) => id).join(' ');
  const walk =
    context.walksByEnds.get(key) ??
    findStreetWalk(context, ...ends, distanceMeters + WALK_SEARCH_MARGIN_METERS);
  if (!walk)
    throw new Error(
      `the router used a walk from ${ends[0].id} to ${ends[1].id} that does not exist`,
    );
  context.walksByEnds.set(key, walk);
  const arriveSeconds = departSeconds + space.transfers.getStreetSeconds(distanceMeters);
  return [describeWalk(context, walk, ends, departSeconds, arriveSeconds)];
}

export function listOriginWalkLegs(
  context: PlanContext,
  space: SearchSpace,
  { rides, departSeconds }: Itinerary,
): StreetLeg[] {
  const { fromStopIndex } = rides[0]!;
  const ends: [WalkEnd, WalkEnd] = [context.from, getStopEnd(context, fromStopIndex)];
  return listWalkLegs(context, space, ends, space.originWalks.get(fromStopIndex)!, departSeconds);
}

/** Lists the street walk, if any, from a ride to the next one or to the destination. */
export function listOnwardWalkLegs(
  context: PlanContext,
  space: SearchSpace,
  { rides, transfers }: Route,
  rideIndex: number,
): StreetLeg[] {
  const { toStopIndex, arriveSeconds } = rides[rideIndex]!;
  const nextRide = rides[rideIndex + 1];
  const to = nextRide ? getStopEnd(context, nextRide.fromStopIndex) : context.to;
  const distanceMeters = nextRide
    ? (transfers[rideIndex]!.streetMeters ?? 0)
    : space.destinationWalks.get(toStopIndex)!;
  const departSeconds = arriveSeconds + space.transfers.getPassageSeconds(toStopIndex, 'exit');
  return listWalkLegs(
    context,
    space,
    [getStopEnd(context, toStopIndex), to],
    distanceMeters,
    departSeconds,
  );
}

export function describeRouteRide(
  context: PlanContext,
  space: SearchSpace,
  route: Route,
  rideIndex: number,
): RouteRide {
  const { network, disruptions, request } = context;
  const ride = describeRide(
    context,
    space,
    route.rides[rideIndex]!,
    getRidePathEnds(network.timetable, route, rideIndex),
  );
  const lines = [
    buildLine(ride.lineId, disruptions.statusesByLineId.get(ride.lineId), ride.departAt),
  ];
  return {
    ...ride,
    disruptions: listLegDisruptions(ride, request.access, { ...disruptions, lines }),
  };
}

/** Lists every leg after the route's first ride, up to the destination. */
export function listLegsAfterFirstRide(
  context: PlanContext,
  space: SearchSpace,
  route: Route,
): RouteLeg[] {
  return route.rides.flatMap((_ride, rideIndex) => [
    ...(rideIndex === 0 ? [] : [describeRouteRide(context, space, route, rideIndex)]),
    ...listOnwardWalkLegs(context, space, route, rideIndex),
  ]);
}
