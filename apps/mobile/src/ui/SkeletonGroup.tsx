import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { spacing, useReduceMotion } from '../theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.55;
const INFINITE_REPEAT_COUNT = -1;

interface SkeletonGroupProps {
  children: ReactNode;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonGroup({
  children,
  accessibilityLabel = 'Loading',
  style,
}: SkeletonGroupProps) {
  const isMotionReduced = useReduceMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(isMotionReduced ? 1 : withRepeat(fade, INFINITE_REPEAT_COUNT, true));
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      aria-busy
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
