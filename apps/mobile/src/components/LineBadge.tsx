import { formatLineName, getLineInfo } from '@alight/core';
import { View } from 'react-native';

import { createThemedStyles, getLineBadgeColors, radius, spacing, useTheme } from '../theme';
import { Text } from '../ui';
import { ModeIcon } from './ModeIcon';

export function LineBadge({ lineId }: { lineId: string }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { name, mode } = getLineInfo(lineId);
  const { background, foreground, isOutlinedInDark } = getLineBadgeColors(lineId);
  // Bus routes share one colour, as do National Rail operators.
  const hasModeIcon = mode === 'bus' || mode === 'national-rail';

  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: background, borderColor: background },
        isDark && isOutlinedInDark && styles.outlined,
      ]}
    >
      {hasModeIcon && <ModeIcon mode={mode} size={13} color={foreground} />}
      <Text
        variant="badge"
        accessibilityLabel={formatLineName(lineId)}
        style={[styles.name, { color: foreground }]}
      >
        {name}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
    borderWidth: 1,
  },
  outlined: { borderColor: colors.outlineStrong },
  name: { flexShrink: 1 },
}));
