import { fetchStationDetail, LIVE_REFETCH_INTERVAL_MS } from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';

export function useStationDetail(stationId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['station', stationId],
    queryFn: () => fetchStationDetail(api, stationId),
    enabled: useIsFocused(),
    staleTime: LIVE_REFETCH_INTERVAL_MS,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}
