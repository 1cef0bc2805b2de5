import { once } from 'node:events';
import path from 'node:path';

import express from 'express';

import { CachedFeed } from '../../apps/functions/src/live-feed';
import { createTransitApp } from '../../apps/functions/src/transit/createTransitApp';
import { loadNetwork } from '../../apps/functions/src/transit/loadNetwork';
import { FakeLiveFeed } from '../fakes/FakeLiveFeed';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const networksByDirectory = new Map();

/** The built-in network unless `packedDirectory` names another. `npm test` packs it first. */
export function getTestNetwork(packedDirectory = '.data/packed/built-in') {
  if (!networksByDirectory.has(packedDirectory)) {
    networksByDirectory.set(
      packedDirectory,
      loadNetwork(path.resolve(ROOT_DIRECTORY, packedDirectory)),
    );
  }
  return networksByDirectory.get(packedDirectory);
}

/** The real `serveTransit` in this process, with a feed scenario and a clock of its own. */
export async function startTransitServer({ packedDirectory, scenario = {}, now } = {}) {
  const network = getTestNetwork(packedDirectory);
  let clockOffsetMs = 0;
  let transitApp;
  const getNow = () => new Date(Date.now() + clockOffsetMs);

  /** Starts with an empty feed cache, so the next request sees `nextScenario`. */
  function setScenario(nextScenario) {
    const liveFeed = new FakeLiveFeed({ network, getNow, getScenario: () => nextScenario });
    transitApp = createTransitApp({ network, feed: new CachedFeed(liveFeed, getNow), getNow });
  }

  function setNow(isoTime) {
    clockOffsetMs = Date.parse(isoTime) - Date.now();
  }

  setScenario(scenario);
  if (now) setNow(now);
  const server = express()
    .use('/serveTransit', (request, response) => transitApp(request, response))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    setScenario,
    setNow,
    stopServer: () => server.close().closeAllConnections(),
  };
}
