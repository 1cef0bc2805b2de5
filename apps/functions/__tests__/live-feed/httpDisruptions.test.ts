import { buildLine } from '@alight/core';

import { startFeedServer } from '../../../../test/support/feedServer';
import { getTestNetwork } from '../../../../test/support/transitServer';
import { CachedFeed, HttpLiveFeed } from '../../src/live-feed';
import {
  buildLiftRow,
  buildLineRow,
  buildNoticeRow,
  LIFTS_PATH,
  NOTICES_PATH,
  NOW,
  OXFORD_CIRCUS,
  RAIL_STATUS_PATH,
} from './feedFixtures';

jest.mock('firebase-functions/logger');

let server;
let feed;
beforeEach(async () => {
  server = await startFeedServer();
  feed = new HttpLiveFeed({
    baseUrl: server.baseUrl,
    appKey: 'test-key',
    network: getTestNetwork(),
    getNow: () => new Date(NOW),
  });
});
afterEach(() => server.stopServer());

async function fetchLine(...statusRows) {
  server.setResponse(RAIL_STATUS_PATH, [
    buildLineRow('central', { statusSeverity: 10 }),
    buildLineRow('victoria', ...statusRows),
  ]);
  const { data } = await feed.fetchLineStatuses('rail');
  return buildLine('victoria', data.get('victoria'), NOW);
}

async function fetchNotices(...rows) {
  server.setResponse(NOTICES_PATH, rows);
  return (await feed.fetchStationNotices()).data;
}

function buildRoute(isEntireRouteSection, naptanIds) {
  return {
    isEntireRouteSection,
    routeSectionNaptanEntrySequence: naptanIds.map((naptanId) => ({ stopPoint: { naptanId } })),
  };
}

describe('requests', () => {
  test('send the key as app_key', async () => {
    await feed.fetchLiftOutages();

    expect(server.requests[0].url).toBe('/Disruptions/Lifts/v2?app_key=test-key');
  });

  test("do not use the library's User-Agent", async () => {
    await feed.fetchLiftOutages();

    expect(server.requests[0].headers['user-agent']).toMatch(/^Alight/);
  });

  test('date a cached response by its Age header', async () => {
    server.setResponse(LIFTS_PATH, [], { headers: { Age: '45' } });

    expect((await feed.fetchLiftOutages()).updatedAt).toBe('2027-01-12T08:59:15+00:00');
  });

  test('keep the key out of an error message', async () => {
    server.setResponse(LIFTS_PATH, '', { status: 500 });

    await expect(feed.fetchLiftOutages()).rejects.toThrow(
      /^GET \/Disruptions\/Lifts\/v2 returned HTTP 500$/,
    );
  });
});

describe('line status', () => {
  test('a planned closure is in force by its dates, although isNow is false', async () => {
    const validityPeriods = [
      { fromDate: '2027-01-12T04:30:00Z', toDate: '2027-01-13T01:29:00Z', isNow: false },
    ];

    expect((await fetchLine({ statusSeverity: 4, validityPeriods })).statusText).toBe('Closed');
  });

  test('a suspension that has overrun its toDate is in force while isNow is true', async () => {
    const validityPeriods = [
      { fromDate: '2027-01-12T05:00:00Z', toDate: '2027-01-12T08:00:00Z', isNow: true },
    ];

    expect((await fetchLine({ statusSeverity: 2, validityPeriods })).statusText).toBe('Closed');
  });

  test('a partial route is a section in station ids', async () => {
    const route = buildRoute(false, ['940GZZLUBXN', '940GZZLUSKW']);

    const line = await fetchLine({
      statusSeverity: 3,
      disruption: { affectedRoutes: [route, route] },
    });

    expect(line.statuses[0].affectedSections).toEqual([['HUBBRX', '940GZZLUSKW']]);
  });

  test('entire routes give no section', async () => {
    const affectedRoutes = [buildRoute(true, ['940GZZLUBXN', '940GZZLUSKW'])];

    const line = await fetchLine({ statusSeverity: 6, disruption: { affectedRoutes } });

    expect(line.statuses[0].affectedSections).toEqual([]);
  });

  test('a reason that is a web address becomes detailsUrl', async () => {
    const line = await fetchLine({ statusSeverity: 9, reason: 'https://example.com/delays' });

    expect(line).toMatchObject({
      reason: undefined,
      statuses: [{ detailsUrl: 'https://example.com/delays' }],
    });
  });

  test('a line with an unreadable status is unavailable', async () => {
    expect(
      (await fetchLine({ statusSeverity: 10 }, { statusSeverity: 'bad' })).severity,
    ).toBeNull();
  });
});

