import { once } from 'node:events';

import request from 'supertest';

import { startFeedServer } from '../../../../test/support/feedServer';
import { getTestNetwork } from '../../../../test/support/transitServer';
import { CachedFeed, HttpLiveFeed } from '../../src/live-feed';
import { createTransitApp } from '../../src/transit/createTransitApp';
import {
  buildLiftRow,
  buildLineRow,
  buildPrediction,
  LIFTS_PATH,
  NOW,
  OXFORD_CIRCUS,
  RAIL_STATUS_PATH,
} from './feedFixtures';

jest.mock('firebase-functions/logger');

const ARRIVALS_ROUTE = `/stops/${OXFORD_CIRCUS}/arrivals`;
const FIRST_READ_TIME = '2027-01-12T09:00:00+00:00';
const network = getTestNetwork();

let feedServer;
let feed;
let transitServer;
let nowMs;
const getNow = () => new Date(nowMs);

beforeEach(async () => {
  nowMs = Date.parse(NOW);
  feedServer = await startFeedServer();
  feedServer.setResponse(RAIL_STATUS_PATH, [buildLineRow('victoria', { statusSeverity: 6 })]);
  feedServer.setResponse(LIFTS_PATH, [buildLiftRow()]);
  feedServer.setResponse('/Arrivals', [buildPrediction()]);
  feed = new CachedFeed(new HttpLiveFeed({ baseUrl: feedServer.baseUrl, network, getNow }), getNow);
  transitServer = createTransitApp({ network, feed, getNow }).listen(0, '127.0.0.1');
  await once(transitServer, 'listening');
});

afterEach(() => {
  transitServer.close();
  feedServer.stopServer();
});

function advanceClock(seconds) {
  nowMs += seconds * 1000;
}

async function fetchBody(route) {
  return (await request(transitServer).get(route).expect(200)).body;
}

async function planStepFreeJourney() {
  const body = { from: 'HUBBRX', to: '940GZZLUGPK', modes: ['tube'], access: ['stepFreePlatform'] };
  return (await request(transitServer).post('/journeys').send(body).expect(200)).body;
}

describe.each([
  ['hangs', (response) => response.write('[')],
  ['drops the connection', (response) => response.destroy()],
  ['returns 429', (response) => response.writeHead(429).end()],
  ['returns 503', (response) => response.writeHead(503).end()],
  ['returns HTML', (response) => response.end('<html>')],
  ['returns truncated JSON', (response) => response.end('[{"id":')],
  ['returns invalid rows', (response) => response.end('[null,1,{"id":[]}]')],
  ['returns an error object with 200', (response) => response.end('{"httpStatusCode":500}')],
])('when the feed %s', (_description, handleRequest) => {
  const startFault = () => feedServer.setHandler('/', handleRequest);

  test('30 concurrent arrivals requests get timetable times', async () => {
    startFault();

    const bodies = await Promise.all(Array.from({ length: 30 }, () => fetchBody(ARRIVALS_ROUTE)));

    expect(bodies.map(({ arrivals }) => arrivals[0].isLive)).toEqual(Array(30).fill(false));
  });

  test('arrivals keep the last good data, with its time', async () => {
    await fetchBody(ARRIVALS_ROUTE);
    startFault();
    advanceClock(60);

    const { arrivals, updatedAt } = await fetchBody(ARRIVALS_ROUTE);

    expect(updatedAt).toBe(FIRST_READ_TIME);
    expect(arrivals.filter(({ isLive }) => isLive)).toMatchObject([{ secondsAway: 180 }]);
  });

  test('10 concurrent step-free plans succeed, and say that lift status is unavailable', async () => {
    startFault();

    const bodies = await Promise.all(Array.from({ length: 10 }, planStepFreeJourney));

    expect(bodies).toMatchObject(
      Array(10).fill({
        journeys: expect.arrayContaining([expect.anything()]),
        liftStatusUpdatedAt: null,
      }),
    );
  });
});

describe('while the feed keeps failing', () => {
  beforeEach(async () => {
    await fetchBody('/status');
    feedServer.setResponse('/', '', { status: 500 });
  });

  test('status keeps the last good data for five minutes, with its time', async () => {
    advanceClock(300);

    const { lines, updatedAt } = await fetchBody('/status');

    expect([lines[0].statusText, updatedAt]).toEqual(['Severe', FIRST_READ_TIME]);
  });

  test('status older than five minutes is unavailable', async () => {
    advanceClock(301);

    const { lines } = await fetchBody('/status');

    expect(new Set(lines.map(({ statusText }) => statusText))).toEqual(
      new Set(['Status unavailable']),
    );
  });

  test('an old lift outage is kept, and lift status is unavailable', async () => {
    advanceClock(3600);

    expect(await fetchBody('/status')).toMatchObject({
      liftOutages: [{ stationId: 'HUBBRX' }],
      isLiftStatusAvailable: false,
    });
  });
});

test('a feed that omits Mildmay and adds an unknown line leaves Mildmay unavailable', async () => {
  feedServer.setResponse(RAIL_STATUS_PATH, [
    buildLineRow('victoria', { statusSeverity: 10 }),
    buildLineRow('monorail', { statusSeverity: 6 }),
  ]);

  const { lines } = await fetchBody('/status');

  expect(lines.filter(({ id }) => ['mildmay', 'monorail', 'victoria'].includes(id))).toMatchObject([
    { id: 'mildmay', severity: null, statusText: 'Status unavailable' },
    { id: 'victoria', severity: 10 },
  ]);
});

test('a request that never answers times out', async () => {
  feedServer.setHandler(LIFTS_PATH, () => {});
  const httpFeed = new HttpLiveFeed({
    baseUrl: feedServer.baseUrl,
    network,
    getNow,
    timeoutMs: 50,
  });

  await expect(httpFeed.fetchLiftOutages()).rejects.toThrow('timeout after 50 ms');
});

test('the poll after a request that never answers succeeds', async () => {
  feedServer.setHandler('/Arrivals', () => {});
  await feed.findDepartures(OXFORD_CIRCUS);
  feedServer.setResponse('/Arrivals', [buildPrediction()]);
  advanceClock(30);

  expect((await feed.findDepartures(OXFORD_CIRCUS)).data).toHaveLength(1);
});

describe('upstream request count', () => {
  test('concurrent requests share one upstream call', async () => {
    await Promise.all(Array.from({ length: 50 }, () => feed.findDepartures(OXFORD_CIRCUS)));

    expect(feedServer.requests).toHaveLength(1);
  });

  test('a burst across 200 stops stays under the limit, and leaves status its share', async () => {
    const busStops = network.timetable.stops.slice(-200);

    await Promise.all(busStops.map(({ id }) => feed.findDepartures(id)));

    expect((await feed.getDisruptions()).isLiftStatusAvailable).toBe(true);
    expect(feedServer.requests.length).toBeLessThan(50 / 4);
  });

  test.each([
    ['Rate limit exceeded', 89, 1],
    ['Rate limit exceeded', 90, 2],
    ['Invalid app_key is provided.', 600, 1],
  ])(
    'after 429 "%s" with Retry-After 90, a poll at %i s makes %i in all',
    async (body, seconds, requestCount) => {
      feedServer.setResponse('/', body, { status: 429, headers: { 'Retry-After': '90' } });
      await feed.findDepartures(OXFORD_CIRCUS);
      advanceClock(seconds);

      await feed.findDepartures(OXFORD_CIRCUS);

      expect(feedServer.requests).toHaveLength(requestCount);
    },
  );
});
