import type { Timetable } from '../timetable';
import { getEndSeconds, type Direction } from './direction';
import { findNextTrip } from './findNextTrip';
import { buildRide, type Ride } from './Ride';
import type { SearchSpace } from './SearchQuery';
import { NO_INDEX } from './StopLabels';

/** Follows the pattern from `startCall` to a call at `stopIndex` where the search can alight. */
function findEndCall(
  timetable: Timetable,
  callFlags: Uint8Array,
  direction: Direction,
  startCall: number,
  stopIndex: number,
): number | undefined {
  const { sign, closedFlag, alightFlag } = direction;
  const patternIndex = timetable.getCallPatternIndex(startCall);
  const endCall =
    sign > 0 ? timetable.getEndCall(patternIndex) : timetable.getFirstCall(patternIndex) - 1;
  for (let callIndex = startCall + sign; callIndex !== endCall; callIndex += sign) {
    const flags = callFlags[callIndex]!;
    if (flags & closedFlag) break;
    if (flags & alightFlag && timetable.getCallStopIndex(callIndex) === stopIndex) return callIndex;
  }
  return undefined;
}

/** Returns the best ride with the line and stops of `ride` from the search time `readySeconds`. */
export function findNextRide(
  timetable: Timetable,
  { filter, serviceDays }: SearchSpace,
  ride: Ride,
  direction: Direction,
  readySeconds: number,
): Ride | undefined {
  const startStopIndex = direction.sign > 0 ? ride.fromStopIndex : ride.toStopIndex;
  const endStopIndex = direction.sign > 0 ? ride.toStopIndex : ride.fromStopIndex;
  let bestRide: Ride | undefined;

  for (const startCall of timetable.listStopCalls(startStopIndex)) {
    const patternIndex = timetable.getCallPatternIndex(startCall);
    if (timetable.getLineIndex(patternIndex) !== ride.lineIndex) continue;
    if (!(filter.callFlags[startCall]! & direction.boardFlag)) continue;
    const endCall = findEndCall(timetable, filter.callFlags, direction, startCall, endStopIndex);
    if (endCall === undefined) continue;

    for (const day of serviceDays) {
      const tripIndex = findNextTrip(
        timetable,
        filter,
        direction,
        day,
        patternIndex,
        startCall,
        readySeconds,
      );
      if (tripIndex === NO_INDEX) continue;
      const nextRide = buildRide(
        timetable,
        { tripIndex, dayStartSeconds: day.startSeconds },
        startCall,
        endCall,
      );
      if (!bestRide || getEndSeconds(nextRide, direction) < getEndSeconds(bestRide, direction)) {
        bestRide = nextRide;
      }
    }
  }
  return bestRide;
}
