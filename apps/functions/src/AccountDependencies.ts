import type { Auth, DecodedIdToken } from 'firebase-admin/auth';

import type { Database } from './database/Database';
import type { PaymentGateway } from './payments/PaymentGateway';

export interface AccountDependencies {
  auth: Auth;
  database: Database;
  /** Undefined if no gateway is configured. */
  paymentGateway: PaymentGateway | undefined;
  /** A function that needs a missing secret returns 503. */
  secrets: { cardHashKey: string | undefined; webhookSecret: string | undefined };
  /** The protocols, such as "alight:", to which a checkout may redirect. */
  returnUrlProtocols: string[];
  /** Returns the ISO 3166-1 alpha-2 code for an IP address. */
  findCountry: (address: string | undefined) => string | undefined;
  getNow: () => Date;
}

export type Caller = Pick<DecodedIdToken, 'uid' | 'email'> & { name?: string };

export interface RequestContext<C extends Caller | undefined = Caller> extends AccountDependencies {
  caller: C;
  /** The country of the request, already checked against the region. */
  country: string;
}
