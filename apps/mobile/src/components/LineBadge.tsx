import { formatLineName, getLineInfo } from '@alight/core';
import { View } from 'react-native';

import {
  createThemedStyles,
  getContrastingTextColor,
  getLineStrokeColor,
  radius,
  spacing,
  useTheme,
} from '../theme';
import { Text } from '../ui';
import { ModeIcon } from './ModeIcon';

export function LineBadge({ lineId }: { lineId: string }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { name, mode, colour } = getLineInfo(lineId);
  const textColor = getContrastingTextColor(colour);
  // Bus routes share one colour, as do National Rail operators.
  const hasModeIcon = mode === 'bus' || mode === 'national-rail';
  const hasLowContrast = getLineStrokeColor(lineId, colour, isDark) !== colour;

  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colour, borderColor: colour },
        hasLowContrast && styles.outlined,
      ]}
    >
      {hasModeIcon && <ModeIcon mode={mode} size={13} color={textColor} />}
      <Text
        variant="badge"
        accessibilityLabel={formatLineName(lineId)}
        style={[styles.name, { color: textColor }]}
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
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
    borderWidth: 1,
  },
  outlined: { borderColor: colors.outlineStrong },
  name: { flexShrink: 1 },
}));
