import { onRequest } from 'firebase-functions/https';

import type { AccountDependencies } from './AccountDependencies';
import { createAccountFunctions } from './createAccountFunctions';
import { createTransitApp } from './transit/createTransitApp';
import type { TransitDependencies } from './transit/TransitDependencies';

export const FUNCTIONS_REGION = 'europe-west2';

interface FunctionsOptions {
  transit: TransitDependencies;
  account: AccountDependencies;
  /** The Firebase secrets that each group of functions receives as environment variables. */
  secretNames: { transit: string[]; account: string[] };
}

/** Returns every function, keyed by its deployed name. */
export function createFunctions({ transit, account, secretNames }: FunctionsOptions) {
  const region = FUNCTIONS_REGION;
  return {
    serveTransit: onRequest(
      { region, secrets: secretNames.transit, memory: '1GiB' },
      createTransitApp(transit),
    ),
    ...createAccountFunctions(account, { region, secrets: secretNames.account }),
  };
}
