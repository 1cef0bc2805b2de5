import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, useIsLargeText } from '../theme';
import { BackButton } from './BackButton';
import { Text } from './Text';

/** A title of this length fits between two buttons on a 320 pt screen, at any text size. */
const MAX_INLINE_TITLE_LENGTH = 7;

export interface ScreenHeaderProps {
  /** Omitted only by a screen that renders its own heading. */
  title?: string;
  subtitle?: string;
  variant?: 'pushed' | 'tab';
  trailing?: ReactNode;
}

export function ScreenHeader({
  title = '',
  subtitle,
  variant = 'pushed',
  trailing,
}: ScreenHeaderProps) {
  const isLargeText = useIsLargeText();
  const isPushed = variant === 'pushed';
  const isTitleStacked =
    isLargeText && isPushed && Boolean(trailing) && title.length > MAX_INLINE_TITLE_LENGTH;

  const titleText = title ? (
    <Text role="heading" variant={isPushed ? 'title' : 'largeTitle'}>
      {title}
    </Text>
  ) : null;
  const subtitleText = subtitle ? <Text variant="caption">{subtitle}</Text> : null;

  return (
    <View style={styles.header}>
      <View style={[styles.row, isLargeText && styles.wrappingRow]}>
        {isPushed && <BackButton />}
        <View style={isLargeText ? styles.wrappingHeading : styles.heading}>
          {!isTitleStacked && titleText}
          {!isLargeText && subtitleText}
        </View>
        {trailing}
      </View>
      {isTitleStacked && titleText}
      {isLargeText && subtitleText}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  wrappingHeading: { flexGrow: 1, flexShrink: 1 },
});
