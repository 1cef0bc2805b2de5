import type { Card } from '@alight/core';
import { useMemo } from 'react';

import { usePendingCardOrder, useReorderCards } from '../../../queries/account/cardMutations';
import { announceMessage } from '../../../ui';
import { useErrorToast } from '../useErrorToast';
import { moveId } from './moveId';

/** The requested order shows only while its write is pending, so a failure rolls it back. */
export function useCardOrder(cards: Card[]) {
  const showErrorToast = useErrorToast("We couldn't save the new order.");
  const pendingIds = usePendingCardOrder();
  const { mutate } = useReorderCards({ onError: showErrorToast });

  const orderedCards = useMemo(() => {
    const getIndex = (card: Card) => pendingIds?.indexOf(card.id) ?? card.position;
    return [...cards].sort((first, second) => getIndex(first) - getIndex(second));
  }, [cards, pendingIds]);

  function moveCard(cardId: string, toIndex: number): void {
    const cardIds = orderedCards.map(({ id }) => id);
    if (cardIds[toIndex] !== cardId) {
      announceMessage(`Moved to position ${toIndex + 1} of ${cardIds.length}`);
      mutate(moveId(cardIds, cardId, toIndex));
    }
  }

  return { orderedCards, moveCard };
}
