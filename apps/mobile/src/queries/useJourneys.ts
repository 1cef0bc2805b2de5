import { fetchJourneys, MS_PER_MINUTE, type JourneyRequest } from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';
import { useRetainedError } from './useRetainedError';

/** Plans again every minute while the screen is focused: departures pass and lifts fail. */
export function useJourneys(request: JourneyRequest | undefined) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['journeys', request],
    queryFn: request ? ({ signal }) => fetchJourneys(api, request, signal) : skipToken,
    enabled: useIsFocused(),
    refetchInterval: MS_PER_MINUTE,
  });
  return useRetainedError(query);
}
