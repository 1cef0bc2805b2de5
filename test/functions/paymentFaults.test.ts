import { MS_PER_MINUTE } from '@alight/core';
import * as logger from 'firebase-functions/logger';

import { buildTap } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';

jest.mock('firebase-functions/logger');

const server = setUpAccountServer('2024-01-10T12:00:00Z');
let user;
let card;

beforeEach(async () => {
  ({ user, card } = await server.createUserWithCard());
});

function requestTopUp() {
  return server.sendRequest(
    'createTopUp',
    { cardId: card.id, amountPence: 1000, idempotencyKey: 'key' },
    user,
  );
}

/**
 * Makes one call of a database or gateway method throw, before or after it takes effect. The
 * handlers catch nothing, so this leaves the same state as a crash at that point.
 */
function injectFault(methodName, callIndex, timing) {
  const target = methodName === 'runTransaction' ? server.dependencies.database : server.gateway;
  const callOriginal = target[methodName].bind(target);
  let callCount = 0;
  jest.spyOn(target, methodName).mockImplementation(async (...parameters) => {
    if (callCount++ !== callIndex) {
      return callOriginal(...parameters);
    }
    if (timing === 'after') {
      await callOriginal(...parameters);
    }
    throw new Error(`injected fault in ${methodName}`);
  });
}

function runReconciliation(delayMin) {
  server.advanceClock(delayMin * MS_PER_MINUTE);
  return server.functions.reconcilePayments.run();
}

/** Returns the balance, and for each payment its state here and at the gateway. */
async function getOutcome() {
  const { payments } = await server.getHistory(user, card, {
    fromDate: '2024-01-10',
    toDate: '2024-01-10',
  });
  const states = await Promise.all(
    payments.map(async ({ id, state }) => [state, (await server.gateway.findCheckout(id))?.state]),
  );
  return { balancePence: await server.getBalance(user), states };
}

const ONE_CHARGE_AND_ONE_CREDIT = { balancePence: 1000, states: [['succeeded', 'succeeded']] };

describe.each(['before', 'after'])('a fault %s', (timing) => {
  test.each([
    ['reserving the payment', 'runTransaction', 0],
    ['opening the checkout', 'createCheckout', 0],
    ['recording the checkout', 'runTransaction', 1],
  ])('%s is repaired by a retry', async (_, methodName, callIndex) => {
    injectFault(methodName, callIndex, timing);
    expect(await requestTopUp()).toMatchObject({ status: 503, code: 'unavailable' });

    const { payment } = (await requestTopUp()).body;
    await server.completeCheckout(payment.providerRef, 'succeeded');

    expect(await getOutcome()).toEqual(ONE_CHARGE_AND_ONE_CREDIT);
  });

  test.each([
    ['a repeated webhook', ({ providerRef }) => server.completeCheckout(providerRef, 'succeeded')],
    ['reconciliation', () => runReconciliation(6)],
  ])('crediting the card is repaired by %s', async (_, repairPayment) => {
    const { payment } = (await requestTopUp()).body;
    injectFault('runTransaction', 0, timing);
    await expect(server.completeCheckout(payment.providerRef, 'succeeded')).rejects.toThrow('503');

    await repairPayment(payment);

    expect(await getOutcome()).toEqual(ONE_CHARGE_AND_ONE_CREDIT);
  });

  test('refunding a charge that the card cannot take is repaired by a repeated webhook', async () => {
    const { payment } = (await requestTopUp()).body;
    await server.setCardStatus(card, 'blocked');
    injectFault('refundCheckout', 0, timing);
    await expect(server.completeCheckout(payment.providerRef, 'succeeded')).rejects.toThrow('503');

    await server.completeCheckout(payment.providerRef, 'succeeded');

    expect(await getOutcome()).toEqual({ balancePence: 0, states: [['refunded', 'refunded']] });
  });
});

