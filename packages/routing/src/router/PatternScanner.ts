import { ARRIVAL, DEPARTURE, type ServiceDay, type Timetable } from '../timetable';
import { findNextTrip } from './findNextTrip';
import type { SearchQuery } from './SearchQuery';
import type { SearchState } from './SearchState';
import { NO_INDEX } from './StopLabels';

/** The riding phase of a round: turns new `ready` labels into `alighted` labels. */
export class PatternScanner {
  /** By pattern: its first call, in search order, with a new `ready` label. */
  private readonly startCalls: Int32Array;

  constructor(
    private readonly timetable: Timetable,
    private readonly state: SearchState,
  ) {
    this.startCalls = new Int32Array(timetable.patternCount);
  }

  scanPatterns(query: SearchQuery): void {
    const { timetable, startCalls } = this;
    const { filter, serviceDays } = query.space;
    const { sign } = query.direction;
    const fromSeconds = sign > 0 ? query.startSeconds : -this.state.deadlineSeconds;
    const toSeconds = sign > 0 ? this.state.deadlineSeconds : -query.startSeconds;
    this.markStartCalls(sign);

    for (const day of serviceDays) {
      const minSeconds = fromSeconds - day.startSeconds;
      const maxSeconds = toSeconds - day.startSeconds;
      if (maxSeconds < 0 || minSeconds > timetable.lastArrivalSeconds) continue;

      for (let patternIndex = 0; patternIndex < startCalls.length; patternIndex++) {
        if (
          startCalls[patternIndex] !== NO_INDEX &&
          filter.hasLine(timetable.getLineIndex(patternIndex)) &&
          this.isRunningBetween(patternIndex, day.weekdayIndex, minSeconds, maxSeconds)
        ) {
          this.scanPattern(query, patternIndex, day);
        }
      }
    }
  }

  private markStartCalls(sign: number): void {
    const { timetable, startCalls } = this;
    const { updatedStops } = this.state.ready;
    startCalls.fill(NO_INDEX);
    for (let member = 0; member < updatedStops.size; member++) {
      const stopIndex = updatedStops.getMember(member);
      const callCount = timetable.countStopCalls(stopIndex);
      for (let position = 0; position < callCount; position++) {
        const callIndex = timetable.getStopCall(stopIndex, position);
        const patternIndex = timetable.getCallPatternIndex(callIndex);
        const startCall = startCalls[patternIndex]!;
        if (startCall === NO_INDEX || sign * callIndex < sign * startCall) {
          startCalls[patternIndex] = callIndex;
        }
      }
    }
  }

  private isRunningBetween(
    patternIndex: number,
    weekdayIndex: number,
    minSeconds: number,
    maxSeconds: number,
  ): boolean {
    const { timetable } = this;
    const firstTrip = timetable.getFirstTrip(patternIndex, weekdayIndex);
    const lastTrip = timetable.getEndTrip(patternIndex, weekdayIndex) - 1;
    if (lastTrip < firstTrip) return false;
    const lastPosition =
      timetable.getEndCall(patternIndex) - timetable.getFirstCall(patternIndex) - 1;
    return (
      timetable.getTripSeconds(firstTrip, 0, DEPARTURE) <= maxSeconds &&
      timetable.getTripSeconds(lastTrip, lastPosition, ARRIVAL) >= minSeconds
    );
  }

  private scanPattern(
    { space, direction }: SearchQuery,
    patternIndex: number,
    day: ServiceDay,
  ): void {
    const { timetable } = this;
    const { ready, alighted, boardings, deadlineSeconds } = this.state;
    const { filter } = space;
    const { sign, boardFlag, alightFlag, closedFlag, boardEvent, alightEvent } = direction;
    const dayStartSeconds = day.startSeconds;
    const firstCall = timetable.getFirstCall(patternIndex);
    const endCall = sign > 0 ? timetable.getEndCall(patternIndex) : firstCall - 1;
    const earliestTrip =
      sign > 0
        ? timetable.getFirstTrip(patternIndex, day.weekdayIndex)
        : timetable.getEndTrip(patternIndex, day.weekdayIndex) - 1;

    let tripIndex = NO_INDEX;
    // The cost of a label on the current trip is `costOffset` plus its search time.
    let costOffset = 0;

    for (let callIndex = this.startCalls[patternIndex]!; callIndex !== endCall; callIndex += sign) {
      const stopIndex = timetable.getCallStopIndex(callIndex);
      const position = callIndex - firstCall;
      const flags = filter.callFlags[callIndex]!;
      if (flags & closedFlag) tripIndex = NO_INDEX;

      if (tripIndex !== NO_INDEX && flags & alightFlag) {
        const seconds =
          sign * (dayStartSeconds + timetable.getTripSeconds(tripIndex, position, alightEvent));
        if (seconds < alighted.seconds[stopIndex]! && seconds <= deadlineSeconds) {
          alighted.setLabel(
            stopIndex,
            seconds,
            costOffset + seconds,
            boardings.length - 1,
            callIndex,
          );
        }
      }

      if (!ready.updatedStops.has(stopIndex) || !(flags & boardFlag)) continue;
      const readySeconds = ready.seconds[stopIndex]!;
      const canCatchEarlierTrip =
        tripIndex === NO_INDEX ||
        (tripIndex !== earliestTrip &&
          readySeconds <=
            sign *
              (dayStartSeconds + timetable.getTripSeconds(tripIndex - sign, position, boardEvent)));
      const nextTrip = canCatchEarlierTrip
        ? findNextTrip(timetable, filter, direction, day, callIndex, readySeconds)
        : tripIndex;
      if (nextTrip === NO_INDEX) continue;

      const boardSeconds =
        sign * (dayStartSeconds + timetable.getTripSeconds(nextTrip, position, boardEvent));
      const nextCostOffset = ready.costs[stopIndex]! - boardSeconds;
      // Boarding the same trip at a lower cost removes doubling back and needless walking.
      if (nextTrip !== tripIndex || (readySeconds <= boardSeconds && nextCostOffset < costOffset)) {
        tripIndex = nextTrip;
        costOffset = nextCostOffset;
        boardings.push({
          tripIndex,
          dayStartSeconds,
          boardCall: callIndex,
          previousBoardingIndex: ready.boardingIndexes[stopIndex]!,
          previousAlightCall: ready.alightCalls[stopIndex]!,
        });
      }
    }
  }
}
