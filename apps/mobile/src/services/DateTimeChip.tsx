import { formatDay } from '@alight/core';

import { Chip } from '../ui';
import type { DateTimeInputProps } from './DateTimePickerService';

interface DateTimeChipProps extends Pick<DateTimeInputProps, 'label' | 'mode' | 'value'> {
  onPress: () => void;
}

/** Shows the value of a picker that opens as a dialog. */
export function DateTimeChip({ label, mode, value, onPress }: DateTimeChipProps) {
  const isDate = mode === 'date';
  const valueText = isDate ? formatDay(value) : value;
  return (
    <Chip
      icon={isDate ? 'calendar' : 'clock'}
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      onPress={onPress}
    />
  );
}
