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

/** Offsets within a call's pair of entries in `TimetableData.profileSeconds`. */
export const ARRIVAL = 0;
export const DEPARTURE = 1;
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
   * Indexed by `patternIndex * 7 + weekdayIndex`. A trip is stored once for each weekday on which
   * it runs. The trips of a range are sorted and never overtake each other.
   */
  firstTripByPatternDay: Uint32Array;
  /** The first departure and last arrival of each such range; an empty interval if it has no trip. */
  firstSecondsByPatternDay: Int32Array;
  lastSecondsByPatternDay: Int32Array;

  callStopIndexes: Uint32Array;
  callPatternIndexes: Uint32Array;
  callFlags: Uint8Array;

  /** `stopCallIndexes` holds every call index, grouped by stop. */
  firstCallByStop: Uint32Array;
  stopCallIndexes: Uint32Array;

  /** Seconds from the start of the service date. */
  tripStartSeconds: Int32Array;
  /** The index in `profileSeconds` at which the trip's run-time profile starts. */
  tripProfileOffsets: Uint32Array;
  /** An arrival and a departure for each call, in seconds from the trip's start. */
  profileSeconds: Uint16Array;

  hops: HopData;
}
