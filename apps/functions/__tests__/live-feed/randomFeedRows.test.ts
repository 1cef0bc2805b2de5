import {
  arrivalsResponseSchema,
  networkStatusSchema,
  RAIL_LINES,
  stationDetailSchema,
} from '@alight/core';
import fc from 'fast-check';
import request from 'supertest';

import { startFeedServer } from '../../../../test/support/feedServer';
import { getTestNetwork } from '../../../../test/support/transitServer';
import { CachedFeed, HttpLiveFeed } from '../../src/live-feed';
import { createTransitApp } from '../../src/transit/createTransitApp';
import {
  ACTON_CENTRAL,
  buildBoardRow,
  buildLiftRow,
  buildLineRow,
  buildNoticeRow,
  buildPrediction,
  LIFTS_PATH,
  NOTICES_PATH,
  NOW,
  OXFORD_CIRCUS,
  RAIL_STATUS_PATH,
} from './feedFixtures';

jest.mock('firebase-functions/logger');

const EXTREME_TIMES = [
  '0000-01-01T00:00:00+01:00',
  '9999-12-31T23:59:59Z',
  '9999-12-31T23:59:59-01:00',
];
const PERIOD = { fromDate: NOW, toDate: '2027-01-13T09:00:00Z' };
const LINE_ROWS = RAIL_LINES.map(({ id }) =>
  buildLineRow(id, { statusSeverity: 6, reason: 'Signal failure.', validityPeriods: [PERIOD] }),
);
const CROWDING = { dataAvailable: true, percentageOfBaseline: 0.5, timeUtc: NOW };

const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(...EXTREME_TIMES));

let feedServer;

beforeEach(async () => {
  feedServer = await startFeedServer();
});
afterEach(() => feedServer.stopServer());

function requestWithEmptyCache(route) {
  const network = getTestNetwork();
  const getNow = () => new Date(NOW);
  const feed = new CachedFeed(
    new HttpLiveFeed({ baseUrl: feedServer.baseUrl, network, getNow }),
    getNow,
  );
  return request(createTransitApp({ network, feed, getNow })).get(route);
}

/** Replaces about one value in six, at any depth of `body`. */
function createBodyArbitrary(body) {
  if (Array.isArray(body)) return fc.tuple(...body.map(createBodyArbitrary));
  if (typeof body !== 'object') return fc.constant(body);
  const fields = Object.entries(body).map(([name, value]) => [
    name,
    fc.oneof(
      { arbitrary: createBodyArbitrary(value), weight: 5 },
      { arbitrary: valueArbitrary, weight: 1 },
    ),
  ]);
  return fc.record(Object.fromEntries(fields));
}

function repeatRow(row) {
  return Array(30).fill(row);
}

test.each([
  [RAIL_STATUS_PATH, '/status', LINE_ROWS, networkStatusSchema],
  [NOTICES_PATH, '/status', repeatRow(buildNoticeRow(PERIOD)), networkStatusSchema],
  [LIFTS_PATH, '/status', repeatRow(buildLiftRow()), networkStatusSchema],
  [
    '/Arrivals',
    `/stops/${OXFORD_CIRCUS}/arrivals`,
    repeatRow(buildPrediction()),
    arrivalsResponseSchema,
  ],
  [
    '/ArrivalDepartures',
    `/stops/${ACTON_CENTRAL}/arrivals`,
    repeatRow(buildBoardRow()),
    arrivalsResponseSchema,
  ],
  ['/crowding', `/stations/${OXFORD_CIRCUS}`, CROWDING, stationDetailSchema],
])("random values in the feed's %s leave %s valid", (feedPath, route, validBody, responseSchema) =>
  fc.assert(
    fc.asyncProperty(createBodyArbitrary(validBody), async (feedBody) => {
      feedServer.setResponse(feedPath, feedBody);

      const { body } = await requestWithEmptyCache(route).expect(200);

      expect(responseSchema.safeParse(body).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 15, endOnFailure: true },
  ),
);
