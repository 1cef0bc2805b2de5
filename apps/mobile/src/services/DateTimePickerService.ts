import type { ComponentType } from 'react';

/** Values are London's calendar date and wall-clock time, whatever the phone's time zone. */
export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for `date`, `HH:mm` for `time`. */
  value: string;
  /** Inclusive `YYYY-MM-DD` bounds, for `date` only. */
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
}

export interface DateTimePickerService {
  /** Shows `value`, and opens the platform's picker when pressed. */
  Input: ComponentType<DateTimeInputProps>;
}
