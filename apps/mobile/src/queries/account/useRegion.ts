import { fetchRegion } from '@alight/core';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../services/Services';

export function useRegion() {
  const { api } = useServices();

  return useQuery({ queryKey: ['region'], queryFn: () => fetchRegion(api) });
}
