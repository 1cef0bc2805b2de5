import { View } from 'react-native';

import { createThemedStyles, radius, spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FigureTileProps {
  label: string;
  value: string;
  /** With an icon, `label` is a caption below `value`; without one, an overline above it. */
  icon?: IconName;
  size?: 'regular' | 'large';
  color?: ColorName;
  accessibilityLabel?: string;
}

export function FigureTile({
  label,
  value,
  icon,
  size = 'regular',
  color,
  accessibilityLabel = icon ? `${value}, ${label}` : `${label}, ${value}`,
}: FigureTileProps) {
  const styles = useStyles();

  return (
    <View
      accessible
      accessibilityLabel={accessibilityLabel}
      style={[styles.tile, size === 'large' && styles.bottomAlignedValue]}
    >
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <Text variant="overline" style={styles.overline}>
          {label}
        </Text>
      )}
      <Text variant={size === 'large' ? 'section' : 'bodyStrong'} color={color}>
        {value}
      </Text>
      {icon && <Text variant="caption">{label}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  bottomAlignedValue: { justifyContent: 'space-between' },
  overline: { letterSpacing: 0.5 },
}));
