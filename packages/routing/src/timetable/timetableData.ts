import type { Coordinates, TransitMode } from '@alight/core';

import type { HopData } from './hops';

export interface TimetableLine {
  id: string;
  /** "Victoria", "N29", "Thameslink". */
  name: string;
  mode: TransitMode;
}

/** A platform or a bus stop. */
export interface Stop extends Coordinates {
  id: string;
  /** A platform has its station's name. */
  name: string;
  /** `null` for a bus stop. */
  stationId: string | null;
  /** The platform number or the bus stop letter; empty if unknown. */
  platformCode: string;
  /** "Westbound Platform 1" or "Towards Aldgate"; empty if unknown. */
  description: string;
  /** The five-digit code on a bus stop's sign; empty if there is none. */
  smsCode: string;
}

/** Bits of `TimetableData.callFlags`. */
export const CAN_BOARD = 1;
export const CAN_ALIGHT = 2;

/** Offsets within a trip's record in `TimetableData.tripRecords`. */
export const START_SECONDS = 0;
export const ARRIVAL = 1;
export const DEPARTURE = 2;
export const TRIP_RECORD_LENGTH = 3;
export type CallEvent = typeof ARRIVAL | typeof DEPARTURE;

/**
 * The packed timetable. A call is one stop of one pattern. Every `first…` array has a final
 * sentinel, so item `i` owns the range `[first[i], first[i + 1])`.
 */
export interface TimetableData {
  /** The trips were generated from headways. */
  isApproximate: boolean;
  lines: TimetableLine[];
  stops: Stop[];

  patternLineIndexes: Uint16Array;
  patternHeadsigns: string[];
  firstCallByPattern: Uint32Array;
  /**
   * Indexed by `weekdayIndex * patternCount + patternIndex`. A trip is stored once for each weekday
   * on which it runs. The trips of a range are sorted and never overtake each other.
   */
  firstTripByPatternDay: Uint32Array;
  /** The first departure and last arrival of each such range; an empty interval if it has no trip. */
  firstSecondsByPatternDay: Int32Array;
  lastSecondsByPatternDay: Int32Array;

  callStopIndexes: Uint16Array;
  callPatternIndexes: Uint16Array;
  callFlags: Uint8Array;

  /** `stopCallIndexes` holds every call index, grouped by stop. */
  firstCallByStop: Uint32Array;
  stopCallIndexes: Uint32Array;

  /**
   * For each trip: its start, in seconds from the start of the service date, and the indexes in
   * `profileSeconds` of its first arrival and first departure.
   */
  tripRecords: Int32Array;
  /** Runs of one time for each call, in seconds from a trip's start. Trips share equal runs. */
  profileSeconds: Uint16Array;

  hops: HopData;
}
