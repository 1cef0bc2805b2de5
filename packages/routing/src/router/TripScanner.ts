import type { ServiceDay, Timetable } from '../timetable';
import type { Boarding } from './Boarding';
import { applySign, getInterval, type Direction } from './direction';
import { findNextTrip } from './findNextTrip';
import type { SearchBuffers } from './SearchBuffers';
import type { SearchQuery } from './SearchQuery';
import type { ServiceFilter } from './ServiceFilter';
import { NO_INDEX, type StopLabels } from './StopLabels';

/** The search that a `TripScanner` works for. */
export interface ScanTarget {
  readonly ready: StopLabels;
  readonly passingSeconds: Int32Array;
  readonly boardings: Boarding[];
  /** The boardings from this index on belong to the current round. */
  readonly firstOpenBoarding: number;
  /** A vehicle that is at the stop at that time can still be of use. */
  canPassStop(stopIndex: number, seconds: number): boolean;
  relaxAlighting(stopIndex: number, seconds: number, cost: number, alightCall: number): void;
}

/** The states of a pattern. */
const UNKNOWN = 0;
const USABLE = 1;
const UNUSABLE = 2;

/** Boards and rides the trips of one service day. */
export class TripScanner {
  /** By pattern: the result of `isPatternUsable`. Most searches meet only a few patterns. */
  private readonly patternStates: Uint8Array;
  /** By pattern. `boardingByCall` is stale for the calls of a pattern that has 0 here. */
  private readonly isPatternRidden: Uint8Array;
  private readonly minSeconds: number;
  private readonly maxSeconds: number;

  constructor(
    private readonly timetable: Timetable,
    private readonly filter: ServiceFilter,
    private readonly direction: Direction,
    private readonly day: ServiceDay,
    [fromSeconds, toSeconds]: [number, number],
    /** By call: the boarding of the earliest trip that has been ridden from there. */
    private readonly boardingByCall: Int32Array,
    private readonly target: ScanTarget,
  ) {
    this.minSeconds = fromSeconds - day.startSeconds;
    this.maxSeconds = toSeconds - day.startSeconds;
    this.isPatternRidden = new Uint8Array(timetable.patternCount);
    this.patternStates = new Uint8Array(timetable.patternCount);
  }

  hasRunningPattern(): boolean {
    for (let patternIndex = 0; patternIndex < this.timetable.patternCount; patternIndex++) {
      if (this.isPatternRunning(patternIndex)) return true;
    }
    return false;
  }

  /** From now on, only the patterns that call at one of the stops are boarded. */
  restrictPatterns(stopIndexes: readonly number[]): void {
    const { timetable, patternStates } = this;
    patternStates.fill(UNUSABLE);
    for (const stopIndex of stopIndexes) {
      for (const callIndex of timetable.listStopCalls(stopIndex))
        patternStates[timetable.getCallPatternIndex(callIndex)] = UNKNOWN;
    }
  }

  /** Rides every pattern from the stop's `ready` label. */
  scanStop(stopIndex: number): void {
    const { timetable, filter } = this;
    const endEntry = timetable.getFirstStopEntry(stopIndex + 1);
    for (let entry = timetable.getFirstStopEntry(stopIndex); entry < endEntry; entry++) {
      const patternIndex = timetable.getEntryPatternIndex(entry);
      if (!this.isPatternUsable(patternIndex)) continue;
      const callIndex = timetable.getEntryCall(entry);
      if (filter.callFlags[callIndex]! & this.direction.boardFlag)
        this.boardPattern(stopIndex, patternIndex, callIndex);
    }
  }

  private isPatternRunning(patternIndex: number): boolean {
    const { timetable, day, minSeconds, maxSeconds } = this;
    return timetable.isPatternRunning(patternIndex, day.weekdayIndex, minSeconds, maxSeconds);
  }

  /** The filter allows the pattern, and it runs during the search. */
  private isPatternUsable(patternIndex: number): boolean {
    const { patternStates } = this;
    if (patternStates[patternIndex] === UNKNOWN) {
      const hasLine = this.filter.hasLine(this.timetable.getLineIndex(patternIndex));
      patternStates[patternIndex] =
        hasLine && this.isPatternRunning(patternIndex) ? USABLE : UNUSABLE;
    }
    return patternStates[patternIndex] === USABLE;
  }

  private boardPattern(stopIndex: number, patternIndex: number, callIndex: number): void {
    const { timetable, day } = this;
    const { ready, boardings } = this.target;
    const position = callIndex - timetable.getFirstCall(patternIndex);
    const readySeconds = ready.seconds[stopIndex]!;

    const tripIndex = this.findUsefulTrip(patternIndex, callIndex, readySeconds);
    if (tripIndex === NO_INDEX) return;

    const boardSeconds = this.getBoardSeconds(tripIndex, position);
    const costOffset = ready.getCost(stopIndex) - boardSeconds;
    if (!this.target.canPassStop(stopIndex, boardSeconds)) return;
    if (!this.isPatternRidden[patternIndex]) this.markRidden(patternIndex);
    else if (!this.isImprovement(callIndex, tripIndex, costOffset)) return;
    this.recordPassing(stopIndex, boardSeconds);
    boardings.push({
      tripIndex,
      dayStartSeconds: day.startSeconds,
      boardCall: callIndex,
      costOffset,
      previousBoardingIndex: ready.getBoardingIndex(stopIndex),
      previousAlightCall: ready.getAlightCall(stopIndex),
    });
    this.rideTrip(patternIndex, boardings.length - 1);
  }

