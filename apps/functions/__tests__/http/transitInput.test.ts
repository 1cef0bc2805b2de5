import { assertRandomInputIsHandled } from '../../../../test/support/randomInput';
import { startTransitServer } from '../../../../test/support/transitServer';

const NOW = '2027-01-12T09:00:00Z';
const ENDPOINTS = { from: '940GZZLUGPK', to: '940GZZLUWSM', time: NOW, timeIs: 'depart' };
const EXTREME_VALUES = [
  '2000-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59-23:59',
  '90,180',
  '51.5,0.5',
  '&',
  90,
  -90,
  5e-324,
];

/** A valid input for each route that takes one. */
const INPUTS_BY_ROUTE = {
  'GET /stations/:stationId': { stationId: '940GZZLUGPK' },
  'GET /stops/:stopId': { stopId: '490000093PB' },
  'GET /stops/:stopId/arrivals': { stopId: '940GZZLUGPK' },
  'GET /lines': { lineIds: '73' },
  'GET /locations?query': { query: 'green park' },
  'GET /locations?lat': { lat: 51.5, lon: -0.14 },
  'GET /geography': {
    minLat: 51.5,
    minLon: -0.14,
    maxLat: 51.51,
    maxLon: -0.13,
    metersPerPixel: 5,
  },
  'POST /cycle-routes': ENDPOINTS,
  'POST /journeys': {
    ...ENDPOINTS,
    modes: ['tube'],
    access: ['noStairs'],
    maxGapMm: 85,
    maxStepMm: 50,
    avoidStaffRamp: false,
    walkingPace: 'slow',
    isCustom: true,
  },
};

let server;

beforeAll(async () => {
  server = await startTransitServer({ now: NOW });
});

afterAll(() => server.stopServer());

async function sendRequest(path, body = undefined) {
  const response = await fetch(`${server.baseUrl}/serveTransit${path}`, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  return { status: response.status, ...(await response.json()).error };
}

function sendInput(route, input) {
  const [method, pathPattern] = route.split(/[ ?]/);
  if (method === 'POST') {
    return sendRequest(pathPattern, JSON.stringify(input));
  }
  const parameters = new URLSearchParams(
    Object.entries(input).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const path = pathPattern.replace(/:(\w+)/, (_, name) => encodeURIComponent(parameters.get(name)));
  return sendRequest(`${path}?${parameters}`);
}

test.each(Object.keys(INPUTS_BY_ROUTE))(
  '%s never returns a 5xx for a random value in any field',
  (route) =>
    assertRandomInputIsHandled({
      buildInput: () => INPUTS_BY_ROUTE[route],
      sendInput: (input) => sendInput(route, input),
      randomCount: 50,
      extraValues: EXTREME_VALUES,
    }),
);

describe.each(['/journeys', '/cycle-routes'])('POST %s', (path) => {
  test('returns 413 for an oversized body', async () => {
    expect(await sendRequest(path, JSON.stringify({ from: 'x'.repeat(1_000_000) }))).toMatchObject({
      status: 413,
      code: 'payloadTooLarge',
    });
  });

  test.each(['{"from":', '[1]', ''])('returns 400 for the body %p', async (body) => {
    expect(await sendRequest(path, body)).toMatchObject({ status: 400, code: 'invalidRequest' });
  });
});

test('a malformed percent-encoding is a 400', async () => {
  expect(await sendRequest('/stations/%E0%A4%A')).toMatchObject({
    status: 400,
    code: 'invalidRequest',
  });
});

test('an unknown route is a 404 that names it', async () => {
  expect(await sendRequest('/journeys')).toMatchObject({
    status: 404,
    message: 'no route matches GET /journeys',
  });
});