describe('reconciliation', () => {
  test('credits a payment whose webhook was lost', async () => {
    const { payment } = (await requestTopUp()).body;
    await server.gateway.setCheckoutState(payment.providerRef, 'succeeded');

    await runReconciliation(6);

    expect(await getOutcome()).toEqual(ONE_CHARGE_AND_ONE_CREDIT);
  });

  test.each([
    [11, 'pending'],
    [31, 'failed'],
  ])('after %i minutes leaves an abandoned checkout %s', async (delayMin, state) => {
    await requestTopUp();

    await runReconciliation(delayMin);

    expect(await getOutcome()).toEqual({ balancePence: 0, states: [[state, state]] });
  });

  test('fails a payment that never reached the gateway', async () => {
    injectFault('createCheckout', 0, 'before');
    await requestTopUp();

    await runReconciliation(6);

    expect(await getOutcome()).toEqual({ balancePence: 0, states: [['failed', undefined]] });
  });

  test('credits a payment whose checkout was never recorded', async () => {
    injectFault('createCheckout', 0, 'after');
    await requestTopUp();
    const [payment] = (await server.getAccount(user)).pendingPayments;
    const { providerRef } = await server.gateway.findCheckout(payment.id);
    await expect(server.completeCheckout(providerRef, 'succeeded')).rejects.toThrow('404');

    await runReconciliation(6);

    expect(await getOutcome()).toEqual(ONE_CHARGE_AND_ONE_CREDIT);
  });

  test.each([
    ['succeeded', 'succeeded'],
    ['pending', 'failed'],
  ])(
    'settles a card link whose checkout was left %s as %s',
    async (checkoutState, expectedState) => {
      const { cardLink } = await server.callFunction('addCard', { type: 'contactless' }, user);
      await server.gateway.setCheckoutState(cardLink.providerRef, checkoutState);

      await runReconciliation(31);

      expect(
        await server.callFunction('getCardLink', { cardLinkId: cardLink.id }, user),
      ).toMatchObject({
        cardLink: { state: expectedState },
      });
    },
  );

  test('refunds a ride that a Travelcard with a lost webhook covers', async () => {
    const payment = await server.buyTravelcard(user, card, { startDate: '2024-01-10' }, 'pending');
    await server.gateway.setCheckoutState(payment.providerRef, 'succeeded');
    await server.recordTaps(card, [buildTap('2024-01-10T12:02:00Z')]);

    await runReconciliation(6);

    expect(await server.getAccount(user)).toMatchObject({
      cards: [{ balancePence: 0 }],
      travelcards: [{ state: 'active' }],
    });
  });

  test('reports a gateway error on one payment and still settles the next', async () => {
    const failingPayment = await server.topUpCard(user, card, 500, 'pending');
    const { payment } = (await requestTopUp()).body;
    await server.gateway.setCheckoutState(payment.providerRef, 'succeeded');
    const findCheckout = server.gateway.findCheckout.bind(server.gateway);
    jest
      .spyOn(server.gateway, 'findCheckout')
      .mockImplementation((id) =>
        id === failingPayment.id ? Promise.reject(new Error('timeout')) : findCheckout(id),
      );

    await expect(runReconciliation(6)).rejects.toThrow('failed for 1 documents');

    expect(await server.getAccount(user)).toMatchObject({
      cards: [{ balancePence: 1000 }],
      pendingPayments: [failingPayment],
    });
  });
});

test('the log of a fault holds no token, e-mail address or card number', async () => {
  logger.error.mockClear();
  injectFault('runTransaction', 0, 'before');

  await server.sendRequest('addCard', card, user);

  const log = JSON.stringify(logger.error.mock.calls);
  const values = ['injected fault', user.idToken, user.email, card.cardNumber];
  expect(values.filter((value) => log.includes(value))).toEqual(['injected fault']);
});

test('a document of another format version is refused and left as it is', async () => {
  const reference = server.dependencies.database.accounts.doc(user.id).withConverter(null);
  await reference.update({ formatVersion: 2 });

  expect(await server.sendRequest('removeCard', { cardId: card.id }, user)).toMatchObject({
    status: 503,
  });
  expect((await reference.get()).data()).toMatchObject({
    formatVersion: 2,
    cards: [{ id: card.id }],
  });
});
