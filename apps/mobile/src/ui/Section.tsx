import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

export function Section({
  children,
  style,
  ...headingProps
}: SectionHeadingProps & { children: ReactNode }) {
  return (
    <View style={[styles.section, style]}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