describe('station notices', () => {
  test("a notice repeated for each of a hub's stops appears once, on the hub", async () => {
    const notices = await fetchNotices(
      buildNoticeRow(),
      buildNoticeRow({ atcoCode: '940GZZDLSTD' }),
      buildNoticeRow({ atcoCode: 'HUBSRA' }),
    );

    expect(notices.map(({ stationId }) => stationId)).toEqual(['HUBSRA']);
  });

  test('a notice on a shared hub reaches each of its stations', async () => {
    const notices = await fetchNotices(buildNoticeRow({ atcoCode: 'HUBNGW' }));

    expect(notices.map(({ stationName }) => stationName)).toEqual([
      'Greenwich Peninsula',
      'North Greenwich',
    ]);
  });

  test.each([
    ['Closure', 'The station is closed.', 'closed'],
    ['Part Closure', 'No service between Stratford and Epping.', 'information'],
    ['Information', 'No Step Free Access to platform 3.', 'noStepFreeAccess'],
    ['Interchange Message', 'Step free access is not available today.', 'noStepFreeAccess'],
    ['Interchange Message', 'Step-free access is still available.', 'information'],
  ])('type %s with the text "%s" has the effect %s', async (type, description, effect) => {
    expect(await fetchNotices(buildNoticeRow({ type, description }))).toMatchObject([{ effect }]);
  });
});

describe('lift outages', () => {
  test('lift ids are trimmed', async () => {
    server.setResponse(LIFTS_PATH, [buildLiftRow({ disruptedLiftUniqueIds: ['HUBBRX-Lift-1 '] })]);

    expect((await feed.fetchLiftOutages()).data).toMatchObject([
      { stationId: 'HUBBRX', liftIds: ['HUBBRX-Lift-1'] },
    ]);
  });

  test.each([
    ['alone', ['HUBBRX-Lift-9']],
    ['beside a known one', ['HUBBRX-Lift-1', 'HUBBRX-Lift-9']],
  ])(
    'an unknown lift, %s, ends step-free access at its station',
    async (_description, disruptedLiftUniqueIds) => {
      server.setResponse(LIFTS_PATH, [buildLiftRow({ disruptedLiftUniqueIds })]);

      const { stationNotices } = await new CachedFeed(feed, () => new Date(NOW)).getDisruptions();

      expect(stationNotices).toMatchObject([{ stationId: 'HUBBRX', effect: 'noStepFreeAccess' }]);
    },
  );

  test('a body with no valid row is an error, not an absence of faults', async () => {
    server.setResponse(LIFTS_PATH, [{ station: 'HUBBRX' }]);

    await expect(feed.fetchLiftOutages()).rejects.toThrow('all 1 rows are invalid');
  });
});

describe('busyness', () => {
  test('the fraction becomes a percentage', async () => {
    server.setResponse('/crowding', {
      dataAvailable: true,
      percentageOfBaseline: 0.456,
      timeUtc: NOW,
    });

    expect((await feed.fetchBusyness(OXFORD_CIRCUS)).data.percentOfBaseline).toBe(46);
  });

  test('a value of 0 without data is no reading', async () => {
    server.setResponse('/crowding', {
      dataAvailable: false,
      percentageOfBaseline: 0,
      timeUtc: null,
    });

    expect((await feed.fetchBusyness(OXFORD_CIRCUS)).data).toBeNull();
  });
});
