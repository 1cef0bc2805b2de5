import type { Card } from '@alight/core';

import type { CardGradientName } from '../../../theme';

const STORED_VALUE_GRADIENTS: CardGradientName[] = ['plum', 'blue', 'teal', 'azure'];

function getPreferredGradient({ type, last4 }: Card): CardGradientName {
  if (type === 'contactless') {
    return 'graphite';
  }
  return STORED_VALUE_GRADIENTS[Number(last4) % STORED_VALUE_GRADIENTS.length] ?? 'blue';
}

/**
 * Of the `accountCards` that prefer one gradient, the lowest id keeps it and the others take unused
 * ones while any remain. The result is independent of the cards' order and labels.
 */
export function getCardGradient(card: Card, accountCards: Card[]): CardGradientName {
  if (card.status === 'blocked') {
    return 'grey';
  }
  const sortedCards = [...accountCards].sort((first, second) => first.id.localeCompare(second.id));
  const preferredGradients = sortedCards.map(getPreferredGradient);
  const unusedGradients = STORED_VALUE_GRADIENTS.filter(
    (name) => !preferredGradients.includes(name),
  );
  const duplicateIndex = sortedCards
    .filter((other, index) => preferredGradients.indexOf(getPreferredGradient(other)) < index)
    .findIndex(({ id }) => id === card.id);
  return unusedGradients[duplicateIndex] ?? getPreferredGradient(card);
}
