import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { Pressable } from './Pressable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Makes the card one element for screen readers. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();

  return onPress ? (
    <Pressable
      {...viewProps}
      feedback="highlight"
      onPress={() => onPress()}
      style={[styles.card, style]}
    />
  ) : (
    <View
      {...viewProps}
      accessible={Boolean(viewProps.accessibilityLabel)}
      style={[styles.card, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
