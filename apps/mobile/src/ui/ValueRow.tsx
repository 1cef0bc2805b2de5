import { View } from 'react-native';

import { createThemedStyles, spacing, type ColorName } from '../theme';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
  color?: ColorName;
  accessibilityLabel?: string;
}

export function ValueRow({
  label,
  value,
  isEmphasized = false,
  color,
  accessibilityLabel = `${label}, ${value}`,
}: ValueRowProps) {
  const styles = useStyles();

  return (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant={isEmphasized ? 'figure' : 'bodyStrong'} color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  row: isLargeText ? {} : { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: isLargeText ? {} : { flex: 1, textAlign: 'right' },
}));
