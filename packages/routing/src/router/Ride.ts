import { ARRIVAL, DEPARTURE, type CallEvent, type Timetable } from '../timetable';

/** Part of one trip, in travel order. Times are seconds from the reference instant. */
export interface Ride {
  tripIndex: number;
  lineIndex: number;
  /** The start of the trip's service date. */
  dayStartSeconds: number;
  boardCall: number;
  alightCall: number;
  fromStopIndex: number;
  toStopIndex: number;
  departSeconds: number;
  arriveSeconds: number;
}

export type DatedTrip = Pick<Ride, 'tripIndex' | 'dayStartSeconds'>;

export function getCallSeconds(
  timetable: Timetable,
  trip: DatedTrip,
  callIndex: number,
  event: CallEvent,
): number {
  const position = callIndex - timetable.getFirstCall(timetable.getCallPatternIndex(callIndex));
  return trip.dayStartSeconds + timetable.getTripSeconds(trip.tripIndex, position, event);
}

/** The two calls can be given in either order. */
export function buildRide(
  timetable: Timetable,
  trip: DatedTrip,
  oneCall: number,
  otherCall: number,
): Ride {
  const boardCall = Math.min(oneCall, otherCall);
  const alightCall = Math.max(oneCall, otherCall);
  return {
    tripIndex: trip.tripIndex,
    lineIndex: timetable.getLineIndex(timetable.getCallPatternIndex(boardCall)),
    dayStartSeconds: trip.dayStartSeconds,
    boardCall,
    alightCall,
    fromStopIndex: timetable.getCallStopIndex(boardCall),
    toStopIndex: timetable.getCallStopIndex(alightCall),
    departSeconds: getCallSeconds(timetable, trip, boardCall, DEPARTURE),
    arriveSeconds: getCallSeconds(timetable, trip, alightCall, ARRIVAL),
  };
}

/** Lists the ride's call indexes, both ends included. */
export function listRideCalls({ boardCall, alightCall }: Ride): number[] {
  return Array.from({ length: alightCall - boardCall + 1 }, (_, offset) => boardCall + offset);
}
