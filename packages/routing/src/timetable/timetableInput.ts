import type { Stop, TimetableLine } from './timetableData';

/** Seconds from the trip's start, one entry for each call. Trips should share equal profiles. */
export interface RunTimeProfile {
  arrivalSeconds: number[];
  departureSeconds: number[];
}

export interface TripInput {
  /** Seconds from the start of the service date; can exceed 24 hours. */
  startSeconds: number;
  /** An index into the pattern's `profiles`. */
  profileIndex: number;
  /** Bit 0 is Monday and bit 6 is Sunday. */
  weekdayMask: number;
}

export interface CallInput {
  stopId: string;
  canBoard: boolean;
  canAlight: boolean;
}

export interface PatternInput {
  lineId: string;
  headsign: string;
  calls: CallInput[];
  /** The trips leave the network after the last call, which is therefore a departure too. */
  continuesOnward?: boolean;
  profiles: RunTimeProfile[];
  /** In any order. They may overtake each other. */
  trips: TripInput[];
}

export interface TimetableInput {
  isApproximate: boolean;
  lines: TimetableLine[];
  stops: Stop[];
  patterns: Iterable<PatternInput>;
}

export function getLastArrivalSeconds(trip: TripInput, profiles: RunTimeProfile[]): number {
  return trip.startSeconds + profiles[trip.profileIndex]!.arrivalSeconds.at(-1)!;
}
