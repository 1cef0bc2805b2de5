import path from 'node:path';

import { lock } from 'proper-lockfile';

import { getFunctionsUrl } from '../../dev/addresses';
import { callEmulatorApi } from './jsonRequests';

const LOCK_PATH = path.resolve(__dirname, '../../.cache/emulator-feed');
const LOCK_OPTIONS = {
  realpath: false,
  stale: 60_000,
  retries: { forever: true, factor: 1, minTimeout: 250 },
};

/** The emulator has one feed and test files run in parallel. Returns the release function. */
export function lockEmulatorFeed() {
  return lock(LOCK_PATH, LOCK_OPTIONS);
}

export function setEmulatorScenario(scenario) {
  return callEmulatorApi(`${getFunctionsUrl()}/setFeedScenario`, scenario);
}
