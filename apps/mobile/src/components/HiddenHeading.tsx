import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** The heading, for screen readers, of a screen that shows a map in place of a title. */
export function HiddenHeading({ title }: { title: string }) {
  return <View accessible role="heading" accessibilityLabel={title} style={styles.heading} />;
}

const styles = StyleSheet.create({
  // Screen readers skip an element that has no area.
  heading: { position: 'absolute', top: -spacing.xs, width: '100%', height: spacing.xs },
});
