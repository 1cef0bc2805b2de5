import { View } from 'react-native';

import { createThemedStyles, radius, useTheme, type Tone } from '../theme';

/** Decorative: the adjacent text states the value. `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ fraction, tone = 'primary' }: { fraction: number; tone?: Tone }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;

  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${percentage}%`, backgroundColor: tones[tone].foreground }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radius.full, backgroundColor: colors.outline },
  fill: { height: 6, borderRadius: radius.full },
}));
