import { StyleSheet } from 'react-native';

import type { DateTimeInputProps } from '../services/DateTimePickerService';
import { useServices } from '../services/Services';
import { spacing } from '../theme';
import { Text, WrapRow } from '../ui';

/** A labelled date or time input, laid out as a row of a `RowGroup`. */
export function DateTimeField(inputProps: DateTimeInputProps) {
  const { dateTimePicker } = useServices();
  return (
    <WrapRow style={styles.row}>
      <Text variant="rowTitle">{inputProps.label}</Text>
      <dateTimePicker.Input {...inputProps} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    justifyContent: 'space-between',
    alignContent: 'center',
    paddingLeft: spacing.lg,
    padding: spacing.sm,
  },
});
