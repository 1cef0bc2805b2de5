import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface WrapRowProps extends ViewProps {
  gap?: number;
  columnGap?: number;
}

export function WrapRow({ gap = spacing.sm, columnGap = gap, style, ...viewProps }: WrapRowProps) {
  return <View {...viewProps} style={[styles.row, { rowGap: gap, columnGap }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
