import type { ServiceDay, Timetable } from '../timetable';
import { applySign, type Direction } from './direction';
import type { ServiceFilter } from './ServiceFilter';
import { NO_INDEX } from './StopLabels';

/** Returns the first trip of `day` that can be boarded at `callIndex` from the search time `readySeconds`, or `NO_INDEX`. */
export function findNextTrip(
  timetable: Timetable,
  filter: ServiceFilter,
  { sign, boardEvent }: Direction,
  day: ServiceDay,
  patternIndex: number,
  callIndex: number,
  readySeconds: number,
): number {
  const position = callIndex - timetable.getFirstCall(patternIndex);
  const firstTrip = timetable.getFirstTrip(patternIndex, day.weekdayIndex);
  const endTrip = timetable.getEndTrip(patternIndex, day.weekdayIndex);
  const serviceSeconds = applySign(sign, readySeconds) - day.startSeconds;

  let tripIndex =
    sign > 0
      ? timetable.searchTrips(patternIndex, day.weekdayIndex, position, boardEvent, serviceSeconds)
      : timetable.searchTrips(
          patternIndex,
          day.weekdayIndex,
          position,
          boardEvent,
          serviceSeconds + 1,
        ) - 1;
  while (!filter.hasTrip(tripIndex)) tripIndex += sign;
  return tripIndex >= firstTrip && tripIndex < endTrip ? tripIndex : NO_INDEX;
}
