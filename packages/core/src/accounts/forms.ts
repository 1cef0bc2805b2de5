// Form schemas carry the messages that users read. Request schemas apply the same rules with
// technical messages.
import { z } from 'zod';

import {
  CARD_NUMBER_LENGTH,
  CARD_NUMBER_PATTERN,
  MAX_CARD_LABEL_LENGTH,
  MAX_LAST_JOURNEY_START_LENGTH,
  normalizeCardNumber,
} from './cardRules';

export const MIN_PASSWORD_LENGTH = 8;
/** firestore.rules applies the same limit. */
export const MAX_NAME_LENGTH = 100;

function createTextField(maxLength: number) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address, like name@example.com.'));
const currentPasswordField = z.string().min(1, 'Enter your password.');
const newPasswordField = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);
const cardLabelField = createTextField(MAX_CARD_LABEL_LENGTH);

export const signInFormSchema = z.object({ email: emailField, password: currentPasswordField });

export const createAccountFormSchema = z.object({
  name: createTextField(MAX_NAME_LENGTH).min(1, 'Enter your name.'),
  email: emailField,
  password: newPasswordField,
});

export const resetPasswordFormSchema = z.object({ email: emailField });

export const changePasswordFormSchema = z.object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
});

export const deleteAccountFormSchema = z.object({ password: currentPasswordField });

export const addCardFormSchema = z.object({
  cardNumber: z
    .string()
    .overwrite(normalizeCardNumber)
    .regex(CARD_NUMBER_PATTERN, `Enter the ${CARD_NUMBER_LENGTH} digits on your card.`),
  label: cardLabelField,
  lastJourneyStart: createTextField(MAX_LAST_JOURNEY_START_LENGTH),
});

export const linkCardFormSchema = z.object({ label: cardLabelField });

export const renameCardFormSchema = z.object({
  label: cardLabelField.min(1, 'Enter a name for this card.'),
});
