import { z } from 'zod';

import { travelcardDurationSchema, travelcardZonesSchema } from '../fares';
import { countDaysBetween, dateSchema } from '../time';
import {
  CARD_NUMBER_LENGTH,
  CARD_NUMBER_PATTERN,
  MAX_CARD_COUNT,
  MAX_CARD_LABEL_LENGTH,
  MAX_HISTORY_DAYS,
  MAX_LAST_JOURNEY_START_LENGTH,
  normalizeCardNumber,
} from './cardRules';
import { MAX_NAME_LENGTH } from './forms';
import { findTopUpViolation, MAX_TOP_UP_PENCE, MIN_TOP_UP_PENCE } from './topUpRules';

export const DEFAULT_CHECKOUT_RETURN_URL = 'alight://checkout-return';

/** Ids become Firestore document ids, which reserve slashes and leading underscores. */
export const resourceIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'must be 1 to 128 letters, digits, hyphens or underscores');

export const cardNumberSchema = z
  .string()
  .overwrite(normalizeCardNumber)
  .regex(CARD_NUMBER_PATTERN, `must have ${CARD_NUMBER_LENGTH} digits`);

const labelSchema = z.string().trim().max(MAX_CARD_LABEL_LENGTH);
const returnUrlSchema = z.url().max(500).optional();

export const getAccountRequestSchema = z.object({
  /** Stored only while the profile has no name. */
  name: z.string().trim().max(MAX_NAME_LENGTH).optional(),
});
export type GetAccountRequest = z.infer<typeof getAccountRequestSchema>;

const addStoredValueCardRequestSchema = z.object({
  type: z.literal('storedValue'),
  cardNumber: cardNumberSchema,
  label: labelSchema.optional(),
  /** The station or bus route of the last journey. Required if the card has been used. */
  lastJourneyStart: z.string().trim().max(MAX_LAST_JOURNEY_START_LENGTH).optional(),
});
export type AddStoredValueCardRequest = Omit<
  z.infer<typeof addStoredValueCardRequestSchema>,
  'type'
>;

const linkContactlessCardRequestSchema = z.object({
  type: z.literal('contactless'),
  label: labelSchema.optional(),
  returnUrl: returnUrlSchema,
});
export type LinkContactlessCardRequest = Omit<
  z.infer<typeof linkContactlessCardRequestSchema>,
  'type'
>;

export const addCardRequestSchema = z.discriminatedUnion('type', [
  addStoredValueCardRequestSchema,
  linkContactlessCardRequestSchema,
]);

export const getCardLinkRequestSchema = z.object({ cardLinkId: resourceIdSchema });

export const reorderCardsRequestSchema = z.object({
  cardIds: z.array(resourceIdSchema).max(MAX_CARD_COUNT),
});

export const removeCardRequestSchema = z.object({ cardId: resourceIdSchema });

export const renameCardRequestSchema = z.object({
  cardId: resourceIdSchema,
  label: labelSchema.min(1),
});
export type RenameCardRequest = z.infer<typeof renameCardRequestSchema>;

const paymentRequestSchema = z.object({
  cardId: resourceIdSchema,
  idempotencyKey: z.string().min(1).max(128),
  returnUrl: returnUrlSchema,
});

export const topUpRequestSchema = paymentRequestSchema.extend({
  amountPence: z.int().refine((amountPence) => findTopUpViolation(amountPence) === undefined, {
    error: ({ input }) =>
      `must be a multiple of 100 from ${MIN_TOP_UP_PENCE} to ${MAX_TOP_UP_PENCE}, received ${String(input)}`,
  }),
});
export type TopUpRequest = z.infer<typeof topUpRequestSchema>;

export const travelcardRequestSchema = paymentRequestSchema.extend({
  zones: travelcardZonesSchema,
  duration: travelcardDurationSchema,
  startDate: dateSchema,
});
export type TravelcardRequest = z.infer<typeof travelcardRequestSchema>;

export const getPaymentRequestSchema = z.object({ paymentId: resourceIdSchema });

/** fromDate and toDate are inclusive, and at most MAX_HISTORY_DAYS apart. */
export function isValidHistoryRange(fromDate: string, toDate: string): boolean {
  return fromDate <= toDate && countDaysBetween(fromDate, toDate) <= MAX_HISTORY_DAYS;
}

export const historyRequestSchema = z
  .object({ cardId: resourceIdSchema, fromDate: dateSchema, toDate: dateSchema })
  .refine(({ fromDate, toDate }) => isValidHistoryRange(fromDate, toDate), {
    path: ['toDate'],
    error: `must be 0 to ${MAX_HISTORY_DAYS} days after fromDate`,
  });
export type HistoryRequest = z.infer<typeof historyRequestSchema>;
