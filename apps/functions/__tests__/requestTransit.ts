import request from 'supertest';

import { FakeLiveFeed } from '../../../test/fakes/FakeLiveFeed';
import { getTestNetwork } from '../../../test/support/transitServer';
import { CachedFeed } from '../src/live-feed';
import { createTransitApp } from '../src/transit/createTransitApp';
import { NOW } from './live-feed/feedFixtures';

/** Sends one GET with a fixed clock. Without a `scenario`, no feed is configured. */
export function requestTransit(route, { scenario, now = NOW } = {}) {
  const network = getTestNetwork();
  const getNow = () => new Date(now);
  const liveFeed = scenario && new FakeLiveFeed({ network, getNow, getScenario: () => scenario });
  return request(createTransitApp({ network, feed: new CachedFeed(liveFeed, getNow), getNow })).get(
    route,
  );
}
