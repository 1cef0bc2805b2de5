import { getEpochMs, MS_PER_MINUTE } from '@alight/core';
import { getSiteId, type Itinerary, type Ride } from '@alight/routing';

import type { LiveDeparture } from '../../live-feed';
import { getPlanEpochMs, type PlanContext } from './PlanContext';

/** Live departure boards reach about this far ahead. */
const LIVE_HORIZON_MS = 60 * MS_PER_MINUTE;
/** A board rounds a timetable time to the minute. */
const TIME_TOLERANCE_MS = MS_PER_MINUTE;

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** One source can add a prefix or suffix: "London Paddington", "Paddington Rail Station". */
function isSameDestination(firstName: string, secondName: string): boolean {
  const first = normalizeName(firstName);
  const second = normalizeName(secondName);
  return first.includes(second) || second.includes(first);
}

async function isRideCancelled(context: PlanContext, ride: Ride): Promise<boolean> {
  const { timetable } = context.network;
  const departAtMs = getPlanEpochMs(context, ride.departSeconds);
  const line = timetable.lines[ride.lineIndex]!;
  // The feed reports no bus as cancelled, so reading a bus stop would only spend its rate limit.
  if (line.mode === 'bus' || Math.abs(departAtMs - context.getNow().getTime()) > LIVE_HORIZON_MS)
    return false;

  const headsign = timetable.getHeadsign(timetable.getCallPatternIndex(ride.boardCall));
  const isSameTrain = ({ lineId, destination, scheduledAt, expectedAt }: LiveDeparture) =>
    lineId === line.id &&
    Math.abs(getEpochMs(scheduledAt ?? expectedAt) - departAtMs) <= TIME_TOLERANCE_MS &&
    isSameDestination(destination, headsign);
  const departures = await context.feed.findDepartures(
    getSiteId(timetable.getStop(ride.fromStopIndex)),
  );
  return (
    departures?.data.some((departure) => departure.isCancelled && isSameTrain(departure)) ?? false
  );
}

/** Lists the trips of the first rides that the live feed reports as cancelled. */
export async function listCancelledTrips(
  context: PlanContext,
  itineraries: Itinerary[],
): Promise<number[]> {
  const firstRides = itineraries.map(({ rides }) => rides[0]!);
  const isCancelled = await Promise.all(firstRides.map((ride) => isRideCancelled(context, ride)));
  return firstRides.filter((_ride, index) => isCancelled[index]).map(({ tripIndex }) => tripIndex);
}
