import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  MIN_CONTROL_HEIGHT,
  MIN_TOUCH_TARGET,
  motion,
  radius,
  spacing,
  useIsLargeText,
} from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ToastContent {
  message: string;
  icon?: IconName;
  action?: Action;
}

export function Toast({
  message,
  icon,
  action,
  barHeight,
  onDismiss,
}: ToastContent & { barHeight: number; onDismiss: () => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(barHeight, insets.bottom) + spacing.md;

  return (
    <View
      testID="toast"
      style={[styles.container, { bottom, pointerEvents: action ? 'box-none' : 'none' }]}
    >
      <Animated.View entering={FadeIn.duration(motion.shortMs)} style={styles.toast}>
        {icon && !isLargeText && <Icon name={icon} size={18} color="onInverseSurface" />}
        <Text variant="callout" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            accessibilityLabel={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" color="onInverseSurface" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
  },
  toast: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? '100%' : 0,
    paddingVertical: spacing.md,
  },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    marginBottom: isLargeText ? spacing.sm : 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
