import { createApiClient, fetchBusStop, fetchStationDetail, stationSchema } from '@alight/core';
import { z } from 'zod';

import { startTransitServer } from '../../../../test/support/transitServer';

jest.mock('firebase-functions/logger');

const GREEN_PARK = '940GZZLUGPK';
const OXFORD_CIRCUS = '940GZZLUOXC';
const JUBILEE_LIFT = '940GZZLUGPK-Lift-2';

let server;
let api;

beforeEach(async () => {
  server = await startTransitServer({ now: '2027-01-12T05:30:00Z' });
  api = createApiClient({ baseUrl: server.baseUrl });
});

afterEach(() => server.stopServer());

function fetchDetail(stationId, scenario = {}) {
  server.setScenario(scenario);
  return fetchStationDetail(api, stationId);
}

async function fetchAlternativeIds(stationId, scenario) {
  const { nearestStepFreeStations } = await fetchDetail(stationId, scenario);
  return nearestStepFreeStations.map(({ id }) => id);
}

test('GET /stations lists TfL and National Rail stations', async () => {
  const { stations } = await api.getJson(
    '/serveTransit/stations',
    z.object({ stations: z.array(stationSchema) }),
  );

  expect(stations.filter(({ name }) => ['Green Park', 'Surbiton'].includes(name))).toMatchObject([
    { zones: [1], lineIds: ['jubilee', 'piccadilly', 'victoria'] },
    { zones: [6], lineIds: ['south-western-railway'] },
  ]);
});

describe('GET /stations/:stationId', () => {
  test('marks only the platforms that a lift fault cuts off', async () => {
    const { platforms } = await fetchDetail(GREEN_PARK, { brokenLiftIds: [JUBILEE_LIFT] });

    expect(
      platforms.filter(({ liftWorking }) => !liftWorking).map(({ platform }) => platform),
    ).toEqual(['Platform 5 · Northbound', 'Platform 6 · Southbound']);
  });

  test('does not call a change step-free while its lift is broken', async () => {
    const { interchangeNotes } = await fetchDetail(GREEN_PARK, { brokenLiftIds: [JUBILEE_LIFT] });

    expect(interchangeNotes).toContain('Victoria to Jubilee: 7 min. Not step-free.');
  });

  test('has no lift status time when the lift feed fails', async () => {
    const detail = await fetchDetail(GREEN_PARK, { failingResources: ['liftOutages'] });

    expect(detail.liftStatusUpdatedAt).toBeNull();
  });

  test('has no lift status time for a station outside the topology', async () => {
    expect((await fetchDetail('910GSURBITN')).liftStatusUpdatedAt).toBeNull();
  });

  test('prefers a live busyness reading', async () => {
    const { station } = await fetchDetail(GREEN_PARK, {
      busyness: [{ stationId: GREEN_PARK, percentOfBaseline: 80 }],
    });

    expect(station).toMatchObject({ busyness: 'veryBusy', isBusynessLive: true });
  });

  test('gives the typical busyness without a reading', async () => {
    const { station } = await fetchDetail(GREEN_PARK, { failingResources: ['busyness'] });

    expect(station).toMatchObject({ busyness: 'quiet', isBusynessLive: false });
  });

  test('reports unknown busyness where there is no data', async () => {
    expect((await fetchDetail('910GSURBITN')).station.busyness).toBe('unknown');
  });

  test('omits a notice that has not started', async () => {
    const notices = [
      { stationId: GREEN_PARK, text: 'Exit only today.' },
      { stationId: GREEN_PARK, text: 'Exit only next week.', startsAt: '2027-01-19T00:00:00Z' },
    ];

    expect((await fetchDetail(GREEN_PARK, { notices })).notices).toMatchObject([
      { text: 'Exit only today.' },
    ]);
  });

  test('names no alternative to a station that is step-free now', async () => {
    expect(await fetchAlternativeIds(GREEN_PARK)).toEqual([]);
  });

  test('names three alternatives once a lift fault cuts off a platform', async () => {
    expect(await fetchAlternativeIds(GREEN_PARK, { brokenLiftIds: [JUBILEE_LIFT] })).toHaveLength(
      3,
    );
  });

  test.each([
    ['a lift fault', { brokenLiftIds: [JUBILEE_LIFT] }],
    ['a closure', { closedStationIds: [GREEN_PARK] }],
  ])('drops an alternative that has %s', async (_title, scenario) => {
    expect(await fetchAlternativeIds(OXFORD_CIRCUS)).toContain(GREEN_PARK);
    expect(await fetchAlternativeIds(OXFORD_CIRCUS, scenario)).not.toContain(GREEN_PARK);
  });

  test('accepts a NaPTAN id in lower case', async () => {
    expect((await fetchDetail('940gzzlubxn')).station.id).toBe('HUBBRX');
  });

  test.each([
    ['an unknown', 404, 'NOWHERE'],
    ['an oversized', 400, 'A'.repeat(500)],
  ])('answers %s stationId with %i', async (_title, status, stationId) => {
    await expect(fetchDetail(stationId)).rejects.toMatchObject({
      status,
      message: expect.stringContaining('stationId'),
    });
  });
});

describe('GET /stops/:stopId', () => {
  test('gives the letter, the direction and the routes', async () => {
    expect(await fetchBusStop(api, '490000002A')).toMatchObject({
      name: 'Acton Town Station',
      letter: 'R',
      towards: 'Northfields',
      lineIds: expect.arrayContaining(['e3']),
    });
  });

  test('describes a stop as its station lists it', async () => {
    const { busStops } = await fetchDetail('940GZZLUACT');

    expect(busStops).toContainEqual(await fetchBusStop(api, '490000002A'));
  });

  test('answers a station id with 404', async () => {
    await expect(fetchBusStop(api, GREEN_PARK)).rejects.toMatchObject({ status: 404 });
  });
});
