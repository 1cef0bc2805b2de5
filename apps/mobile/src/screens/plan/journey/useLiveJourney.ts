import {
  getEpochMs,
  isRailLine,
  isRideLeg,
  LIVE_REFETCH_INTERVAL_MS,
  type Journey,
  type NetworkStatus,
} from '@alight/core';

import { useStatusView } from '../../../components/useStatusView';
import { useLines } from '../../../queries/useLines';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { applyStatus } from './disruptions';

export interface LiveJourney {
  /** Its legs carry the newest disruptions known on the phone. */
  journey: Journey;
  updatedAtMs: number;
  isOffline: boolean;
  isStale: boolean;
  isLiftStatusAvailable: boolean;
  /** The feed reports nothing about stations, or about one of the journey's rail lines. */
  isServiceStatusMissing: boolean;
}

function lacksServiceStatus(
  lineIds: string[],
  { lines, isStationStatusAvailable }: NetworkStatus,
): boolean {
  return lines.some(
    ({ id, severity }) => lineIds.includes(id) && (severity === null || !isStationStatusAvailable),
  );
}

/**
 * Polls the network's status while the screen is focused, and applies it to the journey.
 * `overrunMs` is how far the traveller is behind the planned times.
 */
export function useLiveJourney(
  { journey, plannedAtMs, wasLiftStatusAvailable }: PlannedJourney,
  overrunMs = 0,
): LiveJourney {
  const { status, dataUpdatedAt, nowMs, isOffline, isStale } = useStatusView();
  const lineIds = journey.legs.filter(isRideLeg).map((ride) => ride.lineId);
  const busQuery = useLines(lineIds.filter((lineId) => !isRailLine(lineId)));
  const newerBusLines = busQuery.data && busQuery.dataUpdatedAt > plannedAtMs ? busQuery.data : [];
  const newerStatus =
    status && dataUpdatedAt > plannedAtMs
      ? { ...status, lines: [...status.lines, ...newerBusLines] }
      : undefined;
  const isPlanCurrent = nowMs - plannedAtMs < LIVE_REFETCH_INTERVAL_MS;
  return {
    journey: newerStatus
      ? { ...journey, legs: applyStatus(journey.legs, journey.access, newerStatus, overrunMs) }
      : journey,
    updatedAtMs: newerStatus ? getEpochMs(newerStatus.updatedAt) : plannedAtMs,
    isOffline,
    isStale: isOffline || (isStale && !isPlanCurrent),
    isLiftStatusAvailable: newerStatus?.isLiftStatusAvailable ?? wasLiftStatusAvailable,
    isServiceStatusMissing: status !== undefined && lacksServiceStatus(lineIds, status),
  };
}
