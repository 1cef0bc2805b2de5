import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../../../theme';
import { Button, IconButton, type Action, type IconName } from '../../../ui';

export interface SecondaryAction extends Action {
  icon: IconName;
  accessibilityHint?: string;
  isDisabled?: boolean;
}

interface FooterActionsProps {
  primary: Action & { icon?: IconName };
  secondary: SecondaryAction;
}

/** At large text sizes `secondary` shrinks to its icon: stacked buttons would hide the steps. */
export function FooterActions({
  primary,
  secondary: { label, ...secondaryProps },
}: FooterActionsProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {isLargeText ? (
        <IconButton {...secondaryProps} accessibilityLabel={label} />
      ) : (
        <Button {...secondaryProps} variant="secondary" label={label} style={styles.button} />
      )}
      <Button {...primary} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
