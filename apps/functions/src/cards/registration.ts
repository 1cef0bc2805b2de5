import { randomUUID } from 'node:crypto';

import { MAX_CARD_COUNT } from '@alight/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { AccountDependencies } from '../AccountDependencies';
import type { AccountCard, AccountDocument, LedgerDocument } from '../database/documents';
import { getRetentionStartMs } from '../history/retention';
import { ConflictError } from '../http';
import { getAccountDocument } from './accountCards';
import { hasValue, readLedger, type CardIdentity } from './ledger';

const DEFAULT_LABELS = { storedValue: 'Travel card', contactless: 'Contactless card' };

/** The documents that adding a card to an account reads and writes. */
interface Registration {
  userId: string;
  account: AccountDocument;
  ledger: LedgerDocument;
}

export async function readRegistration(
  dependencies: AccountDependencies,
  transaction: Transaction,
  userId: string,
  identity: CardIdentity,
): Promise<Registration> {
  const accountSnapshot = await transaction.get(dependencies.database.accounts.doc(userId));
  const ledger = await readLedger(dependencies, transaction, identity);
  return { userId, account: getAccountDocument(accountSnapshot), ledger };
}

export function findRegistrationConflict(
  { userId, account, ledger }: Registration,
  now: Date,
): ConflictError | undefined {
  const { owner } = ledger;
  if (owner?.userId === userId && owner.removedAtMs === null) {
    return new ConflictError('cardNumber is already on this account', 'cardAlreadyAdded');
  }
  if (owner && owner.userId !== userId && (owner.removedAtMs === null || hasValue(ledger, now))) {
    return new ConflictError('cardNumber belongs to another account', 'cardInUse');
  }
  if (account.cards.length >= MAX_CARD_COUNT) {
    return new ConflictError(
      `an account holds at most ${MAX_CARD_COUNT} cards`,
      'cardLimitReached',
    );
  }
  return undefined;
}

/** History is stored by cardId, so only the last owner, within the retention period, resumes one. */
function getOwnership(
  { userId, ledger }: Registration,
  now: Date,
): { cardId: string; sinceMs: number } {
  const { owner, lastTap } = ledger;
  if (owner?.userId === userId && (owner.removedAtMs ?? Infinity) > getRetentionStartMs(now)) {
    return owner;
  }
  const isUnusedCard = owner === null && lastTap === null;
  return { cardId: randomUUID(), sinceMs: isUnusedCard ? 0 : now.getTime() };
}

/** Appends the card to the account and makes the account its owner. */
export function writeRegistration(
  { database, getNow }: AccountDependencies,
  transaction: Transaction,
  registration: Registration,
  { label, last4 }: { label: string | undefined; last4: string },
): AccountCard {
  const { userId, account, ledger } = registration;
  const { cardId, sinceMs } = getOwnership(registration, getNow());
  const owner = { userId, cardId, sinceMs, removedAtMs: null };
  const card = {
    id: cardId,
    ledgerId: ledger.id,
    label: label || DEFAULT_LABELS[ledger.type],
    last4,
  };

  transaction.set(database.accounts.doc(userId), { ...account, cards: [...account.cards, card] });
  transaction.set(database.ledgers.doc(ledger.id), { ...ledger, owner });
  transaction.delete(database.removedCards.doc(cardId));
  return card;
}
