import type { Arrival } from '@alight/core';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { Figure, Text } from '../../ui';
import { getArrivalTimeText } from './arrivalText';

export function ArrivalTime({ arrival }: { arrival: Arrival }) {
  const styles = useStyles();
  const { prefix, value, unit } = getArrivalTimeText(arrival);
  return (
    <View style={unit ? styles.minutes : styles.clockTime}>
      {prefix ? <Text variant="caption">{prefix}</Text> : null}
      <Figure value={value} unit={unit} color={value === 'Due' ? 'success' : undefined} />
    </View>
  );
}

const useStyles = createThemedStyles(({ fontScale, isLargeText }) => ({
  clockTime: { alignItems: isLargeText ? 'flex-start' : 'flex-end' },
  minutes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs * fontScale,
  },
}));
