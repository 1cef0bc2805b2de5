import path from 'node:path';

import { resourceIdSchema } from '@alight/core';
import axios from 'axios';
import type { Request, Response } from 'express';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';

import { createFunctions, FUNCTIONS_REGION } from '../../apps/functions/src/createFunctions';
import { parseInput, sendError } from '../../apps/functions/src/http';
import { CachedFeed } from '../../apps/functions/src/live-feed';
import { webhookSchema, type Webhook } from '../../apps/functions/src/payments/handleWebhook';
import { signWebhook } from '../../apps/functions/src/payments/webhookSignature';
import { loadNetwork } from '../../apps/functions/src/transit/loadNetwork';
import { getFunctionsUrl } from '../addresses';
import { renderCheckoutPage } from './checkoutPage';
import { createDevDependencies, DEV_SECRETS } from './devDependencies';
import { createDevLiveFeed, saveFeedScenario } from './feedScenario';

const completeCheckoutSchema = webhookSchema.extend({ providerRef: resourceIdSchema });
const showCheckoutSchema = completeCheckoutSchema.pick({ providerRef: true });

const getNow = () => new Date();

async function deliverWebhook(webhook: Webhook): Promise<void> {
  const rawBody = JSON.stringify(webhook);
  const signatureHeaders = signWebhook(DEV_SECRETS.webhookSecret, rawBody, getNow());
  await axios.post(`${getFunctionsUrl()}/paymentWebhook`, rawBody, {
    headers: { 'Content-Type': 'application/json', ...signatureHeaders },
    proxy: false,
  });
}

function createDevFunction(handleRequest: (request: Request, response: Response) => Promise<void>) {
  return onRequest({ region: FUNCTIONS_REGION }, (request, response) =>
    handleRequest(request, response).catch((error: unknown) => sendError(response, error)),
  );
}

initializeApp();

const network = loadNetwork(path.join(__dirname, 'network'));
const countryDatabasePath = path.join(__dirname, 'dbip-country.mmdb');
const account = createDevDependencies({ countryDatabasePath, getNow, deliverWebhook });

export = {
  ...createFunctions({
    transit: { network, feed: new CachedFeed(createDevLiveFeed(network), getNow), getNow },
    account,
    secretNames: { transit: [], account: [] },
  }),
  setFeedScenario: createDevFunction(async (request, response) => {
    await saveFeedScenario(network, request.body);
    response.json({});
  }),
  showCheckout: createDevFunction(async (request, response) => {
    const { providerRef } = parseInput(showCheckoutSchema, request.query);
    response.send(
      renderCheckoutPage(await account.paymentGateway.getCheckoutByProviderRef(providerRef)),
    );
  }),
  completeCheckout: createDevFunction(async (request, response) => {
    const { providerRef, state } = parseInput(completeCheckoutSchema, request.body);
    await account.paymentGateway.completeCheckout(providerRef, state);
    response.json({});
  }),
};
