import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';

/** Gives its children equal widths, and stacks them at large text sizes. */
export function EqualWidthRow({
  children,
  gap = spacing.sm,
}: {
  children: ReactNode;
  gap?: number;
}) {
  const styles = useStyles();

  return (
    <View style={[styles.row, { gap }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row' },
  cell: isLargeText ? {} : { flex: 1 },
}));
