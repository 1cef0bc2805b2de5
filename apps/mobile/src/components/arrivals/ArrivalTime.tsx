import type { Arrival } from '@alight/core';
import { View } from 'react-native';

import { createThemedStyles, spacing, useIsLargeText } from '../../theme';
import { Figure, Text } from '../../ui';
import { getArrivalTimeText } from './arrivalText';

export function ArrivalTime({ arrival }: { arrival: Arrival }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { prefix, value, unit } = getArrivalTimeText(arrival);
  return (
    <View style={unit || isLargeText ? styles.inline : styles.stacked}>
      {prefix ? <Text variant="caption">{prefix}</Text> : null}
      <Figure value={value} unit={unit} color={value === 'Due' ? 'success' : undefined} />
    </View>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  stacked: { alignItems: 'flex-end' },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs * fontScale,
  },
}));
