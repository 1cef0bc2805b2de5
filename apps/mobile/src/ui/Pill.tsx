import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'neutral', icon, style }: PillProps) {
  const { foreground, background } = useTheme().tones[tone];

  // The outer row keeps the pill at its content's width when its parent is a column.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <Text variant="badge" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1, fontWeight: '600' },
});
