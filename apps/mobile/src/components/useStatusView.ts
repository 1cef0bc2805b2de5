import { getEpochMs, LIVE_REFETCH_INTERVAL_MS, MS_PER_MINUTE } from '@alight/core';

import { useIsOnline } from '../queries/useIsOnline';
import { useNow } from '../queries/useNow';
import { useStatus } from '../queries/useStatus';
import { isOfflineError } from './describeError';

/** The feed's cache, the server's and the polling interval add up to two minutes in normal use. */
const STALE_AGE_MS = 3 * MS_PER_MINUTE;

/** The last known status, and whether it can be presented as current. */
export function useStatusView() {
  const { data: status, dataUpdatedAt, error, refetch } = useStatus();
  const isOffline = !useIsOnline() || isOfflineError(error);
  const nowMs = useNow(LIVE_REFETCH_INTERVAL_MS);
  // `dataUpdatedAt` is on the phone's clock, so it also detects old data when that clock is slow.
  const isOld =
    status !== undefined &&
    nowMs - Math.min(getEpochMs(status.updatedAt), dataUpdatedAt) > STALE_AGE_MS;

  return {
    status,
    dataUpdatedAt,
    error,
    nowMs,
    isOffline,
    isStale: isOffline || isOld || error !== null,
    refreshStatus: () => refetch(),
  };
}

export type StatusView = ReturnType<typeof useStatusView>;
