import dayjs from 'dayjs';
import { z } from 'zod';

import {
  formatLondonTime,
  getEpochMs,
  getLondonDate,
  MS_PER_SECOND,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  type Instant,
} from '../time';
import { lineSchema } from './lineStatus';
import { instantSchema } from './validityPeriod';

export const LIVE_REFETCH_INTERVAL_MS = 30 * MS_PER_SECOND;

/** A vehicle is still boarding for about this long after its expected time. */
const DWELL_SECONDS = 30;
/** A clock time further ahead than this needs its weekday. */
const UNAMBIGUOUS_TIME_SECONDS = 18 * SECONDS_PER_HOUR;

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
  /** Set if `expectedAt` is derived from a headway: show "every 6 min", not a time. */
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

export type Countdown =
  { type: 'due' } | { type: 'minutes'; minutes: number } | { type: 'clockTime'; time: string };

/** "Due" under a minute, whole minutes rounded down under an hour, then London's clock time. */
export function getCountdown({
  secondsAway,
  expectedAt,
}: Pick<Arrival, 'secondsAway' | 'expectedAt'>): Countdown {
  if (secondsAway < SECONDS_PER_MINUTE) return { type: 'due' };
  if (secondsAway < SECONDS_PER_HOUR)
    return { type: 'minutes', minutes: Math.floor(secondsAway / SECONDS_PER_MINUTE) };

  const time = formatLondonTime(expectedAt);
  const weekday = dayjs(getLondonDate(expectedAt)).format('ddd');
  return {
    type: 'clockTime',
    time: secondsAway < UNAMBIGUOUS_TIME_SECONDS ? time : `${weekday} ${time}`,
  };
}
