import { buildDisruptions } from '../../src/live-feed/disruptions';
import { requestTransit } from '../requestTransit';

async function fetchStatus(scenario) {
  return (await requestTransit('/status', { scenario }).expect(200)).body;
}

test('without a feed, no line is Good', async () => {
  const { lines } = await fetchStatus(undefined);

  expect(new Set(lines.map(({ severity }) => severity))).toEqual(new Set([null]));
});

test('lists lines worst first, not by severity code', async () => {
  const severities = { bakerloo: 20, central: 9, circle: 6, district: 11, jubilee: 16 };
  const lineStatuses = Object.entries(severities).map(([lineId, severity]) => ({
    lineId,
    severity,
  }));

  const { lines } = await fetchStatus({ lineStatuses });

  expect(lines.slice(0, 6).map(({ statusText }) => statusText)).toEqual([
    'Closed',
    'Part closed',
    'Severe',
    'Minor delays',
    'Service closed',
    'Good',
  ]);
});

test('a line status with no end lasts until the end of the service date', async () => {
  const { lines } = await fetchStatus({ lineStatuses: [{ lineId: 'central', severity: 6 }] });

  expect(lines[0].statuses[0].validityPeriods).toEqual([
    { startsAt: null, endsAt: '2027-01-13T04:30:00+00:00' },
  ]);
});

test('a future closure is not among the station closures', async () => {
  const futureClosure = {
    stationId: 'HUBSRA',
    text: 'Closed.',
    effect: 'closed',
    startsAt: '2027-01-16T04:30:00Z',
  };

  const { stationClosures } = await fetchStatus({
    closedStationIds: ['HUBBRX'],
    notices: [futureClosure],
  });

  expect(stationClosures).toMatchObject([{ stationName: 'Brixton' }]);
});

test('an expired notice is dropped', async () => {
  const notices = [{ stationId: 'HUBSRA', text: 'Queues.', endsAt: '2027-01-12T08:00:00Z' }];

  expect((await fetchStatus({ notices })).stationNotices).toEqual([]);
});

test.each([
  ['No step-free access: faulty lift.', ['HUBBRX-Lift-1'], 'liftOutage'],
  ['No step-free access: faulty lift.', [], 'noStepFreeAccess'],
  ['No step-free access: no staff for the ramp.', ['HUBBRX-Lift-1'], 'noStepFreeAccess'],
])('"%s" with the broken lifts %j has the effect %s', async (text, brokenLiftIds, effect) => {
  const { stationNotices } = await fetchStatus({
    notices: [{ stationId: 'HUBBRX', text }],
    brokenLiftIds,
  });

  expect(stationNotices).toMatchObject([{ effect }]);
});

test('a stale lift feed does not explain a notice of no step-free access', () => {
  const station = { stationId: 'HUBBRX', text: 'No step-free access: faulty lift.' };
  const notice = { ...station, effect: 'noStepFreeAccess', startsAt: null, endsAt: null };
  const snapshots = {
    notices: { data: [notice], updatedAt: '2027-01-12T09:00:00Z' },
    lifts: {
      data: [{ ...station, liftIds: ['HUBBRX-Lift-1'] }],
      updatedAt: '2027-01-12T08:00:00Z',
    },
  };

  const { stationNotices } = buildDisruptions(snapshots, new Date(snapshots.notices.updatedAt));

  expect(stationNotices).toEqual([notice]);
});

describe('GET /lines', () => {
  const scenario = { lineStatuses: [{ lineId: 'n29', severity: 0, reason: 'Diverted.' }] };

  async function fetchLines(lineIds) {
    return (await requestTransit('/lines', { scenario }).query({ lineIds }).expect(200)).body.lines;
  }

  test('gives the status of each requested bus route', async () => {
    expect(await fetchLines('73,n29')).toMatchObject([
      { id: '73', statusText: 'Good' },
      { id: 'n29', reason: 'Diverted.' },
    ]);
  });

  test('ignores case and spaces in an id', async () => {
    expect(await fetchLines('73, N29')).toEqual(await fetchLines('73,n29'));
  });

  test('reports an unknown line as unavailable', async () => {
    expect(await fetchLines('monorail')).toMatchObject([{ severity: null }]);
  });

  test('rejects more than 20 ids', async () => {
    const { body } = await requestTransit(`/lines?lineIds=${Array(21).fill('73')}`).expect(400);

    expect(body.error.message).toMatch(/^lineIds:.*20/);
  });
});
