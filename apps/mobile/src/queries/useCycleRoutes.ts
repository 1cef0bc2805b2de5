import { fetchCycleRoutes, type CycleRouteRequest } from '@alight/core';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';

export function useCycleRoutes(request: CycleRouteRequest) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['cycleRoutes', request],
    queryFn: ({ signal }) => fetchCycleRoutes(api, request, signal),
    // A route must not change under a cyclist who returns to the app in the middle of it.
    refetchOnWindowFocus: false,
    refetchOnReconnect: ({ state }) => state.data === undefined,
  });
}
