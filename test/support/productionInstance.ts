import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { DEV_SECRETS } from '../../dev/functions/devDependencies';
import { bundleFunctions, getBundlePath } from '../../scripts/support/functionsBundle';
import { BUILT_IN_PACKED_DIRECTORY, CACHE_DIRECTORY } from '../../scripts/support/paths';
import { ADDRESSES, createAccountClient } from './accountClient';
import { GATEWAY_API_KEY } from './gatewayServer';

const SECRETS = {
  CARD_HASH_KEY: DEV_SECRETS.cardHashKey,
  PAYMENT_GATEWAY_KEY: GATEWAY_API_KEY,
  PAYMENT_WEBHOOK_SECRET: DEV_SECRETS.webhookSecret,
};
/** Overrides the developer's environment, so that no test reaches a real feed or gateway. */
const UNSET_URLS = { LIVE_FEED_URL: '', PAYMENT_GATEWAY_URL: '' };

/**
 * Registers hooks that bundle the production entry. Returns a function that serves the bundle in a
 * child process, on the database of `server`. The process kills itself at `killPoint`, an
 * `injectFault` position on its Firestore client.
 */
export function setUpProductionInstances(server) {
  const outputDirectory = path.join(CACHE_DIRECTORY, `functions-${randomUUID()}`);
  const bundlePath = getBundlePath(outputDirectory);
  const children = [];

  beforeAll(async () => {
    const build = await bundleFunctions('production', BUILT_IN_PACKED_DIRECTORY, outputDirectory);
    await build.dispose();
  });
  // The production entry reads the system clock.
  beforeEach(() => {
    server.advanceClock(Date.now() - server.dependencies.getNow());
  });
  afterAll(async () => {
    for (const child of children) child.kill();
    await rm(outputDirectory, { recursive: true });
  });

  return async function startInstance({ settings, killPoint } = {}) {
    const hostOptions = { bundlePath, databaseId: server.databaseId, killPoint };
    const child = fork(require.resolve('./functionsHost'), [JSON.stringify(hostOptions)], {
      env: { ...process.env, ...SECRETS, ...UNSET_URLS, ...settings },
    });
    children.push(child);
    const exitPromise = once(child, 'exit');
    const [port] = await once(child, 'message');

    return {
      ...createAccountClient({
        baseUrl: `http://127.0.0.1:${port}`,
        defaultHeaders: { 'X-Forwarded-For': ADDRESSES.unitedKingdom },
      }),
      async killProcess() {
        child.kill('SIGKILL');
        await exitPromise;
      },
      getExitSignal: async () => (await exitPromise)[1],
    };
  };
}
