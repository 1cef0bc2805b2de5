import { z } from 'zod';

import {
  cardLinkSchema,
  cardSchema,
  paymentSchema,
  tapSchema,
  travelcardSchema,
  userSchema,
} from './models';

export const regionResponseSchema = z.object({ region: z.string() });

export const accountSchema = z.object({
  user: userSchema,
  /** In position order, without removed cards. */
  cards: z.array(cardSchema),
  /** Paid Travelcards, including recently expired ones, in start date order. */
  travelcards: z.array(travelcardSchema),
  pendingPayments: z.array(paymentSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const cardResponseSchema = z.object({ card: cardSchema });
export type CardResponse = z.infer<typeof cardResponseSchema>;

export const cardsResponseSchema = z.object({ cards: z.array(cardSchema) });
export type CardsResponse = z.infer<typeof cardsResponseSchema>;

export const cardLinkResponseSchema = z.object({
  cardLink: cardLinkSchema,
  redirectUrl: z.string(),
});
export type CardLinkResponse = z.infer<typeof cardLinkResponseSchema>;

export const paymentResponseSchema = z.object({
  payment: paymentSchema,
  /** The checkout page. Null if the gateway has not opened one. */
  redirectUrl: z.string().nullable(),
});
export type PaymentResponse = z.infer<typeof paymentResponseSchema>;

/** Both lists are newest first. */
export const cardHistorySchema = z.object({
  taps: z.array(tapSchema),
  payments: z.array(paymentSchema),
});
export type CardHistory = z.infer<typeof cardHistorySchema>;
