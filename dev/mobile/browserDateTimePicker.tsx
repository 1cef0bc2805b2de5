import type {
  DateTimeInputProps,
  DateTimePickerService,
} from '@alight/mobile/src/services/DateTimePickerService';
import { MIN_TOUCH_TARGET, radius, spacing, typography, useTheme } from '@alight/mobile/src/theme';
import { useState, type ChangeEvent } from 'react';

function BrowserDateTimeInput({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps) {
  const { colors, isDark, fontScale } = useTheme();
  // The input passes through invalid values while a segment is being typed.
  const [invalidValue, setInvalidValue] = useState<string>();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    setInvalidValue(target.validity.valid ? undefined : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={invalidValue ?? value}
      min={minimumDate}
      max={maximumDate}
      onChange={handleChange}
      onBlur={() => setInvalidValue(undefined)}
      style={{
        minHeight: MIN_TOUCH_TARGET,
        maxWidth: '100%',
        boxSizing: 'border-box',
        padding: `0 ${spacing.lg}px`,
        border: 'none',
        borderRadius: radius.full,
        background: colors.surfaceVariant,
        color: colors.textPrimary,
        colorScheme: isDark ? 'dark' : 'light',
        font: `600 ${typography.label.fontSize * fontScale}px system-ui`,
      }}
    />
  );
}

/** The native picker has no web implementation. */
export const browserDateTimePicker: DateTimePickerService = { Input: BrowserDateTimeInput };
