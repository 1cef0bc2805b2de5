import { getFirestore } from 'firebase-admin/firestore';

import { parseInput } from '../../apps/functions/src/http';
import type { Network } from '../../apps/functions/src/transit/loadNetwork';
import { FakeLiveFeed } from '../../test/fakes/FakeLiveFeed';
import { feedScenarioSchema, type FeedScenario } from '../../test/fakes/feedScenario';
import {
  buildLiftOutages,
  buildLineStatuses,
  buildStationNotices,
} from '../../test/fakes/scenarioDisruptions';
import { buildTypicalDayScenario } from './typicalDayScenario';

// The emulator runs each function in its own process, so the scenario is shared through Firestore.
const SCENARIO_PATH = 'devFeed/scenario';

export function createDevLiveFeed(network: Network): FakeLiveFeed {
  return new FakeLiveFeed({ network, getScenario: readFeedScenario });
}

/** Replaces the scenario with `body`. Throws a `ValidationError` for an id that `network` lacks. */
export async function saveFeedScenario(network: Network, body: unknown): Promise<void> {
  const scenario = parseInput(feedScenarioSchema, body);
  buildLineStatuses(network, scenario);
  buildStationNotices(network, scenario);
  buildLiftOutages(network, scenario);
  await getFirestore().doc(SCENARIO_PATH).set(scenario);
}

async function readFeedScenario(): Promise<FeedScenario> {
  const document = await getFirestore().doc(SCENARIO_PATH).get();
  return document.data() ?? buildTypicalDayScenario(new Date());
}
