import path from 'node:path';

import express from 'express';

import { CachedFeed } from '../../apps/functions/src/live-feed';
import { createTransitApp } from '../../apps/functions/src/transit/createTransitApp';
import { loadNetwork } from '../../apps/functions/src/transit/loadNetwork';
import { BUILT_IN_PACKED_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/support/paths';
import { FakeLiveFeed } from '../fakes/FakeLiveFeed';
import { startLoopbackServer } from './loopbackServer';

const networksByDirectory = new Map();

/** The built-in network unless `packedDirectory` names another. `npm test` packs it first. */
export function getTestNetwork(packedDirectory = BUILT_IN_PACKED_DIRECTORY) {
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
  const server = await startLoopbackServer(
    express().use('/serveTransit', (request, response) => transitApp(request, response)),
  );
  return { ...server, setScenario, setNow };
}
