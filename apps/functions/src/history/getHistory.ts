import {
  addDays,
  getLondonEpochMs,
  type CardHistory,
  type HistoryRequest,
  type Tap,
} from '@alight/core';

import type { RequestContext } from '../AccountDependencies';
import { createCardNotFoundError, getAccountDocument } from '../cards/accountCards';
import type { TapDocument } from '../database/documents';
import { describePayment } from '../payments/describePayment';
import { getRetentionStartMs } from './retention';

/** Resolves one of the caller's cards, current or removed within the retention period. */
async function getCardLedgerId(
  { database, caller, getNow }: RequestContext,
  cardId: string,
): Promise<string> {
  const account = getAccountDocument(await database.accounts.doc(caller.uid).get());
  const card = account.cards.find(({ id }) => id === cardId);
  if (card) {
    return card.ledgerId;
  }
  const removedCard = (await database.removedCards.doc(cardId).get()).data();
  if (
    removedCard?.userId !== caller.uid ||
    removedCard.removedAtMs <= getRetentionStartMs(getNow())
  ) {
    throw createCardNotFoundError(cardId);
  }
  return removedCard.ledgerId;
}

function describeTap({ atMs, expiresAt, ...tap }: TapDocument, cardId: string): Tap {
  return { ...tap, cardId };
}

export async function getHistory(
  context: RequestContext,
  { cardId, fromDate, toDate }: HistoryRequest,
): Promise<CardHistory> {
  const { database, caller } = context;
  const ledgerId = await getCardLedgerId(context, cardId);
  const startMs = getLondonEpochMs(fromDate);
  const endMs = getLondonEpochMs(addDays(toDate, 1));

  const [taps, payments] = await Promise.all([
    database
      .getTaps(ledgerId)
      .where('cardId', '==', cardId)
      .where('atMs', '>=', startMs)
      .where('atMs', '<', endMs)
      .orderBy('atMs', 'desc')
      .get(),
    database.payments
      .where('cardId', '==', cardId)
      .where('createdAtMs', '>=', startMs)
      .where('createdAtMs', '<', endMs)
      .orderBy('createdAtMs', 'desc')
      .get(),
  ]);
  return {
    taps: taps.docs.map((tap) => describeTap(tap.data(), cardId)),
    payments: payments.docs.map((payment) => describePayment(payment.data(), caller)),
  };
}
