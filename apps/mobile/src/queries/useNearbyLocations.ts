import { fetchNearbyLocations, type Coordinates } from '@alight/core';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';

/** Stations and bus stops, nearest first. Idle without `origin`. */
export function useNearbyLocations(origin: Coordinates | undefined) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['nearbyLocations', origin?.lat, origin?.lon],
    queryFn: origin ? () => fetchNearbyLocations(api, origin) : skipToken,
    staleTime: Infinity,
  });
}
