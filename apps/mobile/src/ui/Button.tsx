import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  MIN_CONTROL_HEIGHT,
  MIN_TOUCH_TARGET,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  destructive: 'onPrimary',
  text: 'primary',
} as const satisfies Record<string, ColorName>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={17} color={labelColor} />}
      <Text
        variant={variant === 'text' ? 'bodyStrong' : 'rowTitle'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  button: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // A full radius would cut into a label that wraps.
    borderRadius: MIN_CONTROL_HEIGHT / 2 + spacing.xs * fontScale,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderColor: colors.textPrimary, backgroundColor: colors.surface },
  destructive: { backgroundColor: colors.error },
  text: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: 0,
    borderWidth: 0,
  },
  disabled: { backgroundColor: colors.surfaceVariant, borderColor: 'transparent' },
  label: { flexShrink: 1 },
}));
