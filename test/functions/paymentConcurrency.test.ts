import { GrpcStatus, Transaction } from 'firebase-admin/firestore';

import { buildTap, createCardNumber } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';
import { createTestUser } from '../support/testUsers';

const server = setUpAccountServer();

function runConcurrently(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, requestIndex) => sendRequest(requestIndex)),
  );
}

test('concurrent requests with one key create one payment', async () => {
  const { user, card } = await server.createUserWithCard();
  const body = { cardId: card.id, amountPence: 1000, idempotencyKey: 'key' };

  const responses = await runConcurrently(3, () => server.callFunction('createTopUp', body, user));

  const { pendingPayments } = await server.getAccount(user);
  expect(responses.map(({ payment }) => [payment])).toEqual(Array(3).fill(pendingPayments));
});

test('simultaneous success webhooks, then a late failure, give one credit and one History row', async () => {
  const { user, card } = await server.createUserWithCard({ balancePence: 2000 });
  const payment = await server.topUpCard(user, card, 1000, 'pending');
  await server.gateway.setCheckoutState(payment.providerRef, 'succeeded');

  await runConcurrently(3, () => server.completeCheckout(payment.providerRef, 'succeeded'));
  await server.completeCheckout(payment.providerRef, 'failed');

  const { payments } = await server.getHistory(user, card);
  expect(await server.getBalance(user)).toBe(3000);
  expect(payments.filter(({ amountPence }) => amountPence === 1000)).toMatchObject([
    { state: 'succeeded' },
  ]);
});

test('of two concurrent £50 top-ups, only one fits the limit', async () => {
  const { user, card } = await server.createUserWithCard();

  const responses = await runConcurrently(2, (requestIndex) =>
    server.sendRequest(
      'createTopUp',
      { cardId: card.id, amountPence: 5000, idempotencyKey: `key-${requestIndex}` },
      user,
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a credit concurrent with a duplicated tap loses neither and charges once', async () => {
  const { user, card } = await server.createUserWithCard();
  const { providerRef } = await server.topUpCard(user, card, 1000, 'pending');
  const tap = buildTap('2026-11-20T08:00:00Z');

  await Promise.all([
    server.completeCheckout(providerRef, 'succeeded'),
    runConcurrently(2, () => server.recordTaps(card, [tap])),
  ]);

  expect(await server.getBalance(user)).toBe(1000 - 360);
});

test('of two accounts that add one number concurrently, one gets it', async () => {
  const users = await runConcurrently(2, () => createTestUser());
  const body = { type: 'storedValue', cardNumber: createCardNumber() };

  const responses = await Promise.all(
    users.map((user) => server.sendRequest('addCard', body, user)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a transaction that contention closed during a read is retried', async () => {
  const error = new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.');
  jest
    .spyOn(Transaction.prototype, 'get')
    .mockRejectedValueOnce(Object.assign(error, { code: GrpcStatus.INVALID_ARGUMENT }));

  expect(await server.addCard(await createTestUser())).toMatchObject({ position: 0 });
});
