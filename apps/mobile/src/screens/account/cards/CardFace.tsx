import type { Card } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { brandColors, spacing, useIsLargeText, type CardGradientName } from '../../../theme';
import { Icon, WrapRow, type IconName } from '../../../ui';
import { formatMaskedNumber } from '../formatCards';
import { CardSurface, CardText } from './CardSurface';
import type { CardSummary } from './summarizeCard';

interface CardFaceProps {
  card: Card;
  gradient: CardGradientName;
  summary: CardSummary;
  title: string;
  icon?: IconName;
  size?: 'compact' | 'regular';
}

export function CardFace({ card, summary, ...surfaceProps }: CardFaceProps) {
  const isLargeText = useIsLargeText();
  return (
    <CardSurface {...surfaceProps}>
      {summary.pendingNote ? (
        <View style={styles.pendingNote}>
          {!isLargeText && <Icon name="clock" size={13} color={brandColors.foreground} />}
          <CardText variant="captionStrong" style={styles.pendingText}>
            {summary.pendingNote}
          </CardText>
        </View>
      ) : null}
      <View>
        <CardText variant="caption">{summary.caption}</CardText>
        <WrapRow gap={spacing.xs} style={styles.figures}>
          <CardText
            variant={card.balancePence === null ? 'title' : 'largeTitle'}
            style={styles.amount}
          >
            {summary.amount}
          </CardText>
          <CardText variant="bodyStrong">{formatMaskedNumber(card)}</CardText>
        </WrapRow>
      </View>
    </CardSurface>
  );
}

const styles = StyleSheet.create({
  pendingNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.lg,
    marginBottom: 'auto',
  },
  pendingText: { flex: 1 },
  figures: { justifyContent: 'space-between', alignItems: 'baseline' },
  amount: { fontWeight: '800' },
});
