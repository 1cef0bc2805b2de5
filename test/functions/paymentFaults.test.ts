import * as logger from 'firebase-functions/logger';

import { setUpAccountServer } from '../support/accountServer';
import { setUpGatewayServer } from '../support/gatewayServer';
import { injectFault } from '../support/injectFault';
import { setUpProductionInstances } from '../support/productionInstance';

jest.mock('firebase-functions/logger');

const ONE_CHARGE_AND_ONE_CREDIT = { balancePence: 1000, states: [['succeeded', 'succeeded']] };

const server = setUpAccountServer();
const startInstance = setUpProductionInstances(server);
const gatewayServer = setUpGatewayServer(server);
let user;
let card;

beforeEach(async () => {
  ({ user, card } = await server.createUserWithCard());
});

function requestTopUp(client) {
  const body = { cardId: card.id, amountPence: 1000, idempotencyKey: 'key' };
  return client.callFunction('createTopUp', body, user);
}

/** Charges the user at the gateway, and returns a function that delivers the webhook. */
async function chargeTopUp() {
  const { providerRef } = (await requestTopUp(server)).payment;
  await server.gateway.setCheckoutState(providerRef, 'succeeded');
  return (client) => server.deliverWebhook({ providerRef, state: 'succeeded' }, client);
}

async function sendWithException(faultPoint, sendRequest) {
  server.injectException(faultPoint);

  await expect(sendRequest(server)).rejects.toMatchObject({
    cause: { status: 503, code: 'unavailable' },
  });
}

async function sendWithSigkill(faultPoint, sendRequest) {
  const isGatewayCall = faultPoint.methodName in server.gateway;
  const instance = await startInstance({
    settings: { PAYMENT_GATEWAY_URL: gatewayServer.baseUrl },
    killPoint: isGatewayCall ? undefined : faultPoint,
  });
  if (isGatewayCall) injectFault(server.gateway, faultPoint, instance.killProcess);

  await expect(sendRequest(instance)).rejects.toThrow('fetch failed');
  expect(await instance.getExitSignal()).toBe('SIGKILL');
}

describe.each([
  ['a Firestore or gateway error', 'before', sendWithException],
  ['a Firestore or gateway error', 'after', sendWithException],
  ['SIGKILL', 'before', sendWithSigkill],
  ['SIGKILL', 'after', sendWithSigkill],
])('%s %s', (_, timing, sendWithFault) => {
  test.each([
    ['reserving the payment', 'runTransaction', 0],
    ['opening the checkout', 'createCheckout', 0],
    ['recording the checkout', 'runTransaction', 1],
  ])('%s is repaired by a retry', async (_, methodName, callIndex) => {
    await sendWithFault({ methodName, callIndex, timing }, requestTopUp);

    const { payment } = await requestTopUp(server);
    await server.completeCheckout(payment.providerRef, 'succeeded');

    expect(await server.getPaymentOutcome(user, card)).toEqual(ONE_CHARGE_AND_ONE_CREDIT);
  });

  test.each([
    ['a repeated webhook', (deliverWebhook) => deliverWebhook(server)],
    ['reconciliation', () => server.runReconciliation(10)],
  ])('crediting the card is repaired by %s', async (_, repairPayment) => {
    const deliverWebhook = await chargeTopUp();
    await sendWithFault({ methodName: 'runTransaction', timing }, deliverWebhook);

    await repairPayment(deliverWebhook);

    expect(await server.getPaymentOutcome(user, card)).toEqual(ONE_CHARGE_AND_ONE_CREDIT);
  });

  test('refunding a charge that the card cannot take is repaired by a repeated webhook', async () => {
    const deliverWebhook = await chargeTopUp();
    await server.setCardStatus(card, 'blocked');
    await sendWithFault({ methodName: 'refundCheckout', timing }, deliverWebhook);

    await deliverWebhook(server);

    expect(await server.getPaymentOutcome(user, card)).toEqual({
      balancePence: 0,
      states: [['refunded', 'refunded']],
    });
  });
});

test('the log of a fault holds no token, e-mail address or card number', async () => {
  logger.error.mockClear();
  server.injectException({ methodName: 'runTransaction', timing: 'before' });

  await server.sendRequest('addCard', card, user);

  const log = JSON.stringify(logger.error.mock.calls);
  const values = ['injected fault', user.idToken, user.email, card.cardNumber];
  expect(values.filter((value) => log.includes(value))).toEqual(['injected fault']);
});
