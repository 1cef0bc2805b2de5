import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';

/** Gives its children equal widths, and stacks them at large text sizes. */
export function EqualWidthRow({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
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
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm },
  cell: isLargeText ? {} : { flex: 1 },
}));
