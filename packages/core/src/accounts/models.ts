import { z } from 'zod';

import {
  tapDetailsSchema,
  tapFareSchema,
  travelcardDurationSchema,
  travelcardZonesSchema,
} from '../fares';
import { dateSchema, dateTimeSchema } from '../time';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  /** ISO 3166-1 alpha-2 code of the country in which the account was created. */
  region: z.string(),
  createdAt: dateTimeSchema,
});
export type User = z.infer<typeof userSchema>;

const cardTypeSchema = z.enum(['storedValue', 'contactless']);
export type CardType = z.infer<typeof cardTypeSchema>;

export const cardSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: cardTypeSchema,
  label: z.string(),
  last4: z.string(),
  position: z.int(),
  /** Null for a contactless card. A fare or refund can make it negative. */
  balancePence: z.int().nullable(),
  /** The fares of the current service date. */
  spentTodayPence: z.int(),
  status: z.enum(['active', 'blocked', 'removed']),
});
export type Card = z.infer<typeof cardSchema>;

const travelcardTermsSchema = z.object({
  zones: travelcardZonesSchema,
  duration: travelcardDurationSchema,
  startDate: dateSchema,
  endDate: dateSchema,
});
export type TravelcardTerms = z.infer<typeof travelcardTermsSchema>;

export const travelcardSchema = travelcardTermsSchema.extend({
  id: z.string(),
  cardId: z.string(),
  pricePence: z.int(),
  state: z.enum(['pendingCollection', 'active', 'expired']),
});
export type Travelcard = z.infer<typeof travelcardSchema>;

export const paymentStateSchema = z.enum(['created', 'pending', 'succeeded', 'failed', 'refunded']);
export type PaymentState = z.infer<typeof paymentStateSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  userId: z.string(),
  cardId: z.string(),
  kind: z.enum(['topUp', 'travelcard']),
  amountPence: z.int(),
  state: paymentStateSchema,
  /** Null until the gateway has opened a checkout. */
  providerRef: z.string().nullable(),
  /** What a Travelcard payment buys; null for a top-up. */
  travelcard: travelcardTermsSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const tapSchema = z.object({
  id: z.string(),
  cardId: z.string(),
  ...tapDetailsSchema.shape,
  ...tapFareSchema.shape,
});
export type Tap = z.infer<typeof tapSchema>;

/** One attempt to link a contactless card through the gateway. */
export const cardLinkSchema = z.object({
  id: z.string(),
  providerRef: z.string(),
  state: z.enum(['pending', 'succeeded', 'failed']),
  cardId: z.string().nullable(),
  /** The error code if the gateway verified the card but the account could not take it. */
  errorCode: z.string().nullable(),
});
export type CardLink = z.infer<typeof cardLinkSchema>;
