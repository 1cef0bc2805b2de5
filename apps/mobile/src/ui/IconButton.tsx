import type { Ref } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, radius, shadows } from '../theme';
import { Icon, type IconColor, type IconName } from './Icon';
import { Pressable } from './Pressable';

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  accessibilityHint?: string;
  onPress: () => void;
  variant?: 'filled' | 'floating' | 'plain';
  color?: IconColor;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function IconButton({
  icon,
  onPress,
  variant = 'filled',
  isSelected,
  isDisabled,
  color = isSelected ? 'primary' : 'textPrimary',
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Pressable
      {...pressableProps}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} color={isDisabled ? 'outlineStrong' : color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  filled: { backgroundColor: colors.surfaceVariant },
  floating: { backgroundColor: colors.surface, ...shadows.floating },
}));
