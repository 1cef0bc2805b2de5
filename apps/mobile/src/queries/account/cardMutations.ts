import {
  addStoredValueCard,
  linkContactlessCard,
  removeCard,
  renameCard,
  reorderCards,
  reorderCardsRequestSchema,
  type AddStoredValueCardRequest,
  type ApiClient,
  type CardsResponse,
} from '@alight/core';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/Services';
import type { MutationCallbacks } from './MutationCallbacks';
import { ACCOUNT_QUERY_NAMES } from './queryKeys';
import { useAccountApi } from './useAccountApi';
import { useAccountCache } from './useAccountCache';

const REORDER_MUTATION_KEY = ['reorderCards'];

export function useAddStoredValueCard({ onError }: Pick<MutationCallbacks, 'onError'>) {
  const api = useAccountApi();
  const { updateAccount, invalidateAccount } = useAccountCache();

  return useMutation({
    mutationFn: (request: AddStoredValueCardRequest) => addStoredValueCard(api, request),
    onSuccess: ({ card }) =>
      updateAccount(({ cards }) => ({
        cards: [...cards.filter(({ id }) => id !== card.id), card],
      })),
    onError,
    onSettled: invalidateAccount,
  });
}

export function useLinkContactlessCard() {
  const api = useAccountApi();
  const { checkout } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ label }: { label: string }) =>
      linkContactlessCard(api, { label, returnUrl: checkout.createReturnUrl('account') }),
    onSuccess: (response) => {
      queryClient.setQueryData([ACCOUNT_QUERY_NAMES.cardLink, response.cardLink.id], response);
    },
  });
}

function useCardListMutation<Request>(
  sendRequest: (api: ApiClient, request: Request) => Promise<CardsResponse>,
  { onSuccess, onError }: MutationCallbacks = {},
  mutationKey?: string[],
) {
  const api = useAccountApi();
  const { setCards, invalidateAccount } = useAccountCache();

  return useMutation({
    mutationKey,
    // Each response replaces the whole list, so these writes run one at a time.
    scope: { id: 'cardList' },
    mutationFn: (request: Request) => sendRequest(api, request),
    onSuccess: (response) => {
      setCards(response);
      onSuccess?.();
    },
    onError,
    onSettled: invalidateAccount,
  });
}

export function useReorderCards(callbacks: MutationCallbacks) {
  return useCardListMutation(reorderCards, callbacks, REORDER_MUTATION_KEY);
}

/** Returns the card ids of the newest reorder that is still being saved, from any screen. */
export function usePendingCardOrder(): string[] | undefined {
  return useMutationState({
    filters: { mutationKey: REORDER_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => reorderCardsRequestSchema.shape.cardIds.parse(state.variables),
  }).at(-1);
}

export function useRenameCard(cardId: string, callbacks: MutationCallbacks) {
  return useCardListMutation(
    (api, { label }: { label: string }) => renameCard(api, { cardId, label }),
    callbacks,
  );
}

export function useRemoveCard(callbacks: MutationCallbacks) {
  return useCardListMutation(removeCard, callbacks);
}
