import { randomUUID } from 'node:crypto';

import { addDays, getLondonDate, MS_PER_MINUTE } from '@alight/core';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccountFunctions } from '../../apps/functions/src/createAccountFunctions';
import { signWebhook } from '../../apps/functions/src/payments/webhookSignature';
import { PROJECT_ID } from '../../dev/addresses';
import { createDevDependencies, DEV_SECRETS } from '../../dev/functions/devDependencies';
import { COUNTRY_DATABASE_PATH } from '../../scripts/support/paths';
import { createAccountClient } from './accountClient';
import { createFunctionsApp } from './createFunctionsApp';
import { injectFault } from './injectFault';
import { startLoopbackServer } from './loopbackServer';
import { createTestOperator, createTestUser } from './testUsers';

/** A Friday evening, after the peak. */
export const DEFAULT_NOW = '2026-11-20T20:00:00Z';

async function startAccountServer(now, databaseId) {
  let nowMs = Date.parse(now);
  const getNow = () => new Date(nowMs);

  const app = express();
  const { baseUrl, stopServer } = await startLoopbackServer(app);
  const client = createAccountClient({ baseUrl, databaseId });

  const createSignature = (webhook) =>
    signWebhook(DEV_SECRETS.webhookSecret, JSON.stringify(webhook), getNow());
  const deliverWebhook = (webhook, receiver = client) =>
    receiver.callFunction('paymentWebhook', webhook, undefined, createSignature(webhook));
  const dependencies = createDevDependencies({
    firestore: getFirestore(databaseId),
    countryDatabasePath: COUNTRY_DATABASE_PATH,
    getNow,
    deliverWebhook,
  });
  const gateway = dependencies.paymentGateway;
  const functions = createAccountFunctions(dependencies, { region: 'europe-west2', secrets: [] });
  const completeCheckout = ({ body }, response) =>
    gateway.completeCheckout(body.providerRef, body.state).then(
      () => response.json({}),
      ({ message }) => response.status(503).json({ error: { message } }),
    );
  app.use(createFunctionsApp({ ...functions, completeCheckout }));

  return {
    ...client,
    dependencies,
    functions,
    gateway,
    stopServer,
    createSignature,
    deliverWebhook,
    createOperator: () => createTestOperator(databaseId),
    advanceClock: (durationMs) => (nowMs += durationMs),
    getBalance: async (user) => (await client.getAccount(user)).cards[0].balancePence,
    getPaymentState: async (user, { id }) =>
      (await client.callFunction('getPayment', { paymentId: id }, user)).payment.state,
    getHistory: (user, card, range = { fromDate: '2026-11-01', toDate: '2026-11-30' }) =>
      client.callFunction('history', { cardId: card.id, ...range }, user),
    /** Returns the balance, and each recent payment's state in Firestore and at the gateway. */
    async getPaymentOutcome(user, card) {
      const todayDate = getLondonDate(getNow());
      const range = { fromDate: addDays(todayDate, -1), toDate: addDays(todayDate, 1) };
      const { payments } = await this.getHistory(user, card, range);
      const states = await Promise.all(
        payments.map(async ({ id, state }) => [state, (await gateway.findCheckout(id))?.state]),
      );
      return { balancePence: await this.getBalance(user), states };
    },
    /** Makes a method of the gateway or the database throw at an `injectFault` position. */
    injectException(faultPoint) {
      const { methodName } = faultPoint;
      injectFault(methodName in gateway ? gateway : dependencies.database, faultPoint, () => {
        throw new Error(`injected fault in ${methodName}`);
      });
    },
    runReconciliation(delayMin) {
      nowMs += delayMin * MS_PER_MINUTE;
      return functions.reconcilePayments.run();
    },
    async createUserWithCard(cardOptions) {
      const user = await createTestUser();
      return { user, card: await client.addCard(user, cardOptions) };
    },
  };
}

/**
 * Registers hooks that serve the account functions in-process, on the Firestore and Auth emulators.
 * The returned object is refilled before each test, with a clock stopped at now. A test can replace
 * any property of its `dependencies`.
 */
export function setUpAccountServer(now = DEFAULT_NOW) {
  // Each file has its own database, since a scheduled function reads every account and the
  // emulator's queries scan a whole collection.
  const server = { databaseId: `test-${randomUUID()}` };
  let adminApp;

  beforeAll(() => {
    adminApp = initializeApp({ projectId: PROJECT_ID });
  });
  beforeEach(async () => {
    Object.assign(server, await startAccountServer(now, server.databaseId));
  });
  afterEach(() => {
    jest.restoreAllMocks();
    server.stopServer();
  });
  afterAll(() => deleteApp(adminApp));
  return server;
}
