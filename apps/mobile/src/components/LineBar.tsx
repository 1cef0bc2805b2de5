import { StyleSheet, View } from 'react-native';

import { getLineStrokeColor, radius, useTheme } from '../theme';

/** A row's leading stroke in its line's colour. */
export function LineBar({ lineId }: { lineId: string }) {
  const backgroundColor = getLineStrokeColor(lineId, useTheme().isDark);
  return <View style={[styles.bar, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  bar: { width: 5, alignSelf: 'stretch', borderRadius: radius.full },
});
