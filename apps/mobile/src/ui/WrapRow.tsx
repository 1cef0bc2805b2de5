import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

export function WrapRow({ gap = spacing.sm, style, ...viewProps }: ViewProps & { gap?: number }) {
  return <View {...viewProps} style={[styles.row, { gap }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
