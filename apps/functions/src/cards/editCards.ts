import type { CardsResponse, RenameCardRequest } from '@alight/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { RequestContext } from '../AccountDependencies';
import type { AccountCard, AccountDocument } from '../database/documents';
import { ValidationError } from '../http';
import { getAccountCard, getAccountDocument, readCards } from './accountCards';

/** Replaces the account's card list in one write. */
async function updateCards(
  context: RequestContext,
  listCards: (account: AccountDocument, transaction: Transaction) => AccountCard[],
): Promise<CardsResponse> {
  const reference = context.database.accounts.doc(context.caller.uid);
  const accountCards = await context.database.runTransaction(async (transaction) => {
    const account = getAccountDocument(await transaction.get(reference));
    const cards = listCards(account, transaction);
    transaction.set(reference, { ...account, cards });
    return cards;
  });
  const { cards } = await readCards(context, accountCards);
  return { cards };
}

export function reorderCards(
  context: RequestContext,
  { cardIds }: { cardIds: string[] },
): Promise<CardsResponse> {
  return updateCards(context, (account) => {
    const cards = cardIds.map((cardId) => getAccountCard(account, cardId));
    const cardCount = account.cards.length;
    if (cardIds.length !== cardCount || new Set(cardIds).size !== cardCount) {
      throw new ValidationError(
        `cardIds must list each of the account's ${cardCount} cards once`,
        'cardListChanged',
      );
    }
    return cards;
  });
}

export function renameCard(
  context: RequestContext,
  { cardId, label }: RenameCardRequest,
): Promise<CardsResponse> {
  return updateCards(context, (account) => {
    const renamedCard = { ...getAccountCard(account, cardId), label };
    return account.cards.map((card) => (card.id === cardId ? renamedCard : card));
  });
}

/** The ledger keeps the balance, the Travelcards and any open payment. */
export function removeCard(
  context: RequestContext,
  { cardId }: { cardId: string },
): Promise<CardsResponse> {
  const { database, caller } = context;
  const removedAtMs = context.getNow().getTime();
  return updateCards(context, (account, transaction) => {
    const { ledgerId } = getAccountCard(account, cardId);
    transaction.update(database.ledgers.doc(ledgerId), { 'owner.removedAtMs': removedAtMs });
    transaction.set(database.removedCards.doc(cardId), {
      userId: caller.uid,
      ledgerId,
      removedAtMs,
    });
    return account.cards.filter(({ id }) => id !== cardId);
  });
}
