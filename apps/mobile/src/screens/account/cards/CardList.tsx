import type { Account } from '@alight/core';
import { useEffect, useMemo, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSharedValue, type AnimatedRef } from 'react-native-reanimated';

import { CardListItem } from './CardListItem';
import { CARD_MIN_HEIGHTS } from './CardSurface';
import { DraggableItem, ITEM_GAP } from './DraggableItem';
import { getCardGradient } from './getCardGradient';
import { useAutoScroll } from './useAutoScroll';
import { useCardOrder } from './useCardOrder';

interface CardListProps {
  account: Account;
  /** The scroll view that contains the list. */
  scrollRef: AnimatedRef<ScrollView>;
}

export function CardList({ account, scrollRef }: CardListProps) {
  const autoScroll = useAutoScroll(scrollRef);
  const { orderedCards, moveCard } = useCardOrder(account.cards);
  const cardIds = useMemo(() => orderedCards.map(({ id }) => id), [orderedCards]);
  const orderedIds = useSharedValue(cardIds);
  const [itemHeight, setItemHeight] = useState(CARD_MIN_HEIGHTS.compact);

  useEffect(() => orderedIds.set(cardIds), [orderedIds, cardIds]);

  return (
    <View style={{ height: cardIds.length * (itemHeight + ITEM_GAP) - ITEM_GAP }}>
      {orderedCards.map((card, index) => (
        <DraggableItem
          key={card.id}
          id={card.id}
          orderedIds={orderedIds}
          itemHeight={itemHeight}
          autoScroll={autoScroll}
          isEnabled={cardIds.length > 1}
          onMeasure={(height) => setItemHeight((maxHeight) => Math.max(maxHeight, height))}
          onDrop={moveCard}
        >
          <CardListItem
            card={card}
            gradient={getCardGradient(card, account.cards)}
            pendingPayments={account.pendingPayments}
            index={index}
            cardCount={cardIds.length}
            onMove={(toIndex) => moveCard(card.id, toIndex)}
          />
        </DraggableItem>
      ))}
    </View>
  );
}
