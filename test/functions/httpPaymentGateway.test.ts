import * as logger from 'firebase-functions/logger';

import { HttpPaymentGateway } from '../../apps/functions/src/payments/HttpPaymentGateway';
import { setUpAccountServer } from '../support/accountServer';
import { GATEWAY_API_KEY, setUpGatewayServer } from '../support/gatewayServer';

jest.mock('firebase-functions/logger');

const server = setUpAccountServer();
const gatewayServer = setUpGatewayServer(server);
let user;
let card;

function connectGateway(options = {}) {
  server.dependencies.paymentGateway = new HttpPaymentGateway({
    baseUrl: gatewayServer.baseUrl,
    apiKey: GATEWAY_API_KEY,
    ...options,
  });
}

beforeEach(async () => {
  connectGateway();
  ({ user, card } = await server.createUserWithCard());
});

test('opens a checkout for the amount in pence', async () => {
  const payment = await server.topUpCard(user, card, 1000, 'pending');

  expect(await server.gateway.findCheckout(payment.id)).toMatchObject({
    purpose: 'payment',
    amountPence: 1000,
    currency: 'GBP',
    returnUrl: 'alight://checkout-return',
  });
});

test("reads a checkout's state", async () => {
  const { providerRef } = await server.topUpCard(user, card, 1000, 'failed');

  await server.completeCheckout(providerRef, 'succeeded');

  expect(await server.getBalance(user)).toBe(1000);
});

test('finds no checkout for an unknown reference', async () => {
  expect(await server.dependencies.paymentGateway.findCheckout('unknown')).toBeUndefined();
});

test('refunds a checkout', async () => {
  const payment = await server.topUpCard(user, card, 1000);

  await server.dependencies.paymentGateway.refundCheckout(payment.id);

  expect((await server.gateway.findCheckout(payment.id)).state).toBe('refunded');
});

test.each([
  ['never responds', () => new Promise(() => {})],
  ['returns a malformed body', async () => '<html>'],
  [
    'returns a script as redirectUrl',
    async () => ({ providerRef: 'a', state: 'pending', redirectUrl: 'javascript:void(0)' }),
  ],
])('createTopUp returns 503 if the gateway %s', async (_, createCheckout) => {
  connectGateway({ timeoutMs: 300 });
  jest.spyOn(server.gateway, 'createCheckout').mockImplementation(createCheckout);

  await expect(server.topUpCard(user, card, 1000)).rejects.toThrow('createTopUp returned 503');
});

test('a rejected API key is not logged', async () => {
  connectGateway({ apiKey: 'revoked-key' });

  await expect(server.topUpCard(user, card, 1000)).rejects.toThrow('503');

  expect(JSON.stringify(logger.error.mock.lastCall)).toContain('status code 401');
  expect(JSON.stringify(logger.error.mock.lastCall)).not.toContain('revoked-key');
});
