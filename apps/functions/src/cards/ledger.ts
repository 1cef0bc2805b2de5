import { createHmac } from 'node:crypto';

import { getTravelcardState, type CardType } from '@alight/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { AccountDependencies } from '../AccountDependencies';
import type { LedgerDocument, LedgerTravelcard } from '../database/documents';
import { UnavailableError } from '../http';

export interface CardIdentity {
  type: CardType;
  /** The number of a stored-value card, or the gateway's fingerprint of a bank card. */
  identifier: string;
}

/** The hash is keyed because 12-digit numbers can be enumerated. */
function getLedgerId(cardHashKey: string | undefined, { type, identifier }: CardIdentity): string {
  if (!cardHashKey) {
    throw new UnavailableError('secret CARD_HASH_KEY is not set');
  }
  return createHmac('sha256', cardHashKey).update(`${type}:${identifier}`).digest('hex');
}

/** Reads a card's ledger. A card that has never been seen has an empty one. */
export async function readLedger(
  { database, secrets }: AccountDependencies,
  transaction: Transaction,
  identity: CardIdentity,
): Promise<LedgerDocument> {
  const id = getLedgerId(secrets.cardHashKey, identity);
  const snapshot = await transaction.get(database.ledgers.doc(id));
  return (
    snapshot.data() ?? {
      id,
      type: identity.type,
      balancePence: 0,
      isBlocked: false,
      owner: null,
      reservations: [],
      travelcards: [],
      lastTap: null,
      verificationFailureTimesMs: [],
    }
  );
}

export function listPaidTravelcards(ledger: LedgerDocument): LedgerTravelcard[] {
  return ledger.travelcards.filter(({ refundedAtMs }) => refundedAtMs === null);
}

export function hasValue(ledger: LedgerDocument, now: Date): boolean {
  return (
    ledger.balancePence > 0 ||
    ledger.reservations.length > 0 ||
    listPaidTravelcards(ledger).some(
      (travelcard) => getTravelcardState(travelcard, now) !== 'expired',
    )
  );
}
