import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '../../../components/AppMark';
import { spacing, useTheme } from '../../../theme';
import { Button, Screen, Text, WrapRow, type Action } from '../../../ui';

interface AuthFormLayoutProps {
  title: string;
  description: string;
  links?: Action[];
  children: ReactNode;
}

export function AuthFormLayout({ title, description, links = [], children }: AuthFormLayoutProps) {
  const { isNarrow } = useTheme();
  return (
    <Screen>
      <View style={styles.form}>
        {!isNarrow && <AppMark />}
        <View>
          <Text role="heading" variant="largeTitle">
            {title}
          </Text>
          <Text color="textSecondary">{description}</Text>
        </View>
        {children}
        <WrapRow style={styles.links}>
          {links.map((link) => (
            <Button key={link.label} variant="text" {...link} />
          ))}
        </WrapRow>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingTop: spacing.sm },
  links: { justifyContent: 'space-between', marginTop: -spacing.sm },
});
