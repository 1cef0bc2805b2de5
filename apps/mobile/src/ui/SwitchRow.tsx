import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet, View } from 'react-native';

import { brandColors, motion, radius, spacing, useTheme } from '../theme';
import { playHaptic } from './haptics';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: motion.shortMs };

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch: one touch target and one screen-reader element. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  function toggleValue() {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={toggleValue}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outlineStrong }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : brandColors.foreground },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full },
});
