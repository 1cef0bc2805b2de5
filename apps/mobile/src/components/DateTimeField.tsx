import { View } from 'react-native';

import type { DateTimeInputProps } from '../services/DateTimePickerService';
import { useServices } from '../services/Services';
import { createThemedStyles, spacing } from '../theme';
import { Text } from '../ui';

/** A labelled date or time input, laid out as a row of a `RowGroup`. */
export function DateTimeField(inputProps: DateTimeInputProps) {
  const { dateTimePicker } = useServices();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="rowTitle">{inputProps.label}</Text>
      <dateTimePicker.Input {...inputProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  row: {
    minHeight: 60,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: isLargeText ? spacing.md : spacing.sm,
  },
}));
