import type {
  DateTimeInputProps,
  DateTimePickerService,
} from '@alight/mobile/src/services/DateTimePickerService';
import { MIN_TOUCH_TARGET, radius, spacing, typography, useTheme } from '@alight/mobile/src/theme';

function BrowserDateTimeInput({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps) {
  const { colors, isDark, fontScale } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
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
