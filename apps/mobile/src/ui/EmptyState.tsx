import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const MAX_MESSAGE_WIDTH = 272;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  /** For a sheet, or a section of a screen that has other content. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps) {
  const { fontScale, isLargeText, isNarrow } = useTheme();
  const isSmall = isLargeText || isCompact;
  const fullLayout = isNarrow ? 'narrow' : 'regular';
  const regularIconSize = isNarrow ? 72 : 96;

  return (
    <View style={[styles.container, styles[isCompact ? 'compact' : fullLayout]]}>
      <IconCircle icon={icon} tone={tone} size={isSmall ? 56 : regularIconSize} />
      <View style={styles.text}>
        <Text role="heading" variant={isSmall ? 'rowTitle' : 'title'} align="center">
          {title}
        </Text>
        {message ? (
          <Text
            variant={isSmall ? 'callout' : 'body'}
            color="textSecondary"
            align="center"
            style={[styles.message, { maxWidth: MAX_MESSAGE_WIDTH * fontScale }]}
          >
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View
          style={[
            styles.actions,
            !isCompact && (isSmall ? styles.fullActions : styles.wideActions),
          ]}
        >
          {action && (
            <Button
              {...action}
              variant={isCompact ? 'secondary' : 'primary'}
              style={styles.button}
            />
          )}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  regular: { gap: 20, paddingTop: 64, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
  narrow: { gap: spacing.md, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  compact: { gap: spacing.md, paddingVertical: spacing.lg },
  text: { alignSelf: 'stretch', gap: 6 },
  message: { width: '100%', alignSelf: 'center' },
  actions: { marginTop: spacing.xs, gap: spacing.xs, maxWidth: '100%' },
  wideActions: { width: 264, marginTop: spacing.sm },
  fullActions: { alignSelf: 'stretch', marginTop: spacing.sm },
  button: { paddingHorizontal: spacing.xl },
});
