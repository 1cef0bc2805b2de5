import type { HopData } from './hops';
import {
  CAN_BOARD,
  START_SECONDS,
  TRIP_RECORD_LENGTH,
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
  /** The stops below this index are platforms, and the others are bus stops. */
  readonly platformCount: number;
  readonly patternCount: number;
  readonly callCount: number;
  /** The latest arrival of any trip, in seconds from the start of its service date. */
  readonly lastArrivalSeconds: number;
  readonly hops: HopData;
  /** Parallel to `stopCallIndexes`, so that the scan of a stop reads adjacent memory. */
  private readonly entryPatternIndexes: Uint16Array;
  private readonly stopIndexesBySiteId = new Map<string, number[]>();

  constructor(private readonly data: TimetableData) {
    this.isApproximate = data.isApproximate;
    this.lines = data.lines;
    this.stops = data.stops;
    this.lastArrivalSeconds = data.lastSecondsByPatternDay.reduce((a, b) => Math.max(a, b), 0);
    this.hops = data.hops;
    this.platformCount = data.stops.filter(({ stationId }) => stationId !== null).length;
    this.callCount = data.callFlags.length;
    this.patternCount = data.patternLineIndexes.length;
    this.entryPatternIndexes = new Uint16Array(
      data.stopCallIndexes.map((callIndex) => this.getCallPatternIndex(callIndex)),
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
    return this.data.firstTripByPatternDay[this.getPatternDay(patternIndex, weekdayIndex)]!;
  }

  getEndTrip(patternIndex: number, weekdayIndex: number): number {
    return this.getFirstTrip(patternIndex + 1, weekdayIndex);
  }

  /** False if no trip of the pattern is under way between the two times of the service date. */
  isPatternRunning(
    patternIndex: number,
    weekdayIndex: number,
    minSeconds: number,
    maxSeconds: number,
  ): boolean {
    const index = this.getPatternDay(patternIndex, weekdayIndex);
    return (
      this.data.firstSecondsByPatternDay[index]! <= maxSeconds &&
      this.data.lastSecondsByPatternDay[index]! >= minSeconds
    );
  }

  /** Seconds from the start of the service date. `position` counts calls from the first. */
  getTripSeconds(tripIndex: number, position: number, event: CallEvent): number {
    const { tripRecords, profileSeconds } = this.data;
    const record = tripIndex * TRIP_RECORD_LENGTH;
    const profileOffset = tripRecords[record + event]!;
    return tripRecords[record + START_SECONDS]! + profileSeconds[profileOffset + position]!;
  }

  /**
   * Returns the first trip of the pattern and weekday whose `event` at `position` is at or after
   * `minSeconds`, or the end trip if there is none.
   */
  searchTrips(
    patternIndex: number,
    weekdayIndex: number,
    position: number,
    event: CallEvent,
    minSeconds: number,
  ): number {
    const firstTrip = this.getFirstTrip(patternIndex, weekdayIndex);
    const endTrip = this.getEndTrip(patternIndex, weekdayIndex);
    const index = this.getPatternDay(patternIndex, weekdayIndex);
    const firstSeconds = this.data.firstSecondsByPatternDay[index]!;
    const lastSeconds = this.data.lastSecondsByPatternDay[index]!;
    if (minSeconds <= firstSeconds) return firstTrip;
    if (minSeconds > lastSeconds) return endTrip;

    // Each trip that is read is a cache miss. Headways are fairly even, so interpolation reads
    // fewer than a binary search.
    const fraction = (minSeconds - firstSeconds) / (lastSeconds - firstSeconds);
    let trip = firstTrip + Math.floor(fraction * (endTrip - firstTrip));
    while (trip > firstTrip && this.getTripSeconds(trip - 1, position, event) >= minSeconds) trip--;
    while (trip < endTrip && this.getTripSeconds(trip, position, event) < minSeconds) trip++;
    return trip;
  }

  private getPatternDay(patternIndex: number, weekdayIndex: number): number {
    return weekdayIndex * this.patternCount + patternIndex;
  }
}
