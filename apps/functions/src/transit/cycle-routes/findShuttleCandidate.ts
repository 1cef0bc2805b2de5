import {
  CYCLE_SHUTTLE_LINE_ID,
  getDistanceMeters,
  getEpochMs,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  type CycleProfile,
  type LineStatus,
} from '@alight/core';
import {
  convertSecondsToCycleCost,
  estimateCycleCost,
  findCyclePath,
  type Stop,
  type Timetable,
} from '@alight/routing';

import type { Network } from '../loadNetwork';
import {
  buildCycleLeg,
  getPathDurationMs,
  type CycleCandidate,
  type CycleQuery,
} from './cycleLegs';
import { findShuttleLeg } from './findShuttleLeg';

const CYCLE_LOADING_MS = MS_PER_MINUTE;

/** Finds a journey by the cycle shuttle that costs less than `maxCost`, its wait included. */
export function findShuttleCandidate(
  { streets, timetable }: Pick<Network, 'streets' | 'timetable'>,
  statuses: LineStatus[] | undefined,
  query: CycleQuery,
  profile: CycleProfile,
  maxCost: number,
): CycleCandidate | undefined {
  const { from, to, timeMs, timeIs } = query;
  const crossing = findNearestCrossing(timetable, query);
  // No metre costs less than 1, so straight lines bound the cost of each part from below.
  if (!crossing || crossing.straightMeters >= maxCost) return undefined;
  const { boardStop, alightStop } = crossing;
  const firstMaxCost = maxCost - estimateCycleCost(streets, alightStop, to, profile);
  const firstPath = findCyclePath(streets, from, boardStop, profile, firstMaxCost);
  const lastPath =
    firstPath && findCyclePath(streets, alightStop, to, profile, maxCost - firstPath.cost);
  if (!firstPath || !lastPath) return undefined;

  const isDepartAt = timeIs === 'depart';
  const firstMs = getPathDurationMs(firstPath);
  const lastMs = getPathDurationMs(lastPath);
  const shuttleTimeMs = isDepartAt ? timeMs + firstMs + CYCLE_LOADING_MS : timeMs - lastMs;
  const shuttleLeg = findShuttleLeg(timetable, statuses, {
    from: boardStop,
    timeMs: shuttleTimeMs,
    timeIs,
  });
  if (!shuttleLeg) return undefined;

  const atStopMs = isDepartAt
    ? timeMs + firstMs
    : getEpochMs(shuttleLeg.departAt) - CYCLE_LOADING_MS;
  const alightMs = getEpochMs(shuttleLeg.arriveAt);
  const shuttleCost = convertSecondsToCycleCost((alightMs - atStopMs) / MS_PER_SECOND);
  if (firstPath.cost + shuttleCost + lastPath.cost >= maxCost) return undefined;
  return {
    paths: [firstPath, lastPath],
    legs: [
      buildCycleLeg(firstPath, { from, to: boardStop, timeMs: atStopMs, timeIs: 'arrive' }),
      shuttleLeg,
      buildCycleLeg(lastPath, { from: alightStop, to, timeMs: alightMs, timeIs: 'depart' }),
    ].filter(({ fromId, toId }) => fromId !== toId),
  };
}

/** Picks the direction of the shuttle whose stops are nearer to the journey's ends. */
function findNearestCrossing(timetable: Timetable, { from, to }: CycleQuery) {
  let nearest: { boardStop: Stop; alightStop: Stop; straightMeters: number } | undefined;
  for (let patternIndex = 0; patternIndex < timetable.patternCount; patternIndex++) {
    const firstCall = timetable.getFirstCall(patternIndex);
    if (timetable.getCallLine(firstCall).id !== CYCLE_SHUTTLE_LINE_ID) continue;
    const boardStop = timetable.getCallStop(firstCall);
    const alightStop = timetable.getCallStop(timetable.getEndCall(patternIndex) - 1);
    const straightMeters = getDistanceMeters(from, boardStop) + getDistanceMeters(alightStop, to);
    if (straightMeters < (nearest?.straightMeters ?? Infinity)) {
      nearest = { boardStop, alightStop, straightMeters };
    }
  }
  return nearest;
}
