import { startFeedServer } from '../../../../test/support/feedServer';
import { getTestNetwork } from '../../../../test/support/transitServer';
import { HttpLiveFeed } from '../../src/live-feed';
import {
  ACTON_CENTRAL,
  buildBoardRow,
  buildPrediction,
  EDGWARE_ROAD,
  NOW,
  OXFORD_CIRCUS,
} from './feedFixtures';

jest.mock('firebase-functions/logger');

let server;
let feed;
beforeEach(async () => {
  server = await startFeedServer();
  feed = new HttpLiveFeed({
    baseUrl: server.baseUrl,
    network: getTestNetwork(),
    getNow: () => new Date(NOW),
  });
});
afterEach(() => server.stopServer());

async function fetchPredictions(...overrides) {
  server.setResponse('/Arrivals', overrides.map(buildPrediction));
  return (await feed.fetchDepartures(OXFORD_CIRCUS)).data;
}

async function fetchBoard(...overrides) {
  server.setResponse('/ArrivalDepartures?lineIds=mildmay', overrides.map(buildBoardRow));
  return (await feed.fetchDepartures(ACTON_CENTRAL)).data;
}

describe('predictions', () => {
  test('one of six with no time leaves the other five', async () => {
    const validRows = ['1', '2', '3', '4', '5'].map((vehicleId) => ({ vehicleId }));

    expect(await fetchPredictions(...validRows, { expectedArrival: undefined })).toHaveLength(5);
  });

  test('a time can have seven fractional digits', async () => {
    const departures = await fetchPredictions({ expectedArrival: '2027-01-12T09:04:10.1234567Z' });

    expect(departures).toMatchObject([{ expectedAt: '2027-01-12T09:04:10+00:00' }]);
  });

  test('a train listed on two platforms appears once, with only its direction', async () => {
    const otherPlatform = {
      platformName: 'Southbound - Platform 6',
      expectedArrival: '2027-01-12T09:04:59Z',
    };

    expect(await fetchPredictions({}, otherPlatform)).toMatchObject([{ platform: 'Southbound' }]);
  });

  test('trains with no vehicleId stay distinct', async () => {
    expect(
      await fetchPredictions(
        { vehicleId: '' },
        { vehicleId: '', expectedArrival: '2027-01-12T09:05:00Z' },
      ),
    ).toHaveLength(2);
  });

  test('a terminating train is omitted', async () => {
    expect(await fetchPredictions({ destinationNaptanId: OXFORD_CIRCUS })).toEqual([]);
  });

  test.each([
    ['Eastbound - Platform 1', [{ destination: 'Edgware Road via Aldgate' }]],
    ['Westbound - Platform 2', []],
  ])('a Circle train to Edgware Road on its "%s" gives %j', async (platformName, expected) => {
    const ends = { naptanId: EDGWARE_ROAD, destinationNaptanId: EDGWARE_ROAD };

    expect(await fetchPredictions({ ...ends, lineId: 'circle', platformName })).toMatchObject(
      expected,
    );
  });

  test.each([
    [{}, 'Brixton'],
    [{ towards: 'Brixton via Victoria' }, 'Brixton via Victoria'],
    [{ destinationNaptanId: '', destinationName: 'Bedford Rail Station' }, 'Bedford'],
    [
      {
        destinationNaptanId: undefined,
        destinationName: undefined,
        towards: 'Check Front of Train',
      },
      'Check front of train',
    ],
  ])('%j has the destination "%s"', async (overrides, destination) => {
    expect(await fetchPredictions(overrides)).toMatchObject([{ destination }]);
  });

  test.each([
    ['Northbound - Platform 4', 'Platform 4 · Northbound'],
    ['Platform 17', 'Platform 17'],
    ['4b', 'Platform 4B'],
    ['B', 'Platform B'],
    ['Eastbound Platform', 'Eastbound'],
    ['Platform Unknown', ''],
  ])('platformName "%s" reads "%s"', async (platformName, platform) => {
    expect(await fetchPredictions({ platformName })).toMatchObject([{ platform }]);
  });

  test("a bus has its stop's letter as the platform", async () => {
    expect(
      await fetchPredictions({ lineId: '73', platformName: 'B', destinationNaptanId: '' }),
    ).toMatchObject([{ platform: 'B' }]);
  });

  test('a bus destination is spelled as in the timetable', async () => {
    expect(await fetchPredictions({ lineId: '73', destinationName: 'Victoria Stn' })).toMatchObject(
      [{ destination: 'Victoria Station' }],
    );
  });
});

describe('departure boards', () => {
  test('a row takes the line that was requested', async () => {
    expect(await fetchBoard({})).toMatchObject([
      { lineId: 'mildmay', destination: 'Stratford', expectedAt: '2027-01-12T09:07:00+00:00' },
    ]);
  });

  test('repeated rows appear once', async () => {
    expect(await fetchBoard({}, {}, {})).toHaveLength(1);
  });

  test('a train with no departure time is omitted', async () => {
    expect(
      await fetchBoard({
        scheduledTimeOfDeparture: undefined,
        estimatedTimeOfDeparture: undefined,
      }),
    ).toEqual([]);
  });

  test('a cancelled train is marked', async () => {
    expect(await fetchBoard({ departureStatus: 'Cancelled' })).toMatchObject([
      { isCancelled: true },
    ]);
  });

  test('a delayed train with no estimate is marked', async () => {
    expect(await fetchBoard({ estimatedTimeOfDeparture: undefined })).toMatchObject([
      { hasNoEstimate: true },
    ]);
  });
});

test('a failed request for one part of an interchange leaves the other parts', async () => {
  server.setResponse('/ArrivalDepartures', '', { status: 500 });
  server.setResponse('/Arrivals', [buildPrediction({ naptanId: '940GZZLUBLR' })]);

  expect((await feed.fetchDepartures('HUBBHO')).data).toMatchObject([{ lineId: 'victoria' }]);
});
