import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme';
import { Text } from './Text';

interface FigureProps {
  value: string | number;
  unit?: string;
  size?: 'regular' | 'large';
  color?: ColorName;
}

/** A bold value followed by a small unit, such as "24 min". */
export function Figure({ value, unit, size = 'regular', color }: FigureProps) {
  return (
    <Text
      variant={size === 'large' ? 'figure' : 'rowTitle'}
      color={color}
      isTabular
      style={styles.value}
    >
      {value}
      {unit ? (
        <Text variant="caption" color="textSecondary" style={styles.unit}>
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { fontWeight: '800' },
  unit: { letterSpacing: 0 },
});
