import { buildTap } from '../support/accountClient';
import { buildRequestBodies } from '../support/accountRequests';
import { setUpAccountServer } from '../support/accountServer';
import { recordReads } from '../support/firestoreRecorder';

const server = setUpAccountServer();

test('each function reads the number of documents that docs/payments.md states', async () => {
  // Two cards, one pending payment, and three taps in the history range with many before it.
  const user = await server.createOperator();
  const card = await server.addCard(user);
  const otherCard = await server.addCard(user);
  const payment = await server.topUpCard(user, card, 1000, 'pending');
  const { cardLink } = await server.callFunction('addCard', { type: 'contactless' }, user);
  const tapTimes = [
    ...Array(3).fill('2026-11-19T12:00:00Z'),
    ...Array(40).fill('2026-10-19T12:00:00Z'),
  ];
  await server.recordTaps(
    card,
    tapTimes.map((at) => buildTap(at)),
  );
  await server.getAccount(user);
  const bodies = {
    ...buildRequestBodies({ cardId: card.id, paymentId: payment.id, cardLinkId: cardLink.id }),
    reorderCards: { cardIds: [otherCard.id, card.id] },
    recordTaps: { card, taps: [buildTap('2026-11-20T12:00:00Z')] },
    paymentWebhook: { providerRef: payment.providerRef, state: 'succeeded' },
  };
  const expectedReadCounts = {
    getRegion: 0,
    postCycleFeedback: 0,
    getAccount: 2 + 2 + 1,
    getPayment: 1,
    getCardLink: 1,
    history: 1 + 3 + 1,
    reorderCards: 1 + 2,
    renameCard: 1 + 2,
    paymentWebhook: 3,
    createTopUp: 4,
    createTravelcard: 4,
    recordTaps: 2 + 1 + 3,
    removeCard: 1 + 1,
    addCard: 2,
    setCardStatus: 2,
  };
  // The fake gateway's own Firestore reads are not the functions'.
  jest
    .spyOn(server.gateway, 'createCheckout')
    .mockImplementation(async (id) => ({ providerRef: id, state: 'pending' }));
  const recording = recordReads();

  const readCounts = {};
  for (const name of Object.keys(expectedReadCounts)) {
    recording.readCount = 0;
    await server.callFunction(name, bodies[name], user, server.createSignature(bodies[name]));
    readCounts[name] = recording.readCount;
  }

  expect(readCounts).toEqual(expectedReadCounts);
});

test('deleteAccount reads two documents for each card, and its payments, removed cards and links', async () => {
  const { user } = await server.createUserWithCard({ balancePence: 1000 });
  await server.addCard(user, { balancePence: 1000 });
  await server.callFunction('addCard', { type: 'contactless' }, user);
  const recording = recordReads();

  await server.callFunction('deleteAccount', {}, user);

  expect(recording.readCount).toBe(2 * 2 + 2 + 1 + 1);
});
