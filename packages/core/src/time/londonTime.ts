// Offsets are computed from the statutory rule, because dayjs's timezone plugin and
// Intl.DateTimeFormat's timeZone option are unreliable on Hermes.
import { formatUtcDate } from './calendar';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from './units';

/** A Date, epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = Date | number | string;

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

export function getEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : Number(instant);
}

/** Clocks change at 01:00 UTC on the last Sunday of March and of October. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDayMs = Date.UTC(year, monthIndex, 31, 1);
  return lastDayMs - new Date(lastDayMs).getUTCDay() * MS_PER_DAY;
}

/** Returns London's offset from UTC: one hour during British Summer Time, otherwise 0. */
export function getLondonOffsetMs(instant: Instant): number {
  const epochMs = getEpochMs(instant);
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getClockChangeMs(year, MARCH_INDEX) &&
    epochMs < getClockChangeMs(year, OCTOBER_INDEX);
  return isSummerTime ? MS_PER_HOUR : 0;
}

/** Returns a timestamp whose UTC fields equal London's wall clock at instant. */
function getWallClockMs(instant: Instant): number {
  const epochMs = getEpochMs(instant);
  return epochMs + getLondonOffsetMs(epochMs);
}

/** Returns the calendar date in London as YYYY-MM-DD. */
export function getLondonDate(instant: Instant): string {
  return formatUtcDate(getWallClockMs(instant));
}

/** Returns London's wall-clock time in whole seconds: 09:00 is 32,400 on every date. */
export function getLondonClockSeconds(instant: Instant): number {
  return Math.floor((getWallClockMs(instant) % MS_PER_DAY) / MS_PER_SECOND);
}

/**
 * Converts a London date and wall-clock time to epoch milliseconds. A time skipped in March moves
 * forward by an hour; a time repeated in October resolves to its first occurrence.
 */
export function getLondonEpochMs(date: string, clockSeconds = 0): number {
  const wallClockMs = Date.parse(date) + clockSeconds * MS_PER_SECOND;
  return wallClockMs - getLondonOffsetMs(wallClockMs - MS_PER_HOUR);
}

/** Formats as ISO 8601 with London's offset, to the second: 2027-06-01T09:00:00+01:00. */
export function formatLondonIso(instant: Instant): string {
  const dateTime = new Date(getWallClockMs(instant)).toISOString().slice(0, 19);
  return `${dateTime}${getLondonOffsetMs(instant) === 0 ? '+00:00' : '+01:00'}`;
}

/** Formats as 24-hour hh:mm in London. */
export function formatLondonTime(instant: Instant): string {
  return new Date(getWallClockMs(instant)).toISOString().slice(11, 16);
}
