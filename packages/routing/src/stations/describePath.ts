import { UNLISTED_LIFTS_NOTE, type PathProfile } from '@alight/core';

import { isViaStreet } from './pathCosts';
import type { PathCost, StationPath } from './StationAccess';
import type { EdgePath, PathType } from './stationGraph';
import type { StationRecord } from './stationRecord';

const UNSURVEYED_TYPES: PathType[] = ['declaredStepFree', 'assumedStairs', 'unknown'];

export function describePath(
  station: StationRecord,
  path: EdgePath,
  cost: PathCost,
  profile: PathProfile,
): StationPath {
  const countEdges = (...types: PathType[]) =>
    path.edges.filter(({ type }) => types.includes(type)).length;

  const notes: string[] = [];
  if (profile !== 'unrestricted') {
    if (countEdges('declaredStepFree', 'unlistedLift') > 0) notes.push(UNLISTED_LIFTS_NOTE);
    if (countEdges('assumedStairs') > 0) notes.push('May have stairs');
    if (isViaStreet(path) && countEdges(...UNSURVEYED_TYPES) === 0) {
      notes.push('This change may go outside the station');
    }
  }

  return {
    ...cost,
    lifts: path.edges.flatMap(({ liftId }) => station.lifts.filter(({ id }) => id === liftId)),
    possibleLiftIds: [
      ...new Set(path.edges.flatMap(({ possibleLiftIds = [] }) => possibleLiftIds)),
    ],
    stairCount: countEdges('assumedStairs', 'unknown') > 0 ? null : countEdges('stairs'),
    escalatorCount: countEdges('unknown') > 0 ? null : countEdges('escalator'),
    notes,
  };
}
