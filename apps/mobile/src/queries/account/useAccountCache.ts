import type { Account, CardsResponse } from '@alight/core';
import { useQueryClient } from '@tanstack/react-query';

import { ACCOUNT_QUERY_NAMES } from './queryKeys';
import { useSession } from './useSession';

/** Returns the functions with which a write updates the cached account. */
export function useAccountCache() {
  const queryClient = useQueryClient();
  const queryKey = [ACCOUNT_QUERY_NAMES.account, useSession()?.userId];

  function refetchAccount(): Promise<unknown> {
    return Promise.all([
      queryClient.invalidateQueries({ queryKey }),
      queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_NAMES.history] }),
    ]);
  }

  /** A write calls this after a failure too, since only its response may have been lost. */
  function invalidateAccount(): void {
    void refetchAccount();
  }

  function updateAccount(getChanges: (account: Account) => Partial<Account>): void {
    queryClient.setQueryData<Account>(
      queryKey,
      (account) => account && { ...account, ...getChanges(account) },
    );
  }

  function setCards({ cards }: CardsResponse): void {
    updateAccount(() => ({ cards }));
  }

  return { refetchAccount, invalidateAccount, updateAccount, setCards };
}
