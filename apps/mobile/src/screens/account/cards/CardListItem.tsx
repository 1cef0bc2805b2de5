import type { Card, Payment } from '@alight/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { CardGradientName } from '../../../theme';
import { playHaptic, Pressable } from '../../../ui';
import { CardFace } from './CardFace';
import { DRAG_DELAY_MS } from './DraggableItem';
import { summarizeCard } from './summarizeCard';

/** The long press must be recognised before the drag starts and cancels the touch. */
const LONG_PRESS_DELAY_MS = DRAG_DELAY_MS - 50;

interface CardListItemProps {
  card: Card;
  gradient: CardGradientName;
  pendingPayments: Payment[];
  index: number;
  cardCount: number;
  onMove: (toIndex: number) => void;
}

export function CardListItem({
  card,
  gradient,
  pendingPayments,
  index,
  cardCount,
  onMove,
}: CardListItemProps) {
  const navigation = useNavigation();
  const summary = summarizeCard(card, pendingPayments);
  const isMovable = cardCount > 1;
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < cardCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];

  return (
    <Pressable
      accessibilityLabel={summary.accessibilityLabel}
      accessibilityActions={moveActions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
      }
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={isMovable ? () => playHaptic('impact') : undefined}
      style={styles.item}
    >
      <CardFace
        card={card}
        gradient={gradient}
        summary={summary}
        title={card.label}
        icon={isMovable ? 'drag-horizontal-variant' : 'chevron-right'}
        size="compact"
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1 },
});
