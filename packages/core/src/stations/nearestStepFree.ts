import { getDistanceMeters } from '../geo';
import type { StationNotice } from '../live';
import type { StationSummary } from './station';

const NEAREST_STATION_COUNT = 3;

export function isStepFreeAccessSuspended({ effect }: StationNotice): boolean {
  return effect === 'closed' || effect === 'noStepFreeAccess';
}

/** The nearest other `candidates` that are step-free to every platform, nearest first. */
export function listNearestStepFreeStations<Candidate extends StationSummary>(
  origin: StationSummary,
  candidates: readonly Candidate[],
): (Candidate & { distanceMeters: number })[] {
  return candidates
    .filter(({ id, stepFreeLevel }) => stepFreeLevel === 'full' && id !== origin.id)
    .map((station) => ({ station, distanceMeters: Math.round(getDistanceMeters(origin, station)) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, NEAREST_STATION_COUNT)
    .map(({ station, distanceMeters }) => ({ ...station, distanceMeters }));
}
