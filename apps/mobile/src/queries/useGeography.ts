import { fetchGeography, type GeographyView } from '@alight/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/Services';

/** While a view loads, `data` is the previous view's, so it names the view that it covers. */
export function useGeography(view: GeographyView) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['geography', view],
    queryFn: async ({ signal }) => ({ view, ...(await fetchGeography(api, view, signal)) }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
