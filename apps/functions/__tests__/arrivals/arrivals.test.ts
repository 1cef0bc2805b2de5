import { EDGWARE_ROAD, OXFORD_CIRCUS } from '../live-feed/feedFixtures';
import { requestTransit } from '../requestTransit';

const KENNINGTON = '940GZZLUKNG';
const PIMLICO = '940GZZLUPCO';
const PORTMAN_SQUARE_STOP = '490002121Z';
const SURBITON = '910GSURBITN';
const BRIXTON_TRAIN = { stopId: PIMLICO, lineId: 'victoria', destination: 'Brixton' };

async function fetchBoard(stopId, options) {
  return (await requestTransit(`/stops/${stopId}/arrivals`, options).expect(200)).body;
}

function listValues(arrivals, field) {
  return [...new Set(arrivals.map((arrival) => arrival[field]))].sort();
}

test('live arrivals come soonest first', async () => {
  const scenario = {
    arrivals: [300, 45].map((secondsAway) => ({ ...BRIXTON_TRAIN, secondsAway })),
  };

  const { arrivals } = await fetchBoard(PIMLICO, { scenario });

  expect(arrivals).toMatchObject([
    { secondsAway: 45, isLive: true },
    { secondsAway: 300, isLive: true },
  ]);
});

test('a cancelled train is listed apart from the arrivals', async () => {
  const scenario = { arrivals: [{ ...BRIXTON_TRAIN, secondsAway: 120, isCancelled: true }] };

  expect(await fetchBoard(PIMLICO, { scenario })).toMatchObject({
    arrivals: [],
    cancellations: [{ secondsAway: 120 }],
  });
});

test('without a feed, arrivals come from the timetable', async () => {
  expect(listValues((await fetchBoard(OXFORD_CIRCUS)).arrivals, 'isLive')).toEqual([false]);
});

test('times from the built-in network carry their headway', async () => {
  expect((await fetchBoard(PIMLICO)).arrivals[0].headwayMin).toBeGreaterThan(0);
});

test('a built-in time is approximate even if its service has no headway', async () => {
  const { arrivals } = await fetchBoard('HUBCLJ', { now: '2027-01-13T00:10:00Z' });

  const singleDepartures = arrivals.filter(({ headwayMin }) => headwayMin === undefined);
  expect(listValues(singleDepartures, 'isApproximate')).toEqual([true]);
});

test('a train that loops back to the station says which way it goes', async () => {
  const { arrivals } = await fetchBoard(EDGWARE_ROAD);

  const destinations = listValues(arrivals, 'destination');
  expect(destinations.filter((name) => name.startsWith('Edgware Road'))).toEqual([
    'Edgware Road via Mansion House',
  ]);
});

test('a "via" is shown only until the train has passed it', async () => {
  const { arrivals } = await fetchBoard(KENNINGTON);

  expect(listValues(arrivals, 'destination')).toEqual(
    expect.arrayContaining(['Edgware via Bank', 'Morden']),
  );
});

test('a station is also found by a NaPTAN id, in any case', async () => {
  expect(listValues((await fetchBoard('940gzzlubxn')).arrivals, 'stopId')).toEqual(['HUBBRX']);
});

test('Brixton, a terminus, has northbound departures and no "Brixton" rows', async () => {
  const { arrivals } = await fetchBoard('HUBBRX', { scenario: {} });

  const destinations = listValues(arrivals, 'destination');
  expect(destinations).toContain('Walthamstow Central');
  expect(destinations).not.toContain('Brixton');
});

test("on Wednesday at 00:10, Tuesday's late train to Brixton is listed", async () => {
  const { arrivals } = await fetchBoard(OXFORD_CIRCUS, { now: '2027-01-13T00:10:00Z' });

  expect(arrivals.find(({ destination }) => destination === 'Brixton').secondsAway).toBeLessThan(
    600,
  );
});

test("with no service, the morning's first departure is listed", async () => {
  const { arrivals } = await fetchBoard(PIMLICO, { scenario: {}, now: '2027-01-13T02:30:00Z' });

  expect(arrivals[0]).toMatchObject({
    expectedAt: expect.stringMatching(/^2027-01-13T05:/),
    isLive: false,
  });
});

test("with no service, each line's first departure is listed", async () => {
  const { arrivals } = await fetchBoard('HUBBRX', { now: '2027-01-12T03:00:00Z' });

  expect(listValues(arrivals, 'lineId')).toEqual(['southeastern', 'victoria']);
});

test('a train that continues outside London departs from its last station inside it', async () => {
  const { arrivals } = await fetchBoard(SURBITON);

  expect(listValues(arrivals, 'destination')).toContain('Woking');
});

test('a closed line has no departure until the closure ends', async () => {
  const { arrivals } = await fetchBoard(PIMLICO, {
    scenario: { lineStatuses: [{ lineId: 'victoria', severity: 2 }] },
  });

  expect(arrivals[0].expectedAt).toMatch(/^2027-01-13T05:/);
});

test('a train ends where it meets a closed section', async () => {
  const lineStatuses = [{ lineId: 'victoria', severity: 3, section: ['940GZZLUSKW', 'HUBBRX'] }];

  const { arrivals } = await fetchBoard(PIMLICO, { scenario: { lineStatuses } });

  const southbound = arrivals.filter(({ platform }) => platform.endsWith('Southbound'));
  expect(listValues(southbound, 'destination')).toEqual(['Stockwell']);
});

test('a closed station has no arrivals', async () => {
  expect(
    (await fetchBoard(PIMLICO, { scenario: { closedStationIds: [PIMLICO] } })).arrivals,
  ).toEqual([]);
});

test.each([
  ['live', 0],
  ['scheduled', 600],
])('%s trains are omitted in a direction that does not call', async (_kind, dataAgeSeconds) => {
  const notices = [{ stationId: PIMLICO, text: 'Southbound trains will not call at Pimlico.' }];

  const { arrivals } = await fetchBoard(PIMLICO, { scenario: { notices, dataAgeSeconds } });

  expect(listValues(arrivals, 'platform')).toEqual([expect.stringContaining('Northbound')]);
});

test('a bus stop lists its night routes by day', async () => {
  const { arrivals } = await fetchBoard(PORTMAN_SQUARE_STOP);

  expect(listValues(arrivals, 'lineId')).toContainEqual(expect.stringMatching(/^n\d/));
});

test('a bus stop reports the diversion of one of its routes', async () => {
  const lineStatuses = ['139', '38'].map((lineId) => ({ lineId, severity: 0 }));

  expect(
    (await fetchBoard(PORTMAN_SQUARE_STOP, { scenario: { lineStatuses } })).disruptedLines,
  ).toMatchObject([{ id: '139' }]);
});

test.each([
  ['an unknown', 'NOWHERE', 404],
  ['an oversized', 'X'.repeat(500), 400],
])('%s stopId gets an error that names it', async (_description, stopId, status) => {
  const { body } = await requestTransit(`/stops/${stopId}/arrivals`).expect(status);

  expect(body.error.message).toContain('stopId');
});
