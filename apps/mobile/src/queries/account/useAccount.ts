import { fetchAccount } from '@alight/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { ACCOUNT_QUERY_NAMES } from './queryKeys';
import { useAccountApi } from './useAccountApi';
import { useSession } from './useSession';

const STALE_TIME_MS = 15_000;
const PENDING_PAYMENT_POLL_INTERVAL_MS = 15_000;

export function useAccount() {
  const api = useAccountApi();
  const session = useSession();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: [ACCOUNT_QUERY_NAMES.account, session?.userId],
    queryFn: () => fetchAccount(api, { name: session?.name ?? undefined }),
    enabled: Boolean(session) && isFocused,
    staleTime: STALE_TIME_MS,
    // The restored offline copy can be recent and yet predate a write whose response was lost.
    refetchOnMount: 'always',
    refetchInterval: ({ state }) =>
      Boolean(state.data?.pendingPayments.length) && PENDING_PAYMENT_POLL_INTERVAL_MS,
  });
}
