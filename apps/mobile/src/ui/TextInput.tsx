import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createThemedStyles, spacing, typography, useTheme } from '../theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The themed, borderless input inside `TextField` and `SearchField`. */
export function TextInput({ style, ...inputProps }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // iOS moves a multiline input clear of the keyboard only if the input itself cannot scroll.
      scrollEnabled={!inputProps.multiline}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, fontScale, textScale }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    fontSize: typography.rowTitle.fontSize * textScale,
    color: colors.textPrimary,
    // The enclosing field draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112 * fontScale, textAlignVertical: 'top' },
}));
