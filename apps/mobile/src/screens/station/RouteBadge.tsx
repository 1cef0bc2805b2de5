import { getLineInfo } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { getContrastingTextColor, spacing, useTheme } from '../../theme';
import { Text } from '../../ui';

/** A bus route's number, at one width so that a column of destinations aligns. */
export function RouteBadge({ lineId, isRunning = true }: { lineId: string; isRunning?: boolean }) {
  const { colors } = useTheme();
  const { name, colour } = getLineInfo(lineId);
  const backgroundColor = isRunning ? colour : colors.surfaceVariant;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="bodyStrong" style={{ color: getContrastingTextColor(backgroundColor) }}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 48, alignItems: 'center', padding: 6, borderRadius: spacing.sm },
});
