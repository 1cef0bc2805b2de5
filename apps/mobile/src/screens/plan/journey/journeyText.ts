import {
  formatLineName,
  formatLondonTime,
  formatPence,
  formatRelativeDay,
  getLondonDate,
  isRideLeg,
  MODE_NAMES,
  parseCoordinatesId,
  type Instant,
  type Journey,
  type RouteLeg,
  type RouteRide,
} from '@alight/core';

import { formatCount } from '../../../components/formatCount';
import type { JourneyQuery, PlannedJourney } from '../../../stores/plannedJourney';

export function formatClockTime(instant: Instant, isApproximate: boolean): string {
  return `${isApproximate ? 'about ' : ''}${formatLondonTime(instant)}`;
}

export function formatShortClockTime(instant: Instant, isApproximate: boolean): string {
  return `${isApproximate ? '~' : ''}${formatLondonTime(instant)}`;
}

/** "Tomorrow" or "Sat 9 Jan"; `undefined` when `instant` is on the same London date as `now`. */
export function formatOtherDay(instant: Instant, now: Instant): string | undefined {
  const date = getLondonDate(instant);
  const todayDate = getLondonDate(now);
  return date === todayDate ? undefined : formatRelativeDay(date, todayDate);
}

export function formatTimeRange({ departAt, arriveAt, isApproximate }: Journey): string {
  return `${formatShortClockTime(departAt, isApproximate)} – ${formatLondonTime(arriveAt)}`;
}

export function formatArrival({ arriveAt, isApproximate }: Journey): string {
  return `Arrive ${formatClockTime(arriveAt, isApproximate)}`;
}

/** `undefined` for a journey with no ride. */
export function formatChanges({ legs, changeCount }: Journey): string | undefined {
  if (!legs.some(isRideLeg)) return undefined;
  return changeCount === 0 ? 'Direct' : formatCount(changeCount, 'change');
}

/** `undefined` where the fare tables do not cover the journey. */
export function formatFare({ farePence }: Journey): string | undefined {
  if (farePence === null) return undefined;
  return farePence === 0 ? 'Free' : formatPence(farePence);
}

/** The spoken form of a row of leg badges. */
export function describeLegs(legs: RouteLeg[]): string {
  const describeLeg = (leg: RouteLeg) =>
    isRideLeg(leg)
      ? formatLineName(leg.lineId)
      : `${MODE_NAMES[leg.mode]} ${formatCount(leg.durationMin, 'minute')}`;
  return legs.map(describeLeg).join(', then ');
}

/**
 * Replaces coordinates with the first or last stop. "Current location" means nothing on a later
 * date or to another person, and a shared link must not disclose the sender's position.
 */
export function getNamedEndpoints({
  from,
  to,
  journey,
}: PlannedJourney): Pick<JourneyQuery, 'from' | 'to'> {
  const rides = journey.legs.filter(isRideLeg);
  const firstStop = rides.at(0)?.stops.at(0);
  const lastStop = rides.at(-1)?.stops.at(-1);
  return {
    from: parseCoordinatesId(from.id) && firstStop ? firstStop : from,
    to: parseCoordinatesId(to.id) && lastStop ? lastStop : to,
  };
}

export function formatJourneyTitle(planned: PlannedJourney): string {
  const { from, to } = getNamedEndpoints(planned);
  return `${from.name} to ${to.name}`;
}

export function formatRideLength({ stops, durationMin }: RouteRide): string {
  return `${formatCount(stops.length - 1, 'stop')} · ${durationMin} min`;
}

/** "Take the Victoria line towards Brixton", "Take Bus 73 towards Oxford Circus". */
export function formatRideInstruction({ lineId, mode, towards }: RouteRide): string {
  const article = mode === 'bus' || mode === 'national-rail' ? '' : 'the ';
  return `Take ${article}${formatLineName(lineId)} towards ${towards}`;
}

export function formatHeadway(ride: RouteRide | undefined): string | undefined {
  return ride?.headwayMin ? `Every ${ride.headwayMin} min` : undefined;
}

/** Where and when a ride leaves: ["Northbound Platform 3", "Departs 09:47"]. */
export function listDepartureDetails(ride: RouteRide, isApproximate: boolean): string[] {
  const time = formatHeadway(ride) ?? `Departs ${formatClockTime(ride.departAt, isApproximate)}`;
  return ride.fromPlatform ? [ride.fromPlatform, time] : [time];
}
