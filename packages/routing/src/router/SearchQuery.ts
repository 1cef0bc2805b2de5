import type { ServiceDay } from '../timetable';
import type { Direction } from './direction';
import type { Ride } from './Ride';
import type { ServiceFilter } from './ServiceFilter';
import type { TransferModel } from './TransferModel';

/** The street distance between one end of a journey and each stop near it, by stop index. */
export type EndWalks = ReadonlyMap<number, number>;

/** What a journey may use. It has no direction. */
export interface SearchSpace {
  originWalks: EndWalks;
  destinationWalks: EndWalks;
  serviceDays: readonly ServiceDay[];
  filter: ServiceFilter;
  transfers: TransferModel;
}

/** By stop: the search times of a search in the opposite direction. */
export interface StopLimits {
  ready: Int32Array;
  alighted: Int32Array;
  passing: Int32Array;
}

/** True if a path that is at the stop at that search time can continue as the opposite search did. */
export function isWithinLimit(
  limits: Int32Array | undefined,
  stopIndex: number,
  seconds: number,
): boolean {
  return !limits || seconds + limits[stopIndex]! <= 0;
}

/** Every time here is a search time: see `Direction`. */
export interface SearchQuery {
  space: SearchSpace;
  direction: Direction;
  startSeconds: number;
  /** No path may end later. */
  deadlineSeconds: number;
  /** Paths that end up to this long after the best one are kept. */
  slackSeconds: number;
  /** The search starts as if a ride had just ended at this stop, and not from the street. */
  startStopIndex?: number;
  /** From a search in the opposite direction over the same space, or over a superset of it. */
  limits?: StopLimits;
  /** For `buildOppositeLimits`: the last round also sets labels that cannot reach the far end. */
  shouldSetAllLabels?: boolean;
  /** From `computeLowerBounds`, for an interval that contains this query's. Higher values lose paths. */
  lowerBounds?: Int32Array;
}

export interface BoundedQuery extends SearchQuery {
  lowerBounds: Int32Array;
}

export interface Path {
  /** In travel order. */
  rides: Ride[];
  /** The search time at which the path reaches the far end of the journey. */
  endSeconds: number;
}

export interface StopWalk {
  stopIndex: number;
  walkSeconds: number;
}

/** Lists the walks at the end of the journey from which a search in `direction` starts. */
export function listStartWalks(space: SearchSpace, direction: Direction): StopWalk[] {
  const { transfers } = space;
  const walks = direction.sign > 0 ? space.originWalks : space.destinationWalks;
  const passage = direction.sign > 0 ? 'entry' : 'exit';
  return Array.from(walks, ([stopIndex, distanceMeters]) => ({
    stopIndex,
    walkSeconds:
      transfers.getStreetSeconds(distanceMeters) + transfers.getPassageSeconds(stopIndex, passage),
  }));
}
