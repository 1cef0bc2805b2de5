// Pure changes that a payment makes to a ledger.
import {
  findTopUpViolation,
  getServiceDateEndMs,
  hasDateOverlap,
  MAX_BALANCE_PENCE,
  sumPence,
  type TravelcardTerms,
} from '@alight/core';

import { listPaidTravelcards } from '../cards/ledger';
import type { LedgerDocument, Order, PaymentDocument } from '../database/documents';
import { PRICING_RETENTION_MS } from '../history/retention';
import { ConflictError } from '../http';

function findTopUpConflict(
  { balancePence, reservations }: LedgerDocument,
  amountPence: number,
): ConflictError | undefined {
  const pendingTopUps = reservations.filter(({ travelcard }) => travelcard === null);
  const pendingPence = sumPence(pendingTopUps.map((topUp) => topUp.amountPence));
  if (!findTopUpViolation(amountPence, { balancePence, pendingPence })) {
    return undefined;
  }
  return new ConflictError(
    `amountPence ${amountPence} with balance ${balancePence} and pending top-ups ${pendingPence} exceeds ${MAX_BALANCE_PENCE}`,
    'balanceLimitExceeded',
  );
}

function findTravelcardConflict(
  ledger: LedgerDocument,
  terms: TravelcardTerms,
): ConflictError | undefined {
  const pendingTravelcards = ledger.reservations.flatMap(({ travelcard }) => travelcard ?? []);
  const overlap = [...listPaidTravelcards(ledger), ...pendingTravelcards].find((travelcard) =>
    hasDateOverlap(travelcard, terms),
  );
  return (
    overlap &&
    new ConflictError(
      `startDate ${terms.startDate} to ${terms.endDate} overlaps a Travelcard for ${overlap.startDate} to ${overlap.endDate}`,
      'travelcardOverlap',
    )
  );
}

/** Returns the reason why ledger cannot take order, if there is one. */
export function findOrderConflict(ledger: LedgerDocument, order: Order): ConflictError | undefined {
  if (ledger.isBlocked) {
    return new ConflictError('cardId refers to a blocked card', 'cardBlocked');
  }
  return order.travelcard
    ? findTravelcardConflict(ledger, order.travelcard)
    : findTopUpConflict(ledger, order.amountPence);
}

export function addReservation(
  ledger: LedgerDocument,
  { id, amountPence, travelcard }: PaymentDocument,
): LedgerDocument {
  const reservation = { paymentId: id, amountPence, travelcard };
  return { ...ledger, reservations: [...ledger.reservations, reservation] };
}

export function removeReservation(
  ledger: LedgerDocument,
  payment: PaymentDocument,
): LedgerDocument {
  const reservations = ledger.reservations.filter(({ paymentId }) => paymentId !== payment.id);
  return { ...ledger, reservations };
}

export function creditPayment(ledger: LedgerDocument, payment: PaymentDocument): LedgerDocument {
  const { id, amountPence, travelcard: terms, createdAtMs } = payment;
  if (!terms) {
    return { ...ledger, balancePence: ledger.balancePence + amountPence };
  }
  const retainedTravelcards = ledger.travelcards.filter(
    ({ endDate }) => getServiceDateEndMs(endDate) > createdAtMs - PRICING_RETENTION_MS,
  );
  const travelcard = {
    ...terms,
    id,
    pricePence: amountPence,
    paidAtMs: createdAtMs,
    refundedAtMs: null,
    isCollected: false,
  };
  return { ...ledger, travelcards: [...retainedTravelcards, travelcard] };
}

export function reversePayment(
  ledger: LedgerDocument,
  payment: PaymentDocument,
  now: Date,
): LedgerDocument {
  if (!payment.travelcard) {
    return { ...ledger, balancePence: ledger.balancePence - payment.amountPence };
  }
  // The Travelcard stays, so that re-pricing does not charge for the rides that it has covered.
  const travelcards = ledger.travelcards.map((travelcard) =>
    travelcard.id === payment.id ? { ...travelcard, refundedAtMs: now.getTime() } : travelcard,
  );
  return { ...ledger, travelcards };
}
