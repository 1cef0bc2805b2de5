import type { Journey } from '@alight/core';

import { isOfflineError } from '../../../components/describeError';
import { useIsOnline } from '../../../queries/useIsOnline';
import { useStatus } from '../../../queries/useStatus';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { applyStatus } from './disruptions';

export interface LiveJourney {
  /** Its legs carry the newest disruptions known on the phone. */
  journey: Journey;
  updatedAtMs: number;
  isOffline: boolean;
  isStale: boolean;
  isLiftStatusAvailable: boolean;
}

/** Polls the network's status while the screen is focused, and applies it to `planned`. */
export function useLiveJourney({
  journey,
  plannedAtMs,
  wasLiftStatusAvailable,
}: PlannedJourney): LiveJourney {
  const { data, dataUpdatedAt, error } = useStatus();
  const isOffline = !useIsOnline() || isOfflineError(error);
  const newerStatus = dataUpdatedAt > plannedAtMs ? data : undefined;
  return {
    journey: newerStatus
      ? { ...journey, legs: applyStatus(journey.legs, journey.access, newerStatus) }
      : journey,
    updatedAtMs: Math.max(dataUpdatedAt, plannedAtMs),
    isOffline,
    isStale: isOffline || error !== null,
    isLiftStatusAvailable: newerStatus?.isLiftStatusAvailable ?? wasLiftStatusAvailable,
  };
}
