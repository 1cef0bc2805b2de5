import type {
  CardLink,
  CardType,
  CycleFeedback,
  Payment,
  TapDetails,
  TapFare,
  TravelcardTerms,
  TravelcardValidity,
  User,
} from '@alight/core';

/** users/{uid}: the only document that a client can read. */
export type UserDocument = Pick<User, 'email' | 'name' | 'createdAt'>;

/** A card as one account knows it. Its money is in the ledger. */
export interface AccountCard {
  id: string;
  ledgerId: string;
  label: string;
  last4: string;
}

/** accounts/{uid} */
export interface AccountDocument {
  region?: string;
  role?: 'operator';
  /** A card's position is its index. */
  cards: AccountCard[];
}

export interface LedgerTravelcard extends TravelcardTerms, TravelcardValidity {
  /** The id of its payment. */
  id: string;
  pricePence: number;
  isCollected: boolean;
}

/** What a payment buys. travelcard is null for a top-up. */
export type Order = Pick<Payment, 'amountPence' | 'travelcard'>;

/** ledgers/{keyed hash of the card number}: what stays with a physical card between owners. */
export interface LedgerDocument {
  id: string;
  type: CardType;
  /** Always 0 for a contactless card, whose fares the operator collects from its bank. */
  balancePence: number;
  isBlocked: boolean;
  /** The current or last owner. Null before the first, and after that account is deleted. */
  owner: { userId: string; cardId: string; sinceMs: number; removedAtMs: number | null } | null;
  /** The orders of open payments. They count towards the balance limit and Travelcard overlap. */
  reservations: (Order & { paymentId: string })[];
  travelcards: LedgerTravelcard[];
  /** serviceDateFaresPence counts only the taps of cardId, so it never spans two owners. */
  lastTap: {
    cardId: string | null;
    location: string;
    serviceDate: string;
    serviceDateFaresPence: number;
  } | null;
  verificationFailureTimesMs: number[];
}

/** ledgers/{ledgerId}/taps/{id} */
export interface TapDocument extends TapDetails, TapFare {
  id: string;
  /** Null if no account owned the card at the time. */
  cardId: string | null;
  atMs: number;
  /** The TTL policy's deletion time, set if cardId is null. */
  expiresAt: Date | null;
}

/** removedCards/{cardId}: exists until the card's history is deleted. */
export interface RemovedCardDocument {
  /** Null after the account is deleted. */
  userId: string | null;
  ledgerId: string;
  removedAtMs: number;
}

/** payments/{id}. It outlives its card and account, so that a refund can still be applied. */
export interface PaymentDocument extends Order, Pick<Payment, 'id' | 'state' | 'providerRef'> {
  /** Null after the account or the card's history is deleted. */
  userId: string | null;
  cardId: string;
  ledgerId: string;
  redirectUrl: string | null;
  /** The request's parameters, to detect reuse of its idempotency key. */
  requestFingerprint: string;
  createdAtMs: number;
}

/** cardLinks/{id} */
export interface CardLinkDocument extends CardLink {
  userId: string;
  label: string;
  redirectUrl: string;
  createdAtMs: number;
  /** The TTL policy's deletion time. */
  expiresAt: Date;
}

/** cycleFeedback/{id} */
export type CycleFeedbackDocument = CycleFeedback;
