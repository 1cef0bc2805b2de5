import { MS_PER_SECOND } from '@alight/core';

import { listServiceDays } from './serviceDays';
import type { Timetable } from './Timetable';
import { ARRIVAL, CAN_BOARD, DEPARTURE, type Stop, type TimetableLine } from './timetableData';

export interface ScheduledDeparture {
  line: TimetableLine;
  stop: Stop;
  headsign: string;
  departAtMs: number;
  tripIndex: number;
  callIndex: number;
}

/**
 * Lists the departures from a station or bus stop in `[fromMs, toMs]`, earliest first. A trip that
 * terminates or only sets down there is omitted. The interval must not exceed 24 hours.
 */
export function listDepartures(
  timetable: Timetable,
  siteId: string,
  fromMs: number,
  toMs: number,
): ScheduledDeparture[] {
  const referenceMs = Math.ceil(fromMs / MS_PER_SECOND) * MS_PER_SECOND;
  const serviceDays = listServiceDays(referenceMs);
  const departures: ScheduledDeparture[] = [];

  for (const callIndex of timetable.listSiteCalls(siteId)) {
    if (!(timetable.getCallFlags(callIndex) & CAN_BOARD)) continue;
    const patternIndex = timetable.getCallPatternIndex(callIndex);
    const position = callIndex - timetable.getFirstCall(patternIndex);
    const line = timetable.getCallLine(callIndex);
    const stop = timetable.getCallStop(callIndex);
    const headsign = timetable.getHeadsign(patternIndex);

    for (const { weekdayIndex, startSeconds } of serviceDays) {
      const endTrip = timetable.getEndTrip(patternIndex, weekdayIndex);
      const nextTrip = timetable.searchTrips(
        patternIndex,
        weekdayIndex,
        position,
        DEPARTURE,
        -startSeconds,
      );
      for (let tripIndex = nextTrip; tripIndex < endTrip; tripIndex++) {
        const seconds = startSeconds + timetable.getTripSeconds(tripIndex, position, DEPARTURE);
        const departAtMs = referenceMs + seconds * MS_PER_SECOND;
        if (departAtMs > toMs) break;
        departures.push({ line, stop, headsign, departAtMs, tripIndex, callIndex });
      }
    }
  }
  return departures.sort((a, b) => a.departAtMs - b.departAtMs);
}

/** Lists the stops that the trip calls at after `departure`. */
export function listOnwardCalls(
  timetable: Timetable,
  { tripIndex, callIndex, departAtMs }: ScheduledDeparture,
): { stop: Stop; arriveAtMs: number }[] {
  const patternIndex = timetable.getCallPatternIndex(callIndex);
  const position = callIndex - timetable.getFirstCall(patternIndex);
  const departSeconds = timetable.getTripSeconds(tripIndex, position, DEPARTURE);
  return Array.from({ length: timetable.getEndCall(patternIndex) - callIndex - 1 }, (_, index) => {
    const arriveSeconds = timetable.getTripSeconds(tripIndex, position + index + 1, ARRIVAL);
    return {
      stop: timetable.getCallStop(callIndex + index + 1),
      arriveAtMs: departAtMs + (arriveSeconds - departSeconds) * MS_PER_SECOND,
    };
  });
}
