import type { Lift } from '@alight/core';

export interface PathCost {
  durationSeconds: number;
  liftCount: number;
}

/** The walks that start or end at one platform. `null` means that there is no such path. */
export interface PlatformWalks {
  entry: PathCost | null;
  exit: PathCost | null;
  /** Includes the platform itself, and those of a station joined indoors (Bank and Monument). */
  transfers: (PathCost & { toStopId: string })[];
}

/** One end is omitted for the street: `{ toStopId }` is an entry and `{ fromStopId }` an exit. */
export interface PathEnds {
  fromStopId?: string;
  toStopId?: string;
}

export interface StationPath extends PathCost {
  /** In the order taken. */
  lifts: Lift[];
  /** The listed lifts that an unsurveyed part of the path may take. */
  possibleLiftIds: string[];
  /** Flights. `null` where the station has no path data. */
  stairCount: number | null;
  escalatorCount: number | null;
  /** In the user's words, such as the entrance to use. */
  notes: string[];
}

/** Every station's paths under one `PathProfile` and one set of broken lifts. */
export interface StationAccess {
  /** `undefined` for a stop that is not a platform: a bus stop is on the street. */
  findWalks(stopId: string): PlatformWalks | undefined;
  /** Runs a search, so it suits the few paths of a result and not the router's set-up. */
  findPath(ends: PathEnds): StationPath | undefined;
  /** The broken lifts that the path takes, not those that it may take; empty if another path remains. */
  listBlockingLifts(ends: PathEnds): Lift[];
}
