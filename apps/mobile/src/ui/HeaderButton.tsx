import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button, type Action } from './Button';

/** A text button whose label ends at the page margin, however short it is. */
export function HeaderButton(
  buttonProps: Action & { accessibilityLabel?: string; accessibilityHint?: string },
) {
  return <Button variant="text" style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-end', marginVertical: -spacing.sm },
});
