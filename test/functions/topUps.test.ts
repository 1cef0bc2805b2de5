import { MS_PER_MINUTE } from '@alight/core';

import { signWebhook } from '../../apps/functions/src/payments/webhookSignature';
import { setUpAccountServer } from '../support/accountServer';

const server = setUpAccountServer();
let user;
let card;

beforeEach(async () => {
  ({ user, card } = await server.createUserWithCard({ balancePence: 2000 }));
});

function requestTopUp(fields = {}) {
  return server.sendRequest(
    'createTopUp',
    { cardId: card.id, amountPence: 1000, idempotencyKey: 'key', ...fields },
    user,
  );
}

describe('createTopUp on a balance of £20', () => {
  test('returns a pending payment and its checkout page', async () => {
    expect((await requestTopUp()).body).toMatchObject({
      payment: { kind: 'topUp', amountPence: 1000, state: 'pending', cardId: card.id },
      redirectUrl: expect.stringContaining('/showCheckout?providerRef='),
    });
  });

  test.each([400, 1050, 9100, -1000, '1000'])('refuses the amount %p', async (amountPence) => {
    expect(await requestTopUp({ amountPence })).toMatchObject({
      status: 400,
      message: expect.stringContaining('amountPence'),
    });
  });

  test.each([
    [7000, 200],
    [7100, 409],
  ])('responds to %i pence with status %i', async (amountPence, status) => {
    expect(await requestTopUp({ amountPence })).toMatchObject({ status });
  });

  test.each([
    ['pending', 409],
    ['failed', 200],
  ])('after a %s top-up of £70, responds to another with status %i', async (state, status) => {
    await server.topUpCard(user, card, 7000, state);

    expect(await requestTopUp()).toMatchObject({ status });
  });

  test('refuses a returnUrl that leaves the app', async () => {
    expect(await requestTopUp({ returnUrl: 'https://example.com' })).toMatchObject({
      status: 400,
      message: expect.stringContaining('returnUrl'),
    });
  });
});

describe('an idempotency key', () => {
  test('gives a retry after a lost response the same payment', async () => {
    const firstResponse = await requestTopUp();

    expect((await requestTopUp()).body).toEqual(firstResponse.body);
  });

  test('returns the settled payment although the card is now full', async () => {
    const { payment } = (await requestTopUp({ amountPence: 7000 })).body;
    await server.completeCheckout(payment.providerRef, 'succeeded');

    expect((await requestTopUp({ amountPence: 7000 })).body.payment).toEqual({
      ...payment,
      state: 'succeeded',
    });
  });

  test('gets 409 with a different body', async () => {
    await requestTopUp();

    expect(await requestTopUp({ amountPence: 2000 })).toMatchObject({
      status: 409,
      code: 'idempotencyKeyReused',
    });
  });

  test("does not collide with another user's key", async () => {
    await requestTopUp();
    ({ user, card } = await server.createUserWithCard());

    expect((await requestTopUp()).body.payment).toMatchObject({ userId: user.id, cardId: card.id });
  });
});

describe('webhooks for a top-up of £10 on £20', () => {
  let payment;

  beforeEach(async () => {
    payment = await server.topUpCard(user, card, 1000, 'pending');
  });

  test.each([
    ['pending', 'pending', 2000],
    ['succeeded', 'succeeded', 3000],
    ['failed', 'failed', 2000],
    ['succeeded succeeded', 'succeeded', 3000],
    ['succeeded failed', 'succeeded', 3000],
    ['succeeded pending', 'succeeded', 3000],
    ['failed succeeded', 'succeeded', 3000],
    ['succeeded refunded refunded', 'refunded', 2000],
    ['refunded succeeded', 'refunded', 2000],
  ])('the sequence "%s" ends %s with %i pence', async (states, expectedState, expectedPence) => {
    for (const state of states.split(' ')) {
      await server.completeCheckout(payment.providerRef, state);
    }

    expect([await server.getPaymentState(user, payment), await server.getBalance(user)]).toEqual([
      expectedState,
      expectedPence,
    ]);
  });

  test('a success after a failure counts only if the gateway confirms it', async () => {
    await server.completeCheckout(payment.providerRef, 'failed');

    await server.deliverWebhook({ providerRef: payment.providerRef, state: 'succeeded' });

    expect(await server.getBalance(user)).toBe(2000);
  });

  test.each([
    ['full', () => server.topUpCard(user, card, 7000), 9000],
    ['blocked', () => server.setCardStatus(card, 'blocked'), 2000],
  ])('a late success is refunded if the card is now %s', async (_, changeCard, expectedPence) => {
    await server.completeCheckout(payment.providerRef, 'failed');
    await changeCard();

    await server.completeCheckout(payment.providerRef, 'succeeded');

    expect((await server.gateway.findCheckout(payment.id)).state).toBe('refunded');
    expect([await server.getPaymentState(user, payment), await server.getBalance(user)]).toEqual([
      'refunded',
      expectedPence,
    ]);
  });

  test('a late success is refunded if the account is deleted', async () => {
    await server.completeCheckout(payment.providerRef, 'failed');
    await server.callFunction('deleteAccount', {}, user);

    await server.completeCheckout(payment.providerRef, 'succeeded');

    expect((await server.gateway.findCheckout(payment.id)).state).toBe('refunded');
  });

  test.each([
    [
      'another secret',
      (webhook) => signWebhook('other', JSON.stringify(webhook), server.dependencies.getNow()),
    ],
    ['another body', (webhook) => server.createSignature({ ...webhook, state: 'failed' })],
    [
      'another timestamp',
      (webhook) => ({ ...server.createSignature(webhook), 'Webhook-Timestamp': '1795204801' }),
    ],
  ])('a signature for %s is refused', async (_, createHeaders) => {
    const webhook = { providerRef: payment.providerRef, state: 'succeeded' };

    expect(
      await server.sendRequest('paymentWebhook', webhook, undefined, createHeaders(webhook)),
    ).toMatchObject({ status: 401 });
  });

  test('a signature older than five minutes is refused', async () => {
    const webhook = { providerRef: payment.providerRef, state: 'succeeded' };
    const headers = server.createSignature(webhook);
    server.advanceClock(6 * MS_PER_MINUTE);

    expect(await server.sendRequest('paymentWebhook', webhook, undefined, headers)).toMatchObject({
      status: 401,
    });
  });
});
