import type { Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../theme';

interface PressableProps extends Omit<NativePressableProps, 'style'> {
  /** `highlight` tints the background, for rows and cards. `opacity` dims the whole control. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Pressable({
  feedback = 'opacity',
  role = 'button',
  style,
  ...pressableProps
}: PressableProps) {
  const styles = useStyles();

  return (
    <NativePressable
      role={role}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  opacity: { opacity: 0.65 },
  highlight: { backgroundColor: colors.outline },
}));
