import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../../theme';
import { Icon, Pressable, Text } from '../../../ui';

interface TimelineLinkProps {
  label: string;
  accessibilityLabel?: string;
  /** Defined when the link shows or hides content, and not when it opens a screen. */
  isExpanded?: boolean;
  onPress: () => void;
}

export function TimelineLink({
  label,
  accessibilityLabel = label,
  isExpanded,
  onPress,
}: TimelineLinkProps) {
  const expansionIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.link}
    >
      <Text variant="captionStrong" color="primary" style={styles.label}>
        {label}
      </Text>
      <Icon
        name={isExpanded === undefined ? 'chevron-right' : expansionIcon}
        size={15}
        color="primary"
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the touch target extend over the gaps around the text.
  link: {
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
