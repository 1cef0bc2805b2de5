import {
  formatDay,
  formatLondonTime,
  getLondonDate,
  hasPeriodEnded,
  type Instant,
  type ValidityPeriod,
} from '@alight/core';

/** "Sat 16 Jan 04:30 to Mon 18 Jan 01:29", for the first of `periods` that has not ended. */
export function formatNextPeriod(periods: ValidityPeriod[], now: Instant): string | undefined {
  const period = periods.find((candidate) => !hasPeriodEnded(candidate, now));
  if (!period?.startsAt) return undefined;
  const { startsAt, endsAt } = period;
  if (!endsAt) return `From ${formatDayAndTime(startsAt)}`;

  const isSameDay = getLondonDate(startsAt) === getLondonDate(endsAt);
  return `${formatDayAndTime(startsAt)} to ${isSameDay ? formatLondonTime(endsAt) : formatDayAndTime(endsAt)}`;
}

function formatDayAndTime(instant: Instant): string {
  return `${formatDay(getLondonDate(instant))} ${formatLondonTime(instant)}`;
}
