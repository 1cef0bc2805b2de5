import { addDays, getWeekdayIndex, getWeekStartDate, isWeekend } from './calendar';

const SUNDAY_INDEX = 6;

/** Gauss's Easter algorithm, with the constants for the years 1900 to 2099. */
function getEasterSunday(year: number): string {
  const metonicIndex = year % 19;
  const fullMoonOffset = (19 * metonicIndex + 24) % 30;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffset + 5) % 7;
  const isWeekEarlier = sundayOffset === 6 && fullMoonOffset >= 28;
  return addDays(`${year}-03-22`, fullMoonOffset + sundayOffset - (isWeekEarlier ? 7 : 0));
}

function getWeekdayOnOrAfter(date: string): string {
  return isWeekend(date) ? addDays(getWeekStartDate(date), 7) : date;
}

/** Lists England's recurring bank holidays, with substitute days. One-off holidays are absent. */
export function listBankHolidays(year: number): string[] {
  const easterSunday = getEasterSunday(year);
  const firstChristmasHoliday = getWeekdayOnOrAfter(`${year}-12-25`);
  return [
    getWeekdayOnOrAfter(`${year}-01-01`),
    addDays(easterSunday, -2),
    addDays(easterSunday, 1),
    getWeekStartDate(`${year}-05-07`),
    getWeekStartDate(`${year}-05-31`),
    getWeekStartDate(`${year}-08-31`),
    firstChristmasHoliday,
    getWeekdayOnOrAfter(addDays(firstChristmasHoliday, 1)),
  ];
}

const bankHolidaysByYear: Record<number, string[]> = {};

export function isBankHoliday(date: string): boolean {
  const year = Number(date.slice(0, 4));
  return (bankHolidaysByYear[year] ??= listBankHolidays(year)).includes(date);
}

/** The weekday whose service runs on `date`: Sunday's on a bank holiday. */
export function getServiceWeekdayIndex(date: string): number {
  return isBankHoliday(date) ? SUNDAY_INDEX : getWeekdayIndex(date);
}
