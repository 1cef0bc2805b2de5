import { deleteApp, initializeApp } from 'firebase-admin/app';

import { handleWebhook } from '../../apps/functions/src/payments/handleWebhook';
import { COUNTRY_DATABASE_PATH } from '../../scripts/support/paths';
import { PROJECT_ID } from '../addresses';
import {
  createDevDependencies,
  DEFAULT_COUNTRY,
  type DevDependencies,
} from '../functions/devDependencies';
import { seedCards } from './seedCards';
import { COMMUTER_LOGIN, EMPTY_LOGIN, type TestLogin } from './testLogins';

/** Creates the test logins in freshly started emulators, which the environment must point to. */
export async function seedTestLogins(): Promise<TestLogin[]> {
  const app = initializeApp({ projectId: PROJECT_ID });
  const dependencies: DevDependencies = createDevDependencies({
    countryDatabasePath: COUNTRY_DATABASE_PATH,
    getNow: () => new Date(),
    deliverWebhook: (webhook) => handleWebhook(dependencies, webhook),
  });
  const createUser = ({ email, password, name }: TestLogin) =>
    dependencies.auth.createUser({ email, password, displayName: name });

  await createUser(EMPTY_LOGIN);
  await seedCards({
    ...dependencies,
    caller: await createUser(COMMUTER_LOGIN),
    country: DEFAULT_COUNTRY,
  });
  await deleteApp(app);
  return [COMMUTER_LOGIN, EMPTY_LOGIN];
}
