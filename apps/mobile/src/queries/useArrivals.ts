import {
  fetchArrivals,
  getEpochMs,
  LIVE_REFETCH_INTERVAL_MS,
  MS_PER_SECOND,
  updateCountdowns,
  type ApiClient,
} from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';
import { useRetainedError } from './useRetainedError';

const COUNTDOWN_INTERVAL_MS = 5 * MS_PER_SECOND;
/** The feed's cache, the server's cache and the polling interval each add up to 30 s. */
const MAX_CURRENT_AGE_MS = 120 * MS_PER_SECOND;

export function getArrivalsQueryOptions(api: ApiClient, stopId: string) {
  return queryOptions({
    queryKey: ['arrivals', stopId],
    queryFn: () => fetchArrivals(api, stopId),
    staleTime: COUNTDOWN_INTERVAL_MS,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

export type ArrivalsState = ReturnType<typeof useArrivals>;

/** The departures of a station or bus stop, counted down between fetches. */
export function useArrivals(stopId: string) {
  const { api } = useServices();
  const query = useRetainedError(
    useQuery({ ...getArrivalsQueryOptions(api, stopId), enabled: useIsFocused() }),
  );
  const isOnline = useIsOnline();
  const { data } = query;

  const phoneNowMs = Math.max(useNow(COUNTDOWN_INTERVAL_MS), query.dataUpdatedAt);
  const clockOffsetMs = data?.clockOffsetMs ?? 0;
  const serverNowMs = phoneNowMs + clockOffsetMs;
  const arrivals = updateCountdowns(data?.arrivals ?? [], serverNowMs);
  const isOld = data !== undefined && serverNowMs - getEpochMs(data.updatedAt) > MAX_CURRENT_AGE_MS;

  return {
    query,
    arrivals,
    cancellations: updateCountdowns(data?.cancellations ?? [], serverNowMs),
    updatedAt: data?.updatedAt,
    isLive: arrivals.some((arrival) => arrival.isLive),
    isOnline,
    clockOffsetMs,
    isStale: data !== undefined && (isOld || query.isError || !isOnline),
  };
}
