import {
  createStationLocation,
  createStationSearch,
  fetchLocations,
  MS_PER_HOUR,
} from '@alight/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { listStations } from '../data/stations';
import { useServices } from '../services/Services';
import { useIsOnline } from './useIsOnline';

const DEBOUNCE_MS = 150;

/** Returns matching stations at once and offline, then the server's results for every location type. */
export function useLocationSearch(query: string) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const searchStations = useMemo(() => createStationSearch(listStations()), []);
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['locations', debouncedQuery],
    queryFn: ({ signal }) => fetchLocations(api, debouncedQuery, signal),
    placeholderData: keepPreviousData,
    staleTime: MS_PER_HOUR,
  });

  if (data && !isPlaceholderData && debouncedQuery === query) {
    return { locations: data, isSearching: false, isOffline: false, error: null, refetch };
  }

  const isSearching = isOnline && !error;
  // Keeping the previous query's other results stops the list from collapsing on every keystroke.
  const previousLocations =
    isSearching && data ? data.filter(({ type }) => type !== 'station') : [];
  const locations = [...searchStations(query).map(createStationLocation), ...previousLocations];
  return { locations, isSearching, isOffline: !isOnline, error, refetch };
}
