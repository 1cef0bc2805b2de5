import type { ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { MIN_CONTROL_HEIGHT, spacing, useIsLargeText } from '../theme';
import { Icon, type IconColor, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: IconColor;
  leading?: ReactNode;
  /** Moves below the text at large text sizes. */
  trailing?: ReactNode;
  /** A control that screen readers focus separately from the row. */
  action?: ReactNode;
  /** Rendered below `subtitle`. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  role?: Role;
  isChecked?: boolean;
  /** Defaults to `title` and `subtitle`. Required when `trailing` or `children` carry meaning. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  action,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isDestructive = false,
  isChecked,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  ...viewProps
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const titleColor = isDestructive ? 'error' : 'textPrimary';

  const content = (
    <>
      {leading}
      {icon && !isLargeText && <Icon name={icon} color={iconColor ?? titleColor} />}
      <View style={styles.text}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children ? <View style={styles.children}>{children}</View> : null}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing}
      {hasChevron && <Icon name="chevron-right" size={18} color="textSecondary" />}
    </>
  );
  const contentProps = {
    ...viewProps,
    accessibilityLabel,
    'aria-checked': isChecked,
    style: [styles.content, Boolean(action) && styles.contentBeforeAction],
  };

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable {...contentProps} feedback="highlight" onPress={() => onPress()}>
          {content}
        </Pressable>
      ) : (
        <View {...contentProps} accessible>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  contentBeforeAction: { paddingRight: 0 },
  text: { flex: 1 },
  children: { marginTop: spacing.xs, gap: spacing.xs },
  stackedTrailing: { marginTop: spacing.sm, alignItems: 'flex-start' },
  action: { paddingRight: spacing.xs },
});
