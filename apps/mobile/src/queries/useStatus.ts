import { fetchStatus, LIVE_REFETCH_INTERVAL_MS } from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';
import { useRetainedError } from './useRetainedError';

export function useStatus() {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['status'],
    queryFn: () => fetchStatus(api),
    enabled: useIsFocused(),
    staleTime: LIVE_REFETCH_INTERVAL_MS,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  return useRetainedError(query);
}
