import { addDays } from './calendar';
import { getLondonClockSeconds, getLondonDate, getLondonEpochMs, type Instant } from './londonTime';
import { MS_PER_SECOND, SECONDS_PER_HOUR } from './units';

const NOON_SECONDS = 12 * SECONDS_PER_HOUR;
const ROLLOVER_CLOCK_SECONDS = 4.5 * SECONDS_PER_HOUR;

/** Returns the operating day of instant. It runs from 04:30 to 04:29, as does fare capping. */
export function getServiceDate(instant: Instant): string {
  const date = getLondonDate(instant);
  return getLondonClockSeconds(instant) < ROLLOVER_CLOCK_SECONDS ? addDays(date, -1) : date;
}

/** Returns the exclusive end of serviceDate: 04:30 on the next calendar date. */
export function getServiceDateEndMs(serviceDate: string): number {
  return getLondonEpochMs(addDays(serviceDate, 1), ROLLOVER_CLOCK_SECONDS);
}

/**
 * Converts a timetable time, which can exceed 24:00, to epoch milliseconds. As in GTFS,
 * serviceSeconds count from noon minus 12 hours, so 09:00 is 09:00 when the clocks change.
 */
export function getServiceEpochMs(serviceDate: string, serviceSeconds: number): number {
  const noonMs = getLondonEpochMs(serviceDate, NOON_SECONDS);
  return noonMs + (serviceSeconds - NOON_SECONDS) * MS_PER_SECOND;
}
