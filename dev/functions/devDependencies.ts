import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { AccountDependencies } from '../../apps/functions/src/AccountDependencies';
import { createDatabase } from '../../apps/functions/src/database/Database';
import { createCountryFinder } from '../../apps/functions/src/http/region';
import type { Webhook } from '../../apps/functions/src/payments/handleWebhook';
import { FakePaymentGateway } from '../../test/fakes/FakePaymentGateway';
import { getFunctionsUrl } from '../addresses';

export const DEV_SECRETS = {
  cardHashKey: 'dev-card-hash-key',
  webhookSecret: 'dev-webhook-secret',
};

/** The emulator adds no X-Forwarded-For header, so a request without one gets this country. */
export const DEFAULT_COUNTRY = 'GB';

interface DevDependencyOptions {
  firestore?: Firestore;
  countryDatabasePath: string;
  getNow: () => Date;
  deliverWebhook: (webhook: Webhook) => Promise<unknown>;
}

export interface DevDependencies extends AccountDependencies {
  paymentGateway: FakePaymentGateway;
}

/** Requires an initialized Admin SDK app. */
export function createDevDependencies({
  firestore = getFirestore(),
  countryDatabasePath,
  getNow,
  deliverWebhook,
}: DevDependencyOptions): DevDependencies {
  const findCountry = createCountryFinder(countryDatabasePath);
  // dev/start.ts sets DEV_HOSTNAME to this computer's LAN address, which a phone can reach.
  const checkoutPageUrl = `${getFunctionsUrl(process.env.DEV_HOSTNAME)}/showCheckout`;
  return {
    auth: getAuth(),
    database: createDatabase(firestore),
    paymentGateway: new FakePaymentGateway({ firestore, checkoutPageUrl, getNow, deliverWebhook }),
    secrets: DEV_SECRETS,
    // A development build, Expo Go and the browser preview.
    returnUrlProtocols: ['alight:', 'exp:', 'http:'],
    findCountry: (address) => (address === undefined ? DEFAULT_COUNTRY : findCountry(address)),
    getNow,
  };
}
