import {
  formatPounds,
  HttpError,
  MAX_BALANCE_PENCE,
  MAX_CARD_COUNT,
  type AccountErrorCode,
} from '@alight/core';

import { describeError } from '../../components/describeError';
import { AuthError, type AuthErrorReason } from '../../services/AuthService';

const SESSION_EXPIRED_MESSAGE = 'Your session has ended. Sign out, then sign in again.';

export const BALANCE_LIMIT_MESSAGE = `Your balance can't go over ${formatPounds(MAX_BALANCE_PENCE)}.`;

const MESSAGES_BY_CODE: Record<string, string> = {
  invalidCredentials: "That e-mail and password don't match.",
  wrongPassword: "That isn't your current password.",
  emailInUse: 'There is already an account with that e-mail. Try signing in.',
  weakPassword: 'Choose a stronger password, with letters, numbers and symbols.',
  accountDisabled: 'This account has been suspended.',
  rateLimited: 'Too many attempts. Wait a few minutes, or reset your password.',
  sessionExpired: SESSION_EXPIRED_MESSAGE,
  unauthenticated: SESSION_EXPIRED_MESSAGE,
  notFound: 'That card is no longer on your account.',
  paymentsUnavailable: "Payments are unavailable at the moment. You haven't been charged.",
  cardAlreadyAdded: 'That card is already on your account.',
  cardInUse: 'That card belongs to another account.',
  cardLimitReached: `You can have up to ${MAX_CARD_COUNT} cards. Remove one to add another.`,
  cardBlocked: 'That card is blocked.',
  cardListChanged: 'Your cards have changed on another device. Please try again.',
  verificationFailed: "That doesn't match the card's last journey. You have only a few attempts.",
  verificationLocked: 'Too many wrong answers for this card. Try again in 24 hours.',
  balanceLimitExceeded: BALANCE_LIMIT_MESSAGE,
  invalidStartDate: 'That start date is no longer available. Choose another.',
  travelcardOverlap: 'This card already has a Travelcard for some of those dates.',
  paymentPending: 'A payment is still in progress. Try again when it has finished.',
} satisfies Record<AuthErrorReason, string> & Partial<Record<AccountErrorCode, string>>;

export function findErrorCodeMessage(errorCode: string | null | undefined): string | undefined {
  return errorCode ? MESSAGES_BY_CODE[errorCode] : undefined;
}

export function describeAccountError(error: unknown): string {
  return findErrorCodeMessage(findErrorCode(error)) ?? describeError(error);
}

export function findErrorCode(error: unknown): string | undefined {
  if (error instanceof AuthError) {
    return error.reason;
  }
  return error instanceof HttpError ? error.code : undefined;
}

export function hasErrorCode(
  error: unknown,
  errorCode: AccountErrorCode | AuthErrorReason,
): boolean {
  return findErrorCode(error) === errorCode;
}
