import {
  formatLondonIso,
  MS_PER_MINUTE,
  SECONDS_PER_MINUTE,
  type Journey,
  type Leg,
  type Location,
  type StreetLeg,
  type TimeIs,
} from '@alight/core';
import type { CyclePath } from '@alight/routing';

type CycleEndpoint = Pick<Location, 'id' | 'name' | 'lat' | 'lon'>;

export interface CycleQuery {
  from: CycleEndpoint;
  to: CycleEndpoint;
  /** A whole minute. */
  timeMs: number;
  timeIs: TimeIs;
}

/** One way of making the journey: a single path, or two with the shuttle between them. */
export interface CycleCandidate {
  paths: CyclePath[];
  legs: Leg[];
}

/** Whole minutes, so that a leg's duration agrees with its clock times. */
export function getPathDurationMs({ durationSeconds }: CyclePath): number {
  return Math.max(1, Math.round(durationSeconds / SECONDS_PER_MINUTE)) * MS_PER_MINUTE;
}

export function describeInterval(
  departAtMs: number,
  arriveAtMs: number,
): Pick<Journey, 'departAt' | 'arriveAt' | 'durationMin'> {
  return {
    departAt: formatLondonIso(departAtMs),
    arriveAt: formatLondonIso(arriveAtMs),
    durationMin: Math.floor(arriveAtMs / MS_PER_MINUTE) - Math.floor(departAtMs / MS_PER_MINUTE),
  };
}

export function buildCycleLeg(
  cyclePath: CyclePath,
  { from, to, timeMs, timeIs }: CycleQuery,
): StreetLeg {
  const { path, distanceMeters, steps } = cyclePath;
  const durationMs = getPathDurationMs(cyclePath);
  const departAtMs = timeIs === 'depart' ? timeMs : timeMs - durationMs;
  return {
    mode: 'cycle',
    fromId: from.id,
    toId: to.id,
    fromName: from.name,
    toName: to.name,
    ...describeInterval(departAtMs, departAtMs + durationMs),
    path,
    distanceMeters,
    steps,
    isShuttle: false,
  };
}
