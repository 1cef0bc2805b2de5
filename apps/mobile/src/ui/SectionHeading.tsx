import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';
import { WrapRow } from './WrapRow';

export interface SectionHeadingProps {
  title: string;
  variant?: 'overline' | 'rowTitle' | 'section';
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({
  title,
  variant = 'overline',
  trailing,
  style,
}: SectionHeadingProps) {
  return (
    <WrapRow gap={spacing.xs} style={[styles.heading, style]}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingTop: spacing.sm },
  title: { flexShrink: 1 },
});
