import { priceTaps } from '../../src/fares';
import { addDays } from '../../src/time';

export const MONDAY_DATE = '2027-01-11';
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** Converts "tue 08:00" to an instant in the week of MONDAY_DATE, plus weekOffset weeks. */
export function parseWeekTime(text, weekOffset = 0) {
  const [weekday, time] = text.split(' ');
  return `${addDays(MONDAY_DATE, WEEKDAYS.indexOf(weekday) + 7 * weekOffset)}T${time}:00Z`;
}

export function buildRailTap(weekTime, zones, fields = {}) {
  const at = parseWeekTime(weekTime);
  return {
    mode: 'tube',
    exitMode: null,
    at,
    exitAt: null,
    entry: 'A',
    exit: 'B',
    zones,
    ...fields,
  };
}

export function buildBusTap(weekTime, fields = {}) {
  return buildRailTap(weekTime, [], { mode: 'bus', entry: 'Bus 38', exit: null, ...fields });
}

export function buildTravelcard(fields = {}) {
  return {
    zones: '1-2',
    startDate: MONDAY_DATE,
    endDate: addDays(MONDAY_DATE, 6),
    paidAtMs: 0,
    refundedAtMs: null,
    ...fields,
  };
}

/** Calls buildTap with each of times on each of the week's first dayCount days. */
export function buildDailyTaps(dayCount, times, buildTap) {
  return WEEKDAYS.slice(0, dayCount).flatMap((weekday) =>
    times.map((time) => buildTap(`${weekday} ${time}`)),
  );
}

/** Prices taps and formats each fare as "360" or "0 hopper". */
export function listFares(taps, travelcards = []) {
  return priceTaps(taps, travelcards).map(({ farePence, note }) =>
    note ? `${farePence} ${note}` : `${farePence}`,
  );
}
