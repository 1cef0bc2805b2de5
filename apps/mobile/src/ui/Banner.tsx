import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, typography, useTheme, type Tone } from '../theme';
import { useAnnouncement } from './announcements';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { WrapRow } from './WrapRow';

/** The characters that fit on one line. In longer text, a title that is a sentence has its own line. */
const MAX_LINE_LENGTH = 48;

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
  const { tones, fontScale, isLargeText } = useTheme();
  const { foreground, background } = tones[tone];
  const accessibilityLabel = [title, message, action?.label].filter(Boolean).join(' ');
  useAnnouncement(isAnnounced ? accessibilityLabel : undefined);

  const isMultiline = isLargeText || `${title} ${message}`.length > MAX_LINE_LENGTH;
  const titleSeparator = isMultiline && title?.endsWith('.') ? '\n' : ' ';
  const bannerStyle = [
    styles.banner,
    isLargeText && styles.largeBanner,
    { backgroundColor: background },
    style,
  ];
  const content = (
    <>
      {!isLargeText && (
        <View style={[styles.icon, { height: typography.callout.lineHeight * fontScale }]}>
          <Icon name={icon} size={18} color={foreground} />
        </View>
      )}
      <WrapRow gap={spacing.xs} columnGap={spacing.md} style={styles.content}>
        <Text variant="callout" style={[styles.text, { color: foreground }]}>
          {title ? <Text variant="label">{title}</Text> : null}
          {title && message ? titleSeparator : null}
          {message ? <Text>{message}</Text> : null}
        </Text>
        {action && (
          <Text variant="label" style={[styles.actionLabel, { color: foreground }]}>
            {action.label}
          </Text>
        )}
      </WrapRow>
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
  largeBanner: { paddingHorizontal: spacing.lg },
  pressable: { minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.md },
  icon: { justifyContent: 'center' },
  content: { flex: 1, justifyContent: 'space-between' },
  text: { flexShrink: 1 },
  actionLabel: { flexShrink: 1, textDecorationLine: 'underline' },
});
