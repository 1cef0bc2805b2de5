import { cycleRoutesResponseSchema } from '@alight/core';
import request from 'supertest';

import { startTransitServer } from '../../../../test/support/transitServer';
import { getStation } from '../getStation';

const TUESDAY_MORNING = '2027-06-08T09:00:00+01:00';

let server;
beforeAll(async () => {
  server = await startTransitServer({ now: TUESDAY_MORNING });
});
beforeEach(() => server.setScenario({}));
afterAll(() => server.stopServer());

function postCycleRoutes(body) {
  return request(server.baseUrl)
    .post('/serveTransit/cycle-routes')
    .send({ time: TUESDAY_MORNING, ...body });
}

async function fetchResponse(fromName, toName, overrides = {}) {
  const response = await postCycleRoutes({
    from: getStation(fromName).id,
    to: getStation(toName).id,
    ...overrides,
  }).expect(200);
  return cycleRoutesResponseSchema.parse(response.body);
}

async function listRoutes(fromName, toName, overrides) {
  return (await fetchResponse(fromName, toName, overrides)).routes;
}

describe('Brixton to Liverpool Street', () => {
  test('has three profiles', async () => {
    const routes = await listRoutes('Brixton', 'Liverpool Street');

    expect(routes.map(({ profile }) => profile)).toEqual(['quietest', 'balanced', 'fastest']);
  });

  test('trades time for fewer main roads', async () => {
    const [quietest, , fastest] = await listRoutes('Brixton', 'Liverpool Street');

    expect(quietest.mainRoadShare).toBeLessThan(fastest.mainRoadShare);
    expect(quietest.durationMin).toBeGreaterThan(fastest.durationMin);
  });

  test('has the same journeyHash at another time', async () => {
    const [morningRoute] = await listRoutes('Brixton', 'Liverpool Street');
    const [nightRoute] = await listRoutes('Brixton', 'Liverpool Street', {
      time: '2027-06-09T03:00:00+01:00',
    });

    expect(nightRoute.journeyHash).toBe(morningRoute.journeyHash);
  });
});

describe('Cutty Sark to Island Gardens', () => {
  test('says to push the cycle through the foot tunnel', async () => {
    const [route] = await listRoutes('Cutty Sark', 'Island Gardens');

    expect(route.legs[0].steps.map(({ instruction }) => instruction)).toContain(
      'Get off and push your cycle through Greenwich Foot Tunnel',
    );
  });

  test('goes straight to the tunnel', async () => {
    const [route] = await listRoutes('Cutty Sark', 'Island Gardens');

    expect(route.distanceMeters).toBeLessThan(1000);
  });

  test('has no duplicate route', async () => {
    expect(await listRoutes('Cutty Sark', 'Island Gardens')).toMatchObject([
      { profile: 'balanced' },
    ]);
  });
});

describe('the cycle shuttle', () => {
  async function listShuttleLegs(overrides) {
    const routes = await listRoutes('Charlton', 'Canning Town', overrides);
    expect(routes).not.toEqual([]);
    return routes.flatMap(({ legs }) => legs).filter(({ isShuttle }) => isShuttle);
  }

  test.each([
    ['Charlton', 'Canning Town', 'Millennium Way'],
    ['Canning Town', 'Charlton', 'Seagull Lane'],
  ])('from %s to %s is a leg from %s', async (from, to, stopName) => {
    const [route] = await listRoutes(from, to);

    expect(route.legs).toMatchObject([
      { mode: 'cycle', toName: stopName },
      { isShuttle: true, fromName: stopName },
      { mode: 'cycle' },
    ]);
  });

  test('leaves after the cyclist reaches its stop', async () => {
    const [{ legs }] = await listRoutes('Charlton', 'Canning Town');

    expect(Date.parse(legs[1].departAt)).toBeGreaterThan(Date.parse(legs[0].arriveAt));
  });

  test('is timed backwards from an arrival time', async () => {
    const [route] = await listRoutes('Charlton', 'Canning Town', { timeIs: 'arrive' });

    expect(route.legs[1].isShuttle).toBe(true);
    expect(Date.parse(route.arriveAt)).toBeLessThanOrEqual(Date.parse(TUESDAY_MORNING));
  });

  test.each([
    ['at night', '2027-06-08T23:00:00+01:00'],
    ['on Christmas Day', '2027-12-25T12:00:00+00:00'],
  ])('is omitted %s', async (_description, time) => {
    expect(await listShuttleLegs({ time })).toEqual([]);
  });

  test.each([1, 2, 5])('is omitted when the feed reports severity %i', async (severity) => {
    server.setScenario({ lineStatuses: [{ lineId: 'scs', severity }] });

    expect(await listShuttleLegs()).toEqual([]);
  });

  test('carries a delay that the feed reports', async () => {
    server.setScenario({ lineStatuses: [{ lineId: 'scs', severity: 9, reason: 'Tunnel queues' }] });

    expect((await listShuttleLegs())[0].disruptions).toMatchObject([{ text: 'Tunnel queues' }]);
  });
});

test.each([
  ['Brixton', 'sameLocation'],
  ['Amersham', 'outsideNetwork'],
])('Brixton to %s has no route, with the reason %s', async (to, reason) => {
  expect(await fetchResponse('Brixton', to)).toEqual({ routes: [], reason });
});

test.each([
  [{ to: undefined }, 400, 'to'],
  [{ time: 'tomorrow' }, 400, 'time'],
  [{ from: '48.85,2.35' }, 400, 'from'],
  [{ to: 'nowhere' }, 404, 'to'],
])('%j gets a %i that names %s', async (overrides, status, fieldName) => {
  const response = await postCycleRoutes({
    from: '51.5,-0.1',
    to: '51.52,-0.1',
    ...overrides,
  }).expect(status);

  expect(response.body.error.message).toMatch(new RegExp(`^${fieldName}\\b`));
});
