import {
  getServiceDate,
  getTravelcardState,
  type Account,
  type Card,
  type Travelcard,
} from '@alight/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { RequestContext } from '../AccountDependencies';
import { getDocument } from '../database/Database';
import type { AccountCard, AccountDocument, LedgerDocument } from '../database/documents';
import { NotFoundError } from '../http';
import { listPaidTravelcards } from './ledger';

/** An account that has never been written has no cards. */
export function getAccountDocument(snapshot: DocumentSnapshot<AccountDocument>): AccountDocument {
  return snapshot.data() ?? { cards: [] };
}

export function createCardNotFoundError(cardId: string): NotFoundError {
  return new NotFoundError(`cardId ${cardId} is not a card of this account`);
}

export function getAccountCard(account: AccountDocument, cardId: string): AccountCard {
  const card = account.cards.find(({ id }) => id === cardId);
  if (!card) {
    throw createCardNotFoundError(cardId);
  }
  return card;
}

export function describeCard(
  { caller, getNow }: RequestContext,
  { id, label, last4 }: AccountCard,
  ledger: LedgerDocument,
  position: number,
): Card {
  const { type, lastTap } = ledger;
  const hasTapToday = lastTap?.cardId === id && lastTap.serviceDate === getServiceDate(getNow());
  return {
    id,
    userId: caller.uid,
    type,
    label,
    last4,
    position,
    balancePence: type === 'storedValue' ? ledger.balancePence : null,
    spentTodayPence: hasTapToday ? lastTap.serviceDateFaresPence : 0,
    status: ledger.isBlocked ? 'blocked' : 'active',
  };
}

function describeTravelcards(cardId: string, ledger: LedgerDocument, now: Date): Travelcard[] {
  return listPaidTravelcards(ledger).map((travelcard) => {
    const { id, zones, duration, startDate, endDate, pricePence } = travelcard;
    const state = getTravelcardState(travelcard, now);
    return { id, cardId, zones, duration, startDate, endDate, pricePence, state };
  });
}

/** Joins accountCards with their ledgers: one read for each card. */
export async function readCards(
  context: RequestContext,
  accountCards: AccountCard[],
): Promise<Pick<Account, 'cards' | 'travelcards'>> {
  const results = await Promise.all(
    accountCards.map(async (card, position) => {
      const ledger = getDocument(await context.database.ledgers.doc(card.ledgerId).get());
      return {
        card: describeCard(context, card, ledger, position),
        travelcards: describeTravelcards(card.id, ledger, context.getNow()),
      };
    }),
  );
  return {
    cards: results.map(({ card }) => card),
    travelcards: results
      .flatMap(({ travelcards }) => travelcards)
      .sort((first, second) => first.startDate.localeCompare(second.startDate)),
  };
}
