import { fetchStationDetail, LIVE_REFETCH_INTERVAL_MS } from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';
import { useRetainedError } from './useRetainedError';

export function useStationDetail(stationId: string) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['station', stationId],
    queryFn: () => fetchStationDetail(api, stationId),
    enabled: useIsFocused(),
    staleTime: LIVE_REFETCH_INTERVAL_MS,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  return useRetainedError(query);
}
