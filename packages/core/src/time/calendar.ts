// Calendar arithmetic on YYYY-MM-DD strings. It runs in UTC, so the device's zone has no effect.
import { DAYS_PER_WEEK, MS_PER_DAY } from './units';

const SATURDAY_INDEX = 5;

/** `toISOString` is slow, and one plan formats the same date hundreds of times. */
let lastDate = { dayIndex: NaN, text: '' };

export function formatUtcDate(epochMs: number): string {
  const dayIndex = Math.floor(epochMs / MS_PER_DAY);
  if (dayIndex !== lastDate.dayIndex)
    lastDate = { dayIndex, text: new Date(epochMs).toISOString().slice(0, 10) };
  return lastDate.text;
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Returns toDate minus fromDate: 0 for equal dates, negative if toDate is earlier. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
}

export function isWeekend(date: string): boolean {
  return getWeekdayIndex(date) >= SATURDAY_INDEX;
}

/** Returns the Monday on or before date. */
export function getWeekStartDate(date: string): string {
  return addDays(date, -getWeekdayIndex(date));
}
