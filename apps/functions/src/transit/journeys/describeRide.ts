import { SECONDS_PER_MINUTE, type LegStationPath, type RouteRide } from '@alight/core';
import {
  ARRIVAL,
  DEPARTURE,
  findNextRide,
  FORWARD,
  getCallSeconds,
  getSiteId,
  isAlwaysBoardable,
  listRideCalls,
  type PathEnds,
  type Ride,
  type SearchSpace,
  type StationPath,
  type Stop,
} from '@alight/routing';

import { findHeadwayMin, MAX_HEADWAY_MS } from '../arrivals/findHeadwayMin';
import { getCallHeadsign } from '../arrivals/getCallHeadsign';
import { describeTimes } from './describeTimes';
import { formatPlanTime, getPlanEpochMs, type PlanContext } from './PlanContext';
import type { RidePathEnds } from './stationPathEnds';

const HEADWAY_DEPARTURE_COUNT = 5;

function formatPlatform({ stationId, platformCode, description }: Stop): string | null {
  if (stationId === null) return platformCode ? `Stop ${platformCode}` : null;
  return description || (platformCode ? `Platform ${platformCode}` : null);
}

/** Lists the ride's departure and the next few between the same stops. */
function listNextDepartures(
  context: PlanContext,
  space: SearchSpace,
  firstRide: Ride,
): { departAtMs: number }[] {
  const endMs = getPlanEpochMs(context, firstRide.departSeconds) + MAX_HEADWAY_MS;
  const departures = [];
  let ride: Ride | undefined = firstRide;
  while (ride && departures.length < HEADWAY_DEPARTURE_COUNT) {
    departures.push({ departAtMs: getPlanEpochMs(context, ride.departSeconds) });
    ride = findNextRide(context.network.timetable, space, ride, FORWARD, ride.departSeconds + 1);
  }
  return departures.filter(({ departAtMs }) => departAtMs <= endMs);
}

export function describeStationPath({ transfers }: SearchSpace, path: StationPath): LegStationPath {
  const { lifts, possibleLiftIds, stairCount, escalatorCount, notes } = path;
  const durationMin = Math.max(1, Math.round(transfers.getPathSeconds(path) / SECONDS_PER_MINUTE));
  return { durationMin, lifts, possibleLiftIds, stairCount, escalatorCount, notes };
}

export function describeRide(
  context: PlanContext,
  space: SearchSpace,
  ride: Ride,
  pathEnds: RidePathEnds,
): RouteRide {
  const { timetable, stations } = context.network;
  const line = timetable.lines[ride.lineIndex]!;
  const from = timetable.getStop(ride.fromStopIndex);
  const to = timetable.getStop(ride.toStopIndex);
  const calls = listRideCalls(ride).map((callIndex) => ({
    stop: timetable.getCallStop(callIndex),
    seconds: getCallSeconds(
      timetable,
      ride,
      callIndex,
      callIndex === ride.boardCall ? DEPARTURE : ARRIVAL,
    ),
  }));

  const getName = (stop: Stop) => stations.findStation(getSiteId(stop))?.name ?? stop.name;
  const findBoarding = (stop: Stop) =>
    isAlwaysBoardable(line.mode) ? null : stations.getBoarding(stop.id, line.id);
  function describePath(ends: PathEnds | undefined): LegStationPath | null {
    if (!ends) return null;
    const path = context.stationAccess.findPath(ends);
    if (!path)
      throw new Error(
        `the router used a station path that does not exist: ${JSON.stringify(ends)}`,
      );
    return describeStationPath(space, path);
  }

  return {
    mode: line.mode,
    lineId: line.id,
    lineName: line.name,
    towards: getCallHeadsign(timetable, ride.boardCall),
    fromId: getSiteId(from),
    toId: getSiteId(to),
    fromName: getName(from),
    toName: getName(to),
    fromPlatform: formatPlatform(from),
    toPlatform: formatPlatform(to),
    ...describeTimes(context, ride.departSeconds, ride.arriveSeconds),
    stops: calls.map(({ stop, seconds }) => ({
      id: getSiteId(stop),
      name: getName(stop),
      at: formatPlanTime(context, seconds),
    })),
    path: calls.map(({ stop }) => [stop.lat, stop.lon]),
    isShuttle: false,
    headwayMin: timetable.isApproximate
      ? (findHeadwayMin(listNextDepartures(context, space, ride)) ?? null)
      : null,
    boarding: findBoarding(from),
    alighting: findBoarding(to),
    entryPath: describePath(pathEnds.entry),
    changePath: describePath(pathEnds.change),
    exitPath: describePath(pathEnds.exit),
    disruptions: [],
  };
}
