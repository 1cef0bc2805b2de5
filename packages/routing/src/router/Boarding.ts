import type { Timetable } from '../timetable';
import { buildRide, type DatedTrip, type Ride } from './Ride';
import { NO_INDEX, type StopLabels } from './StopLabels';

/** The start of a ride, linked to the end of the ride before it. */
export interface Boarding extends DatedTrip {
  boardCall: number;
  /** The cost of a label on this ride is this plus the label's search time. */
  costOffset: number;
  previousBoardingIndex: number;
  previousAlightCall: number;
}

/** Lists the rides that lead to the stop's label, in search order. */
export function listLabelRides(
  timetable: Timetable,
  boardings: Boarding[],
  labels: StopLabels,
  stopIndex: number,
): Ride[] {
  const rides: Ride[] = [];
  let boardingIndex = labels.getBoardingIndex(stopIndex);
  let alightCall = labels.getAlightCall(stopIndex);
  while (boardingIndex !== NO_INDEX) {
    const boarding = boardings[boardingIndex]!;
    rides.unshift(buildRide(timetable, boarding, boarding.boardCall, alightCall));
    boardingIndex = boarding.previousBoardingIndex;
    alightCall = boarding.previousAlightCall;
  }
  return rides;
}
