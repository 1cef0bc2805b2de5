import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, typography, useTheme, type Tone } from '../theme';
import { useAnnouncement } from './announcements';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
};

export interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** The whole banner becomes the action's touch target. */
  action?: Action;
  /** Speaks the text when it appears or changes. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  isAnnounced = false,
  style,
}: BannerProps) {
  const { tones, fontScale } = useTheme();
  const { foreground, background } = tones[tone];
  const accessibilityLabel = [title, message, action?.label].filter(Boolean).join(' ');
  useAnnouncement(isAnnounced ? accessibilityLabel : undefined);

  const bannerStyle = [styles.banner, { backgroundColor: background }, style];
  const content = (
    <>
      <View style={[styles.icon, { height: typography.callout.lineHeight * fontScale }]}>
        <Icon name={icon} size={18} color={foreground} />
      </View>
      <Text variant="callout" style={[styles.text, { color: foreground }]}>
        {title ? <Text variant="label">{title}</Text> : null}
        {title && message ? ' ' : null}
        {message ? <Text>{message}</Text> : null}
        {action && ' '}
        {action && (
          <Text variant="label" style={styles.actionLabel}>
            {action.label}
          </Text>
        )}
      </Text>
    </>
  );

  return action ? (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      onPress={() => action.onPress()}
      style={[bannerStyle, styles.pressable]}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible accessibilityLabel={accessibilityLabel} style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  pressable: { minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.md },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
