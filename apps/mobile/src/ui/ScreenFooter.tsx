import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';

interface ScreenFooterProps extends ViewProps {
  /** False above the tab bar, which already covers the bottom inset. */
  hasBottomInset?: boolean;
}

export function ScreenFooter({ hasBottomInset = true, style, ...viewProps }: ScreenFooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(spacing.md, hasBottomInset ? insets.bottom + spacing.xs : 0);

  return <View {...viewProps} style={[styles.footer, { paddingBottom }, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
