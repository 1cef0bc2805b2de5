import { DAYS_PER_WEEK } from '@alight/core';

import type { HopData } from './hops';
import {
  CAN_BOARD,
  type CallEvent,
  type Stop,
  type TimetableData,
  type TimetableLine,
} from './timetableData';

/** A station or a bus stop: the unit that has one position on the street. */
export function getSiteId(stop: Stop): string {
  return stop.stationId ?? stop.id;
}

/** Named accessors over `TimetableData`, which documents the layout. End indexes are exclusive. */
export class Timetable {
  readonly isApproximate: boolean;
  readonly lines: readonly TimetableLine[];
  readonly stops: readonly Stop[];
  readonly patternCount: number;
  readonly callCount: number;
  /** The latest arrival of any trip, in seconds from the start of its service date. */
  readonly lastArrivalSeconds: number;
  readonly hops: HopData;
  /** Parallel to `stopCallIndexes`, so that the scan of a stop reads adjacent memory. */
  private readonly entryPatternIndexes: Uint32Array;
  private readonly stopIndexesBySiteId = new Map<string, number[]>();

  constructor(private readonly data: TimetableData) {
    this.isApproximate = data.isApproximate;
    this.lines = data.lines;
    this.stops = data.stops;
    this.lastArrivalSeconds = data.lastSecondsByPatternDay.reduce((a, b) => Math.max(a, b), 0);
    this.hops = data.hops;
    this.callCount = data.callFlags.length;
    this.patternCount = data.patternLineIndexes.length;
    this.entryPatternIndexes = data.stopCallIndexes.map((callIndex) =>
      this.getCallPatternIndex(callIndex),
    );
    data.stops.forEach((stop, stopIndex) => {
      const siteId = getSiteId(stop);
      this.stopIndexesBySiteId.set(siteId, [...this.listStopIndexes(siteId), stopIndex]);
    });
  }

  getStop(stopIndex: number): Stop {
    return this.stops[stopIndex]!;
  }

  /** A station's platforms, or the one bus stop; empty for an unknown `siteId`. */
  listStopIndexes(siteId: string): readonly number[] {
    return this.stopIndexesBySiteId.get(siteId) ?? [];
  }

  /** The calls at every stop of a station, or at a bus stop. */
  listSiteCalls(siteId: string): number[] {
    return this.listStopIndexes(siteId).flatMap((stopIndex) => [...this.listStopCalls(stopIndex)]);
  }

  listSiteLines(siteId: string): TimetableLine[] {
    return [...new Set(this.listSiteCalls(siteId).map((callIndex) => this.getCallLine(callIndex)))];
  }

  listStopCalls(stopIndex: number): Uint32Array {
    const { stopCallIndexes, firstCallByStop } = this.data;
    return stopCallIndexes.subarray(firstCallByStop[stopIndex], firstCallByStop[stopIndex + 1]);
  }

  /** The entries from this one up to the next stop's are `listStopCalls`, with no view allocated. */
  getFirstStopEntry(stopIndex: number): number {
    return this.data.firstCallByStop[stopIndex]!;
  }

  getEntryCall(entry: number): number {
    return this.data.stopCallIndexes[entry]!;
  }

  getEntryPatternIndex(entry: number): number {
    return this.entryPatternIndexes[entry]!;
  }

  getLineIndex(patternIndex: number): number {
    return this.data.patternLineIndexes[patternIndex]!;
  }

  getHeadsign(patternIndex: number): string {
    return this.data.patternHeadsigns[patternIndex]!;
  }

  getFirstCall(patternIndex: number): number {
    return this.data.firstCallByPattern[patternIndex]!;
  }

  getEndCall(patternIndex: number): number {
    return this.data.firstCallByPattern[patternIndex + 1]!;
  }

  getCallStopIndex(callIndex: number): number {
    return this.data.callStopIndexes[callIndex]!;
  }

  getCallStop(callIndex: number): Stop {
    return this.getStop(this.getCallStopIndex(callIndex));
  }

  getCallPatternIndex(callIndex: number): number {
    return this.data.callPatternIndexes[callIndex]!;
  }

  getCallLine(callIndex: number): TimetableLine {
    return this.lines[this.getLineIndex(this.getCallPatternIndex(callIndex))]!;
  }

  getCallFlags(callIndex: number): number {
    return this.data.callFlags[callIndex]!;
  }

  /** Copies the call flags for routing, where a departure from a last call leads nowhere. */
  copyRoutingFlags(): Uint8Array {
    const callFlags = new Uint8Array(this.data.callFlags);
    for (const endCall of this.data.firstCallByPattern.subarray(1))
      callFlags[endCall - 1]! &= ~CAN_BOARD;
    return callFlags;
  }

  getFirstTrip(patternIndex: number, weekdayIndex: number): number {
    return this.data.firstTripByPatternDay[patternIndex * DAYS_PER_WEEK + weekdayIndex]!;
  }

  getEndTrip(patternIndex: number, weekdayIndex: number): number {
    return this.getFirstTrip(patternIndex, weekdayIndex + 1);
  }

  /** False if no trip of the pattern is under way between the two times of the service date. */
  isPatternRunning(
    patternIndex: number,
    weekdayIndex: number,
    minSeconds: number,
    maxSeconds: number,
  ): boolean {
    const index = patternIndex * DAYS_PER_WEEK + weekdayIndex;
    return (
      this.data.firstSecondsByPatternDay[index]! <= maxSeconds &&
      this.data.lastSecondsByPatternDay[index]! >= minSeconds
    );
  }

  /** Seconds from the start of the service date. `position` counts calls from the first. */
  getTripSeconds(tripIndex: number, position: number, event: CallEvent): number {
    const { tripStartSeconds, tripProfileOffsets, profileSeconds } = this.data;
    const entryIndex = tripProfileOffsets[tripIndex]! + position * 2 + event;
    return tripStartSeconds[tripIndex]! + profileSeconds[entryIndex]!;
  }

  /**
   * Returns the first trip in `[firstTrip, endTrip)` whose `event` at `position` is at or after
   * `minSeconds`, or `endTrip` if there is none.
   */
  searchTrips(
    firstTrip: number,
    endTrip: number,
    position: number,
    event: CallEvent,
    minSeconds: number,
  ): number {
    if (firstTrip === endTrip) return endTrip;
    // Profiles are scattered in memory, so the binary search reads only start times, assuming the
    // middle trip's run time. The two loops after it correct the result.
    const { tripStartSeconds } = this.data;
    const sampleTrip = (firstTrip + endTrip) >> 1;
    const runSeconds =
      this.getTripSeconds(sampleTrip, position, event) - tripStartSeconds[sampleTrip]!;
    let low = firstTrip;
    let high = endTrip;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (tripStartSeconds[middle]! + runSeconds < minSeconds) low = middle + 1;
      else high = middle;
    }
    while (low > firstTrip && this.getTripSeconds(low - 1, position, event) >= minSeconds) low--;
    while (low < endTrip && this.getTripSeconds(low, position, event) < minSeconds) low++;
    return low;
  }
}
