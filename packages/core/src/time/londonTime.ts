// Offsets are computed from the statutory rule, because dayjs's timezone plugin and
// Intl.DateTimeFormat's timeZone option are unreliable on Hermes.
import { formatUtcDate } from './calendar';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_SECOND,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from './units';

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

function getSummerTime(year: number) {
  return {
    yearStartMs: Date.UTC(year, 0),
    yearEndMs: Date.UTC(year + 1, 0),
    startMs: getClockChangeMs(year, MARCH_INDEX),
    endMs: getClockChangeMs(year, OCTOBER_INDEX),
  };
}

/** Successive calls nearly always concern one year. */
let summerTime = getSummerTime(1970);

/** Returns London's offset from UTC: one hour during British Summer Time, otherwise 0. */
function getLondonOffsetMs(instant: Instant): number {
  const epochMs = getEpochMs(instant);
  if (!(epochMs >= summerTime.yearStartMs && epochMs < summerTime.yearEndMs))
    summerTime = getSummerTime(new Date(epochMs).getUTCFullYear());
  return epochMs >= summerTime.startMs && epochMs < summerTime.endMs ? MS_PER_HOUR : 0;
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

/** Formats as hh:mm:ss. */
function formatClockTime(clockSeconds: number): string {
  const formatField = (value: number) => String(Math.floor(value)).padStart(2, '0');
  const hours = formatField(clockSeconds / SECONDS_PER_HOUR);
  const minutes = formatField((clockSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  return `${hours}:${minutes}:${formatField(clockSeconds % SECONDS_PER_MINUTE)}`;
}

/** Formats as ISO 8601 with London's offset, to the second: 2027-06-01T09:00:00+01:00. */
export function formatLondonIso(instant: Instant): string {
  const time = formatClockTime(getLondonClockSeconds(instant));
  const offset = getLondonOffsetMs(instant) === 0 ? '+00:00' : '+01:00';
  return `${getLondonDate(instant)}T${time}${offset}`;
}

/** Formats as 24-hour hh:mm in London. */
export function formatLondonTime(instant: Instant): string {
  return formatClockTime(getLondonClockSeconds(instant)).slice(0, 5);
}
