import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, shadows, spacing, useTheme, type ColorName } from '../theme';
import { playHaptic } from './haptics';
import { Icon, type IconColor, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

type ChipVariant = 'filled' | 'tinted' | 'floating';
type ChipColors = Record<ChipVariant, { background: ColorName; foreground: ColorName }>;

const UNSELECTED_COLORS: ChipColors = {
  filled: { background: 'surfaceVariant', foreground: 'textPrimary' },
  tinted: { background: 'primaryContainer', foreground: 'primary' },
  floating: { background: 'surface', foreground: 'textPrimary' },
};

const SELECTED_COLORS: ChipColors = {
  filled: { background: 'inverseSurface', foreground: 'onInverseSurface' },
  tinted: UNSELECTED_COLORS.tinted,
  floating: { background: 'primary', foreground: 'onPrimary' },
};

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: IconColor;
  isSelected?: boolean;
  variant?: ChipVariant;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor,
  isSelected = false,
  variant = 'filled',
  role = 'button',
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const { background, foreground } = (isSelected ? SELECTED_COLORS : UNSELECTED_COLORS)[variant];
  const isCheckable = role !== 'button';

  function handlePress() {
    if (isCheckable) {
      playHaptic('selection');
    }
    onPress();
  }

  return (
    <Pressable
      role={role}
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      {...(isCheckable ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected })}
      onPress={handlePress}
      style={[
        styles.chip,
        variant === 'floating' && shadows.floating,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={17} color={iconColor ?? foreground} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    // A full radius would cut into a label that wraps.
    borderRadius: 28,
  },
  label: { flexShrink: 1 },
});
