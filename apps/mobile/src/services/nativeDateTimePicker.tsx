import { formatLondonTime, getLondonDate } from '@alight/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { useTheme } from '../theme';
import { DateTimeChip } from './DateTimeChip';
import type { DateTimeInputProps, DateTimePickerService } from './DateTimePickerService';

/** Any date on which London time equals UTC and the clocks do not change. */
const TIME_REFERENCE_DATE = '2000-01-01';

/** Noon UTC is on the same calendar date in London, with or without summer time. */
function getNoon(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

function getPickerProps({ mode, value, minimumDate, maximumDate, onChange }: DateTimeInputProps) {
  const isDate = mode === 'date';
  return {
    mode,
    timeZoneName: 'Europe/London',
    value: isDate ? getNoon(value) : new Date(`${TIME_REFERENCE_DATE}T${value}:00Z`),
    minimumDate: minimumDate ? getNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? getNoon(maximumDate) : undefined,
    onValueChange: (_event: unknown, instant: Date) =>
      onChange(isDate ? getLondonDate(instant) : formatLondonTime(instant)),
  };
}

function IosDateTimeInput(props: DateTimeInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      accessibilityLabel={props.label}
      display="compact"
      locale="en-GB"
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

function AndroidDateTimeInput(props: DateTimeInputProps) {
  return (
    <DateTimeChip
      {...props}
      onPress={() => DateTimePickerAndroid.open({ ...getPickerProps(props), is24Hour: true })}
    />
  );
}

export const nativeDateTimePicker: DateTimePickerService = {
  Input: Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput,
};
