import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing } from '../../theme';
import { Icon, Text } from '../../ui';

/** The colours of the disc on top of a stop's sign, which are the same in both themes. */
const DISC_COLOR = '#DC241F';
const LETTER_COLOR = '#FFFFFF';

export function StopLetter({
  letter,
  size = MIN_TOUCH_TARGET,
}: {
  letter: string | null;
  size?: number;
}) {
  return (
    <View style={[styles.disc, { minWidth: size, minHeight: size }]}>
      {letter ? (
        <Text variant="rowTitle" accessibilityLabel={`Stop ${letter}`} style={styles.letter}>
          {letter}
        </Text>
      ) : (
        <Icon name="bus" size={18} color={LETTER_COLOR} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: DISC_COLOR,
  },
  letter: { color: LETTER_COLOR, fontWeight: '800' },
});
