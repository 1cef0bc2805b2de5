import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '../theme';

/** A horizontally scrolling row that extends through its parent's page margins. */
export function ChipScroller({ style, ...scrollViewProps }: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
      style={[styles.scroller, style]}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
