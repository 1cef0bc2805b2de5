import { View } from 'react-native';

import { createThemedStyles, MIN_CONTROL_HEIGHT, radius, spacing, useIsLargeText } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  accessibilityLabel: string;
}

export function SearchField(inputProps: SearchFieldProps) {
  const styles = useStyles();
  // A placeholder cannot wrap.
  const placeholder = useIsLargeText() ? 'Search' : inputProps.placeholder;

  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        {...inputProps}
        placeholder={placeholder}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          color="textSecondary"
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: MIN_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
