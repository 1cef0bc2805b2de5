import { fetchCardLink } from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { ACCOUNT_QUERY_NAMES } from './queryKeys';
import { useAccountApi } from './useAccountApi';
import { useAccountCache } from './useAccountCache';

const POLL_INTERVAL_MS = 3_000;

export function useCardLink(cardLinkId: string) {
  const api = useAccountApi();
  const { invalidateAccount } = useAccountCache();

  return useQuery({
    queryKey: [ACCOUNT_QUERY_NAMES.cardLink, cardLinkId],
    queryFn: async () => {
      const response = await fetchCardLink(api, cardLinkId);
      if (response.cardLink.state === 'succeeded') {
        invalidateAccount();
      }
      return response;
    },
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => state.data?.cardLink.state === 'pending' && POLL_INTERVAL_MS,
  });
}
