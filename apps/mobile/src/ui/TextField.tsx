import { useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MIN_CONTROL_HEIGHT, radius, spacing } from '../theme';
import { useAnnouncement } from './announcements';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Draws the error border when the message is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  isInvalid = false,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = isInvalid || Boolean(error);
  const description = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          hasError && styles.invalidBox,
          isFocused && (hasError ? styles.focusedInvalidBox : styles.focusedBox),
        ]}
      >
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={description}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={isRevealed ? 'eye-off' : 'eye'}
            accessibilityLabel={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {description ? (
        <Text variant="caption" color={error ? 'error' : 'textSecondary'}>
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6, paddingTop: spacing.xs },
  box: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${colors.error}` },
  input: { paddingHorizontal: 14 },
}));
