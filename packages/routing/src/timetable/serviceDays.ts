import {
  addDays,
  getLondonDate,
  getServiceEpochMs,
  getServiceWeekdayIndex,
  MS_PER_SECOND,
} from '@alight/core';

/** One service date on a search's time axis, which counts seconds from a reference instant. */
export interface ServiceDay {
  /** The weekday whose trips run: 0 for Monday. */
  weekdayIndex: number;
  /** The start of the service date on that axis. */
  startSeconds: number;
}

export function isChristmasDay(date: string): boolean {
  return date.endsWith('-12-25');
}

/**
 * Lists the previous, current and next service date around `referenceMs`, a whole second. Bank
 * holidays run the Sunday timetable, and Christmas Day has no service.
 */
export function listServiceDays(referenceMs: number): ServiceDay[] {
  const referenceDate = getLondonDate(referenceMs);
  return [-1, 0, 1]
    .map((dayOffset) => addDays(referenceDate, dayOffset))
    .filter((date) => !isChristmasDay(date))
    .map((date) => ({
      weekdayIndex: getServiceWeekdayIndex(date),
      startSeconds: Math.round((getServiceEpochMs(date, 0) - referenceMs) / MS_PER_SECOND),
    }));
}
