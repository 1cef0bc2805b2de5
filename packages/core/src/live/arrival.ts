import { z } from 'zod';

import { formatLineName } from '../lines';
import {
  getEpochMs,
  instantSchema,
  MS_PER_SECOND,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  type Instant,
} from '../time';
import { lineSchema } from './lineStatus';

export const LIVE_REFETCH_INTERVAL_MS = 30 * MS_PER_SECOND;

/** A vehicle is still boarding for about this long after its expected time. */
const DWELL_SECONDS = 30;

export const arrivalSchema = z.object({
  /** The station or bus stop that was requested. */
  stopId: z.string(),
  lineId: z.string(),
  /** "Platform 4 · Northbound", "Platform 17", a bus stop's letter, or empty if unknown. */
  platform: z.string(),
  destination: z.string(),
  expectedAt: instantSchema,
  secondsAway: z.int(),
  /** False for a timetable time, which reads "Scheduled". */
  isLive: z.boolean(),
  /** `expectedAt` comes from typical headways and run times: show "about 09:05". */
  isApproximate: z.boolean().optional(),
  /** Set on an approximate arrival of a frequent service: show "every 6 min", not a time. */
  headwayMin: z.int().optional(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const arrivalsResponseSchema = z.object({
  /** Departures only, soonest first. With no service, the next departures, however distant. */
  arrivals: z.array(arrivalSchema),
  cancellations: z.array(arrivalSchema),
  /** The disrupted lines among those that serve the stop, bus routes included. */
  disruptedLines: z.array(lineSchema),
  /** The time of the data. */
  updatedAt: instantSchema,
  serverTime: instantSchema,
});
export type ArrivalsResponse = z.infer<typeof arrivalsResponseSchema>;

/** Sets `secondsAway` as of `now`, and drops the arrivals that have left. */
export function updateCountdowns(
  arrivals: Omit<Arrival, 'secondsAway'>[],
  now: Instant,
): Arrival[] {
  return arrivals.flatMap((arrival) => {
    const secondsAway = Math.round(
      (getEpochMs(arrival.expectedAt) - getEpochMs(now)) / MS_PER_SECOND,
    );
    return secondsAway < -DWELL_SECONDS
      ? []
      : [{ ...arrival, secondsAway: Math.max(0, secondsAway) }];
  });
}

type Countdown = { type: 'due' } | { type: 'minutes'; minutes: number } | { type: 'clockTime' };

/** "Due" under a minute, whole minutes rounded down under an hour, then the clock time. */
export function getCountdown({ secondsAway }: Pick<Arrival, 'secondsAway'>): Countdown {
  if (secondsAway < SECONDS_PER_MINUTE) return { type: 'due' };
  if (secondsAway >= SECONDS_PER_HOUR) return { type: 'clockTime' };
  return { type: 'minutes', minutes: Math.floor(secondsAway / SECONDS_PER_MINUTE) };
}

/** "Bus 73 to Oxford Circus". */
export function formatArrivalName({
  lineId,
  destination,
}: Pick<Arrival, 'lineId' | 'destination'>): string {
  return `${formatLineName(lineId)} to ${destination}`;
}
