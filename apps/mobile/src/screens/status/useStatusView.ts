import { getEpochMs, LIVE_REFETCH_INTERVAL_MS, MS_PER_MINUTE } from '@alight/core';

import { useIsOnline } from '../../queries/useIsOnline';
import { useNow } from '../../queries/useNow';
import { useStatus } from '../../queries/useStatus';

/** The feed's cache, the server's and the polling interval add up to two minutes in normal use. */
const STALE_AGE_MS = 3 * MS_PER_MINUTE;

/** The status query, with what both status screens derive from it. */
export function useStatusView() {
  const { data: status, error, refetch } = useStatus();
  const isOffline = !useIsOnline();
  const nowMs = useNow(LIVE_REFETCH_INTERVAL_MS);
  const isOld = status !== undefined && nowMs - getEpochMs(status.updatedAt) > STALE_AGE_MS;

  return {
    status,
    error,
    nowMs,
    isOffline,
    isStale: isOffline || isOld || error !== null,
    refreshStatus: () => refetch(),
  };
}

export type StatusView = ReturnType<typeof useStatusView>;
