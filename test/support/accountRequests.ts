import { randomUUID } from 'node:crypto';

import { buildTap, createCardNumber } from './accountClient';
import { DEFAULT_NOW } from './accountServer';

/** Returns a valid body for every HTTP account function, keyed by its name. */
export function buildRequestBodies({
  cardId = randomUUID(),
  paymentId = randomUUID(),
  cardLinkId = randomUUID(),
} = {}) {
  const card = { type: 'storedValue', cardNumber: createCardNumber() };
  return {
    getRegion: {},
    getAccount: { name: 'Name' },
    deleteAccount: {},
    addCard: { ...card, label: 'Label', lastJourneyStart: 'Brixton' },
    getCardLink: { cardLinkId },
    reorderCards: { cardIds: [cardId] },
    renameCard: { cardId, label: 'Label' },
    removeCard: { cardId },
    createTopUp: {
      cardId,
      amountPence: 500,
      idempotencyKey: randomUUID(),
      returnUrl: 'alight://return',
    },
    createTravelcard: {
      cardId,
      zones: '1-2',
      duration: 'd7',
      startDate: '2026-11-23',
      idempotencyKey: randomUUID(),
    },
    getPayment: { paymentId },
    history: { cardId, fromDate: '2026-11-01', toDate: '2026-11-20' },
    postCycleFeedback: {
      journeyHash: randomUUID(),
      rating: 2,
      issue: 'unsafe',
      comment: 'No lights',
      idempotencyKey: randomUUID(),
    },
    paymentWebhook: { providerRef: randomUUID(), state: 'succeeded' },
    recordTaps: { card, taps: [buildTap(DEFAULT_NOW, { exitAt: DEFAULT_NOW, exitMode: 'dlr' })] },
    setCardStatus: { card, status: 'blocked' },
  };
}

export const FUNCTION_NAMES = Object.keys(buildRequestBodies());
