import { fetchBusStop, LIVE_REFETCH_INTERVAL_MS } from '@alight/core';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';

export function useBusStop(stopId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['busStop', stopId],
    queryFn: () => fetchBusStop(api, stopId),
    staleTime: Infinity,
    // The stop never changes, so only a failed request is repeated.
    refetchInterval: ({ state }) => state.data === undefined && LIVE_REFETCH_INTERVAL_MS,
  });
}
