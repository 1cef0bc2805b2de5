import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { Text } from '../ui';

/** A row's first line: `pill` is at its end, or below `title` at large text sizes. */
export function TitleWithPill({ title, pill }: { title: string; pill: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      {pill}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  container: isLargeText
    ? { gap: spacing.xs }
    : {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
      },
  title: { flexShrink: 1 },
}));