  private markRidden(patternIndex: number): void {
    const { timetable } = this;
    this.isPatternRidden[patternIndex] = 1;
    this.boardingByCall.fill(
      NO_INDEX,
      timetable.getFirstCall(patternIndex),
      timetable.getEndCall(patternIndex),
    );
  }

  /** The first trip that can be caught, unless an earlier one has been ridden from the call. */
  private findUsefulTrip(patternIndex: number, callIndex: number, readySeconds: number): number {
    const { timetable, filter, direction, day } = this;
    const riddenIndex = this.isPatternRidden[patternIndex]
      ? this.boardingByCall[callIndex]!
      : NO_INDEX;
    if (riddenIndex === NO_INDEX)
      return findNextTrip(timetable, filter, direction, day, patternIndex, callIndex, readySeconds);

    const position = callIndex - timetable.getFirstCall(patternIndex);
    const firstTrip = timetable.getFirstTrip(patternIndex, day.weekdayIndex);
    const endTrip = timetable.getEndTrip(patternIndex, day.weekdayIndex);
    let usefulTrip = NO_INDEX;
    let { tripIndex } = this.target.boardings[riddenIndex]!;
    for (; tripIndex >= firstTrip && tripIndex < endTrip; tripIndex -= direction.sign) {
      if (this.getBoardSeconds(tripIndex, position) < readySeconds) break;
      if (filter.hasTrip(tripIndex)) usefulTrip = tripIndex;
    }
    return usefulTrip;
  }

  private rideTrip(patternIndex: number, boardingIndex: number): void {
    const { timetable, target } = this;
    const { sign, alightFlag, closedFlag, alightEvent } = this.direction;
    const { tripIndex, dayStartSeconds, boardCall, costOffset } = target.boardings[boardingIndex]!;
    const firstCall = timetable.getFirstCall(patternIndex);
    const lastCall = sign > 0 ? timetable.getEndCall(patternIndex) - 1 : firstCall;

    let callIndex = boardCall;
    do {
      this.boardingByCall[callIndex] = boardingIndex;
      callIndex += sign;
      const flags = this.filter.callFlags[callIndex]!;
      const stopIndex = timetable.getCallStopIndex(callIndex);
      const seconds = applySign(
        sign,
        dayStartSeconds + timetable.getTripSeconds(tripIndex, callIndex - firstCall, alightEvent),
      );
      if (flags & closedFlag || !target.canPassStop(stopIndex, seconds)) return;
      this.recordPassing(stopIndex, seconds);
      if (flags & alightFlag)
        target.relaxAlighting(stopIndex, seconds, costOffset + seconds, callIndex);
    } while (callIndex !== lastCall && this.isImprovement(callIndex, tripIndex, costOffset));
  }

  /** Riding the same trip again at a lower cost removes doubling back and needless walking. */
  private isImprovement(callIndex: number, tripIndex: number, costOffset: number): boolean {
    const riddenIndex = this.boardingByCall[callIndex]!;
    if (riddenIndex === NO_INDEX) return true;
    const ridden = this.target.boardings[riddenIndex]!;
    if (tripIndex !== ridden.tripIndex)
      return this.direction.sign * (tripIndex - ridden.tripIndex) < 0;
    return riddenIndex >= this.target.firstOpenBoarding && costOffset < ridden.costOffset;
  }

  private recordPassing(stopIndex: number, seconds: number): void {
    const { passingSeconds } = this.target;
    if (seconds < passingSeconds[stopIndex]!) passingSeconds[stopIndex] = seconds;
  }

  private getBoardSeconds(tripIndex: number, position: number): number {
    const { sign, boardEvent } = this.direction;
    return applySign(
      sign,
      this.day.startSeconds + this.timetable.getTripSeconds(tripIndex, position, boardEvent),
    );
  }
}

/** Returns a scanner for each service day on which a trip runs during the query. */
export function createTripScanners(
  timetable: Timetable,
  buffers: SearchBuffers,
  { space, direction, startSeconds, deadlineSeconds }: SearchQuery,
  target: ScanTarget,
): TripScanner[] {
  const interval = getInterval(direction, startSeconds, deadlineSeconds);
  const [fromSeconds, toSeconds] = interval;
  return space.serviceDays
    .filter(
      (day) =>
        day.startSeconds <= toSeconds &&
        day.startSeconds + timetable.lastArrivalSeconds >= fromSeconds,
    )
    .map((day, dayIndex) => {
      const boardingByCall = buffers.getCallBuffer(dayIndex);
      return new TripScanner(
        timetable,
        space.filter,
        direction,
        day,
        interval,
        boardingByCall,
        target,
      );
    })
    .filter((scanner) => scanner.hasRunningPattern());
}
