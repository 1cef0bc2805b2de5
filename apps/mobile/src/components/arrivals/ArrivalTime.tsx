import type { Arrival } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import { Figure, Text } from '../../ui';
import { getArrivalTimeText } from './arrivalText';

export function ArrivalTime({ arrival }: { arrival: Arrival }) {
  const { prefix, value, unit } = getArrivalTimeText(arrival);
  const isLargeText = useIsLargeText();
  return (
    <View style={unit ? styles.inline : !isLargeText && styles.stacked}>
      {prefix ? <Text variant="caption">{prefix}</Text> : null}
      <Figure value={value} unit={unit} color={value === 'Due' ? 'success' : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-end' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
