import { fetchLines, LIVE_REFETCH_INTERVAL_MS } from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';

/** Polls the status of bus routes, which `useStatus` omits. Idle while `lineIds` is empty. */
export function useLines(lineIds: string[]) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['lines', lineIds],
    queryFn: ({ signal }) => fetchLines(api, lineIds, signal),
    enabled: useIsFocused() && lineIds.length > 0,
    staleTime: LIVE_REFETCH_INTERVAL_MS,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}
