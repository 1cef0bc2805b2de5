import {
  getEpochMs,
  isRideLeg,
  LIVE_REFETCH_INTERVAL_MS,
  type Journey,
  type NetworkStatus,
} from '@alight/core';

import { useStatusView } from '../../../components/useStatusView';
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
  { legs }: Journey,
  { lines, isStationStatusAvailable }: NetworkStatus,
): boolean {
  const lineIds = legs.filter(isRideLeg).map((ride) => ride.lineId);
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
  const newerStatus = dataUpdatedAt > plannedAtMs ? status : undefined;
  const isPlanCurrent = nowMs - plannedAtMs < LIVE_REFETCH_INTERVAL_MS;
  return {
    journey: newerStatus
      ? { ...journey, legs: applyStatus(journey.legs, journey.access, newerStatus, overrunMs) }
      : journey,
    updatedAtMs: newerStatus ? getEpochMs(newerStatus.updatedAt) : plannedAtMs,
    isOffline,
    isStale: isOffline || (isStale && !isPlanCurrent),
    isLiftStatusAvailable: newerStatus?.isLiftStatusAvailable ?? wasLiftStatusAvailable,
    isServiceStatusMissing: status !== undefined && lacksServiceStatus(journey, status),
  };
}
