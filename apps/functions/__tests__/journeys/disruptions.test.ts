import { listLegDisruptions } from '@alight/core';

import {
  BRIXTON,
  buildDependencies,
  GREEN_PARK,
  KINGS_CROSS,
  listLineIds,
  listRides,
  listUsedSiteIds,
  NOW,
  OXFORD_CIRCUS,
  requestJourneys,
  STRATFORD,
} from './requestJourneys';

function requestWithVictoriaStatus(status, options = {}) {
  return requestJourneys(BRIXTON, KINGS_CROSS, options, {
    lineStatuses: [{ lineId: 'victoria', ...status }],
  });
}

describe('line status', () => {
  test.each([1, 2, 4, 16])('severity %i excludes the line', async (severity) => {
    const { journeys } = await requestWithVictoriaStatus({ severity });

    expect(journeys).not.toEqual([]);
    expect(listLineIds(...journeys)).not.toContain('victoria');
  });

  test.each([0, 3, 6, 7, 9, 12])(
    'severity %i flags the journey with its reason',
    async (severity) => {
      const { journeys } = await requestWithVictoriaStatus({ severity, reason: 'Signal failure' });

      expect(journeys[0]).toMatchObject({
        hasDisruption: true,
        legs: [{ disruptions: [{ text: 'Signal failure' }] }],
      });
    },
  );

  test.each([3, 5, 6, 11])(
    'severity %i also offers a journey without the line',
    async (severity) => {
      const { journeys } = await requestWithVictoriaStatus({ severity });

      const alternative = journeys.find(({ labels }) => labels.includes('avoidsDisruption'));
      expect(listLineIds(alternative)).not.toContain('victoria');
    },
  );

  test.each([10, 20])('severity %i changes nothing', async (severity) => {
    expect(await requestWithVictoriaStatus({ severity })).toEqual(
      await requestJourneys(BRIXTON, KINGS_CROSS),
    );
  });

  test('a closed section is avoided while the rest of the line is used', async () => {
    const { journeys } = await requestWithVictoriaStatus({
      severity: 5,
      section: [GREEN_PARK, KINGS_CROSS],
    });

    const victoriaStops = listRides(...journeys).flatMap(({ lineId, stops }) =>
      lineId === 'victoria' ? stops : [],
    );
    expect(victoriaStops.map(({ id }) => id)).toContain(BRIXTON);
    expect(victoriaStops.map(({ id }) => id)).not.toContain(OXFORD_CIRCUS);
  });

  test('a closed section elsewhere on the line does not flag the journey', async () => {
    const { journeys } = await requestWithVictoriaStatus({
      severity: 5,
      section: ['HUBSVS', 'HUBWHC'],
    });

    expect(journeys[0]).toMatchObject({ hasDisruption: false, legs: [{ lineId: 'victoria' }] });
  });

  test.each([
    ['starts after the journey', { startsAt: '2027-02-02T11:00:00Z' }, NOW, true],
    ['starts during the journey', { startsAt: '2027-02-02T10:10:00Z' }, NOW, false],
    ['has no end, on the next day', {}, '2027-02-03T10:00:00Z', true],
  ])('a closure that %s', async (_description, period, time, isLineUsed) => {
    const { journeys } = await requestWithVictoriaStatus({ severity: 2, ...period }, { time });

    expect(listLineIds(...journeys).includes('victoria')).toBe(isLineUsed);
  });
});

describe('stations', () => {
  test('a closed destination is reached from another station', async () => {
    const { journeys } = await requestJourneys(
      BRIXTON,
      OXFORD_CIRCUS,
      {},
      { closedStationIds: [OXFORD_CIRCUS] },
    );

    expect(listUsedSiteIds(...journeys)).not.toContain(OXFORD_CIRCUS);
    expect(journeys[0].legs.at(-1)).toMatchObject({ mode: 'walking', toId: OXFORD_CIRCUS });
  });

  test('trains run through a closed station', async () => {
    const { journeys } = await requestJourneys(
      BRIXTON,
      KINGS_CROSS,
      {},
      { closedStationIds: [OXFORD_CIRCUS] },
    );

    expect(listLineIds(journeys[0])).toEqual(['victoria']);
  });

  test('a notice for the Stratford hub shows on a DLR leg that starts there', async () => {
    const notices = [{ stationId: STRATFORD, text: 'The east entrance is busy.' }];

    const { journeys } = await requestJourneys(
      STRATFORD,
      'HUBLEW',
      { modes: ['dlr'] },
      { notices },
    );

    expect(listRides(journeys[0])[0].disruptions).toMatchObject([
      { kind: 'station', text: notices[0].text },
    ]);
  });
});

describe('a notice that westbound trains will not call', () => {
  const BARONS_COURT = '940GZZLUBSC';
  const scenario = {
    notices: [{ stationId: BARONS_COURT, text: 'Westbound trains will not call at Barons Court.' }],
  };

  test('keeps journeys off the westbound platforms', async () => {
    const { journeys } = await requestJourneys(GREEN_PARK, BARONS_COURT, {}, scenario);

    const westboundArrivals = listRides(...journeys).filter(
      ({ toId, toPlatform }) => toId === BARONS_COURT && toPlatform.startsWith('Westbound'),
    );
    expect(journeys).not.toEqual([]);
    expect(westboundArrivals).toEqual([]);
  });

  test('leaves the eastbound platforms in use', async () => {
    const { journeys } = await requestJourneys(BARONS_COURT, GREEN_PARK, {}, scenario);

    expect(journeys[0].legs).toMatchObject([
      { lineId: 'piccadilly', disruptions: [{ isBlocking: false }] },
    ]);
  });

  test('blocks a journey that was planned before it', async () => {
    const [ride] = listRides((await requestJourneys(GREEN_PARK, BARONS_COURT)).journeys[0]);
    const disruptions = await buildDependencies(scenario).feed.getDisruptions();

    expect(listLegDisruptions(ride, [], { ...disruptions, lines: [] })).toMatchObject([
      { isBlocking: true },
    ]);
  });
});

describe('live departures', () => {
  async function requestAfterCancellation(overrides) {
    const requestFirstRide = async (scenario) =>
      listRides((await requestJourneys(BRIXTON, KINGS_CROSS, {}, scenario)).journeys[0])[0];
    const usualRide = await requestFirstRide({});
    const secondsAway = (Date.parse(usualRide.departAt) - Date.parse(NOW)) / 1000;
    const arrival = {
      stopId: BRIXTON,
      lineId: 'victoria',
      destination: usualRide.towards,
      secondsAway,
      isCancelled: true,
    };
    return {
      usualRide,
      ride: await requestFirstRide({ arrivals: [{ ...arrival, ...overrides }] }),
    };
  }

  test('a cancelled first train is replaced by a later one', async () => {
    const { usualRide, ride } = await requestAfterCancellation({});

    expect(Date.parse(ride.departAt)).toBeGreaterThan(Date.parse(usualRide.departAt));
  });

  test('a cancellation to another destination changes nothing', async () => {
    const { usualRide, ride } = await requestAfterCancellation({ destination: 'Morden' });

    expect(ride).toEqual(usualRide);
  });
});
