import { MIN_PASSWORD_LENGTH } from '@alight/core';

import type { TextFieldProps } from '../../../ui';

type InputProps = Partial<TextFieldProps>;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  // iOS pairs a saved password with the field marked as the username.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
} satisfies InputProps;

/** Keeps the keyboard open while `onSubmitEditing` focuses the next field. */
export const NEXT_FIELD_INPUT_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies InputProps;
