import { formatLondonTime, getLondonDate, isBankHoliday, isWeekend, type Instant } from '../time';

/** fromTime and toTime are inclusive hh:mm times in London. */
function isInWorkingDayPeriod(instant: Instant, fromTime: string, toTime: string): boolean {
  const time = formatLondonTime(instant);
  const date = getLondonDate(instant);
  return time >= fromTime && time <= toTime && !isWeekend(date) && !isBankHoliday(date);
}

export function isMorningPeak(instant: Instant): boolean {
  return isInWorkingDayPeriod(instant, '06:30', '09:29');
}

export function isEveningPeak(instant: Instant): boolean {
  return isInWorkingDayPeriod(instant, '16:00', '18:59');
}

export function isInOffPeakCapPeriod(instant: Instant): boolean {
  return !isInWorkingDayPeriod(instant, '04:30', '09:29');
}
