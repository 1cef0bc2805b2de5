import dayjs from 'dayjs';
import { countDaysBetween } from './calendar';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Formats YYYY-MM-DD as "9 Jan 2027". */
export function formatDate(date: string): string {
  return dayjs(date).format('D MMM YYYY');
}

/** Formats YYYY-MM-DD as "Sat 9 Jan". */
export function formatDay(date: string): string {
  return dayjs(date).format('ddd D MMM');
}

/** Formats date as "Yesterday", "Today" or "Tomorrow" relative to todayDate, else as formatDay. */
export function formatRelativeDay(date: string, todayDate: string): string {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(todayDate, date)) ?? formatDay(date);
}
