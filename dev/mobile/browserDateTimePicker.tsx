import { DateTimeChip } from '@alight/mobile/src/services/DateTimeChip';
import type {
  DateTimeInputProps,
  DateTimePickerService,
} from '@alight/mobile/src/services/DateTimePickerService';
import { useRef } from 'react';
import { View } from 'react-native';

/** The input only opens the picker: it would show its value in the format of the browser's locale. */
function BrowserDateTimeInput({
  minimumDate,
  maximumDate,
  onChange,
  ...chipProps
}: DateTimeInputProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <View>
      <DateTimeChip {...chipProps} onPress={() => inputRef.current?.showPicker()} />
      <input
        ref={inputRef}
        aria-hidden
        required
        tabIndex={-1}
        type={chipProps.mode}
        value={chipProps.value}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        style={{
          position: 'absolute',
          bottom: 0,
          width: '100%',
          opacity: 0,
          pointerEvents: 'none',
        }}
      />
    </View>
  );
}

/** The native picker has no web implementation. */
export const browserDateTimePicker: DateTimePickerService = { Input: BrowserDateTimeInput };
