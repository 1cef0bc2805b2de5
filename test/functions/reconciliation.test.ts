import { buildTap } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';

jest.mock('firebase-functions/logger');

const ONE_CHARGE_AND_ONE_CREDIT = { balancePence: 1000, states: [['succeeded', 'succeeded']] };

const server = setUpAccountServer('2024-01-10T12:00:00Z');
let user;
let card;

beforeEach(async () => {
  ({ user, card } = await server.createUserWithCard());
});

function openTopUp() {
  return server.topUpCard(user, card, 1000, 'pending');
}

test('credits a payment whose webhook was lost', async () => {
  const payment = await openTopUp();
  await server.gateway.setCheckoutState(payment.providerRef, 'succeeded');

  await server.runReconciliation(6);

  expect(await server.getPaymentOutcome(user, card)).toEqual(ONE_CHARGE_AND_ONE_CREDIT);
});

test.each([
  [11, 'pending'],
  [31, 'failed'],
])('after %i minutes leaves an abandoned checkout %s', async (delayMin, state) => {
  await openTopUp();

  await server.runReconciliation(delayMin);

  expect(await server.getPaymentOutcome(user, card)).toEqual({
    balancePence: 0,
    states: [[state, state]],
  });
});

test('fails a payment that never reached the gateway', async () => {
  server.injectException({ methodName: 'createCheckout', timing: 'before' });
  await expect(openTopUp()).rejects.toThrow('503');

  await server.runReconciliation(6);

  expect(await server.getPaymentOutcome(user, card)).toEqual({
    balancePence: 0,
    states: [['failed', undefined]],
  });
});

test('credits a payment whose checkout was never recorded', async () => {
  server.injectException({ methodName: 'createCheckout', timing: 'after' });
  await expect(openTopUp()).rejects.toThrow('503');
  const [payment] = (await server.getAccount(user)).pendingPayments;
  const { providerRef } = await server.gateway.findCheckout(payment.id);
  await expect(server.completeCheckout(providerRef, 'succeeded')).rejects.toThrow('404');

  await server.runReconciliation(6);

  expect(await server.getPaymentOutcome(user, card)).toEqual(ONE_CHARGE_AND_ONE_CREDIT);
});

test.each([
  ['succeeded', 'succeeded'],
  ['pending', 'failed'],
])('settles a card link whose checkout was left %s as %s', async (checkoutState, expectedState) => {
  const { cardLink } = await server.callFunction('addCard', { type: 'contactless' }, user);
  await server.gateway.setCheckoutState(cardLink.providerRef, checkoutState);

  await server.runReconciliation(31);

  expect(await server.callFunction('getCardLink', { cardLinkId: cardLink.id }, user)).toMatchObject(
    {
      cardLink: { state: expectedState },
    },
  );
});

test('refunds a ride that a Travelcard with a lost webhook covers', async () => {
  const payment = await server.buyTravelcard(user, card, { startDate: '2024-01-10' }, 'pending');
  await server.gateway.setCheckoutState(payment.providerRef, 'succeeded');
  await server.recordTaps(card, [buildTap('2024-01-10T12:02:00Z')]);

  await server.runReconciliation(6);

  expect(await server.getAccount(user)).toMatchObject({
    cards: [{ balancePence: 0 }],
    travelcards: [{ state: 'active' }],
  });
});

test('reports a gateway error on one payment and still settles the next', async () => {
  const failingPayment = await server.topUpCard(user, card, 500, 'pending');
  const payment = await openTopUp();
  await server.gateway.setCheckoutState(payment.providerRef, 'succeeded');
  const findCheckout = server.gateway.findCheckout.bind(server.gateway);
  jest
    .spyOn(server.gateway, 'findCheckout')
    .mockImplementation((id) =>
      id === failingPayment.id ? Promise.reject(new Error('timeout')) : findCheckout(id),
    );

  await expect(server.runReconciliation(6)).rejects.toThrow('failed for 1 documents');

  expect(await server.getAccount(user)).toMatchObject({
    cards: [{ balancePence: 1000 }],
    pendingPayments: [failingPayment],
  });
});
