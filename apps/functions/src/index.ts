import path from 'node:path';

import { DEFAULT_CHECKOUT_RETURN_URL } from '@alight/core';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './createFunctions';
import { createDatabase } from './database/Database';
import { createCountryFinder } from './http/region';
import { CachedFeed, HttpLiveFeed } from './live-feed';
import { HttpPaymentGateway } from './payments/HttpPaymentGateway';
import { parseSettings } from './settings';
import { loadNetwork } from './transit/loadNetwork';

initializeApp();

const settings = parseSettings(process.env);
const network = loadNetwork(path.join(__dirname, 'network'));
const getNow = () => new Date();

function createLiveFeed(): HttpLiveFeed | undefined {
  const {
    LIVE_FEED_URL: baseUrl,
    LIVE_FEED_KEY: appKey,
    LIVE_FEED_REQUESTS_PER_MINUTE: requestsPerMinute,
  } = settings;
  return baseUrl
    ? new HttpLiveFeed({ baseUrl, appKey, requestsPerMinute, network, getNow })
    : undefined;
}

function createPaymentGateway(): HttpPaymentGateway | undefined {
  const { PAYMENT_GATEWAY_URL: baseUrl, PAYMENT_GATEWAY_KEY: apiKey } = settings;
  return baseUrl && apiKey ? new HttpPaymentGateway({ baseUrl, apiKey }) : undefined;
}

export = createFunctions({
  transit: { network, feed: new CachedFeed(createLiveFeed(), getNow), getNow },
  account: {
    auth: getAuth(),
    database: createDatabase(getFirestore()),
    paymentGateway: createPaymentGateway(),
    secrets: {
      cardHashKey: settings.CARD_HASH_KEY,
      webhookSecret: settings.PAYMENT_WEBHOOK_SECRET,
    },
    returnUrlProtocols: [new URL(DEFAULT_CHECKOUT_RETURN_URL).protocol],
    findCountry: createCountryFinder(path.join(__dirname, 'dbip-country.mmdb')),
    getNow,
  },
  secretNames: {
    transit: ['LIVE_FEED_KEY'],
    account: ['CARD_HASH_KEY', 'PAYMENT_GATEWAY_KEY', 'PAYMENT_WEBHOOK_SECRET'],
  },
});
