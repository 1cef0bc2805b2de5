import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing, useIsLargeText } from '../theme';
import { BackButton } from './BackButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** Omitted only by a screen that renders its own heading. */
  title?: string;
  subtitle?: string;
  variant?: 'pushed' | 'tab';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, variant = 'pushed', trailing }: ScreenHeaderProps) {
  const isPushed = variant === 'pushed';
  const isStacked = useIsLargeText() && isPushed;

  const heading = title ? (
    <View>
      <Text role="heading" variant={isPushed ? 'title' : 'largeTitle'}>
        {title}
      </Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </View>
  ) : null;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {isPushed && <BackButton />}
        <View style={styles.heading}>{!isStacked && heading}</View>
        {trailing}
      </View>
      {isStacked && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
});
