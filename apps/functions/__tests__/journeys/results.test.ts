import {
  formatLondonIso,
  formatLondonTime,
  journeysResponseSchema,
  MS_PER_MINUTE,
} from '@alight/core';
import request from 'supertest';

import { createTransitApp } from '../../src/transit/createTransitApp';
import {
  BRIXTON,
  buildDependencies,
  KINGS_CROSS,
  listLineIds,
  listRides,
  NOW,
  OXFORD_CIRCUS,
  PADDINGTON,
  RAIL_MODES,
  READING,
  requestJourneys,
  WESTMINSTER,
} from './requestJourneys';

const BANK = 'HUBBAN';
const HAINAULT = '940GZZLUHLT';
const WATERLOO = 'HUBWAT';

function postJourneys(body) {
  return request(createTransitApp(buildDependencies())).post('/journeys').send(body);
}

function getMinutesBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_MINUTE;
}

describe('POST /journeys', () => {
  const body = {
    from: BRIXTON,
    to: 'HUBHX5',
    time: NOW,
    timeIs: 'depart',
    modes: ['tube', 'bus'],
    access: [],
    isCustom: true,
  };

  test('answers a JourneyRequest with a valid response', async () => {
    const response = await postJourneys(body).expect(200);

    expect(journeysResponseSchema.parse(response.body).journeys[0].legs.at(-1).toId).toBe('HUBHX5');
  });

  test.each([
    ['time', 'tomorrow', 400],
    ['modes', ['boat'], 400],
    ['maxGapMm', -1, 400],
    ['to', 'nowhere', 404],
    ['from', '48.85,2.35', 400],
  ])('names %s when it is %j', async (field, value, status) => {
    const response = await postJourneys({ ...body, [field]: value }).expect(status);

    expect(response.body.error.message).toContain(field);
  });
});

describe('options', () => {
  test('no two have the same lines', async () => {
    const { journeys } = await requestJourneys(KINGS_CROSS, WESTMINSTER);

    const routes = journeys.map((journey) => listLineIds(journey).join());
    expect(routes.length).toBeGreaterThanOrEqual(3);
    expect(routes).toEqual([...new Set(routes)]);
  });

  test('the cheapest is by bus, at one Hopper fare', async () => {
    const { journeys } = await requestJourneys(KINGS_CROSS, WESTMINSTER, {
      modes: ['tube', 'bus'],
    });

    expect(journeys.find(({ labels }) => labels.includes('cheapest')).farePence).toBe(185);
  });

  test('a walk from Bethnal Green to Whitechapel, which is no interchange, costs two fares', async () => {
    const { journeys } = await requestJourneys('HUBWHC', 'HUBCAW', {
      time: '2027-02-02T09:00:00Z',
      timeIs: 'arrive',
      modes: ['overground', 'elizabeth-line'],
    });

    const journey = journeys.find(
      (item) => listLineIds(item).join() === 'weaver,elizabeth' && item.legs.length === 3,
    );
    expect(journey.farePence).toBe(250 + 230);
  });

  test('a slower journey with no change is offered', async () => {
    const { journeys } = await requestJourneys(KINGS_CROSS, WESTMINSTER, { modes: ['tube'] });

    expect(journeys.find(({ labels }) => labels.includes('fewestChanges')).changeCount).toBe(0);
  });

  test.each([
    [BRIXTON, 'HUBHX5', 'victoria,piccadilly'],
    [PADDINGTON, READING, 'elizabeth'],
    ['HUBRMD', 'HUBSRA', 'mildmay'],
  ])('%s to %s offers the slower, cheaper %s', async (from, to, expectedRoute) => {
    const { journeys } = await requestJourneys(from, to);

    expect(journeys.map((journey) => listLineIds(journey).join())).toContain(expectedRoute);
  });

  test('a slower route is offered where the fastest would be the only result', async () => {
    const { journeys } = await requestJourneys('HUBCAW', '940GZZLUUXB', {
      time: '2027-02-02T14:58:00Z',
    });

    expect(journeys.map((journey) => listLineIds(journey).includes('metropolitan'))).toEqual([
      true,
      false,
    ]);
  });

  test('of two journeys that arrive together, the one that leaves later comes first', async () => {
    const {
      journeys: [first, second],
    } = await requestJourneys('940GZZDLABR', 'HUBSRU');

    expect(first.arriveAt).toBe(second.arriveAt);
    expect(first.durationMin).toBeLessThan(second.durationMin);
  });

  test('a much longer way to the same first train is not offered', async () => {
    const { journeys } = await requestJourneys('910GBATRSPK', '910GBROXBRN', {
      time: '2027-02-03T03:00:00Z',
    });

    const maxDurationMin = Math.max(...journeys.map(({ durationMin }) => durationMin));
    expect(maxDurationMin).toBeLessThan(journeys[0].durationMin * 1.4);
  });

  test('the Heathrow Express, which has no zonal fare, comes with a journey that has one', async () => {
    const { journeys } = await requestJourneys(PADDINGTON, 'HUBHX5');

    expect(journeys.slice(0, 2).map(({ farePence }) => farePence)).toEqual([
      null,
      expect.any(Number),
    ]);
  });

  test('no ride is offered that needs more walking than walking all the way', async () => {
    const { journeys } = await requestJourneys(BANK, '940GZZLUMMT');

    expect(listRides(...journeys).filter(({ mode }) => mode === 'tube')).toEqual([]);
  });

  test('no change is offered on top of a direct line', async () => {
    const { journeys } = await requestJourneys(BRIXTON, KINGS_CROSS);

    const victoriaJourneys = journeys.filter((journey) =>
      listLineIds(journey).includes('victoria'),
    );
    expect(victoriaJourneys.map(({ changeCount }) => changeCount)).toEqual([0]);
  });

  test.each(['walking', 'cycle', 'bus'])('%s alone gives a journey by that mode', async (mode) => {
    const { journeys } = await requestJourneys(BRIXTON, WESTMINSTER, { modes: [mode] });

    expect(journeys[0].legs.map((leg) => leg.mode)).toContain(mode);
  });

  test('a cycle route by the shuttle has no Earlier or Later', async () => {
    const { journeys, later } = await requestJourneys('940GZZLUNGW', '940GZZDLRVC', {
      modes: ['cycle'],
    });

    expect(listRides(...journeys)).toMatchObject([{ isShuttle: true }]);
    expect(later).toBeNull();
  });

  test('a short walk comes first, with directions', async () => {
    const { journeys } = await requestJourneys('940GZZLULSQ', '940GZZLUCGN');

    expect(journeys[0].legs).toMatchObject([
      { mode: 'walking', steps: expect.arrayContaining([expect.anything()]) },
    ]);
  });

  test('the duration includes the walks to and from the platforms', async () => {
    const [journey] = (await requestJourneys(BRIXTON, OXFORD_CIRCUS)).journeys;

    expect(journey.durationMin).toBeGreaterThan(journey.legs[0].durationMin + 3);
  });

  test('a slow pace lengthens the walks', async () => {
    const getWalkMin = async (walkingPace) =>
      (await requestJourneys(BRIXTON, OXFORD_CIRCUS, { walkingPace })).journeys[0].walkMin;

    expect(await getWalkMin('slow')).toBeGreaterThan(await getWalkMin('average'));
  });

  test('Bayswater to Edgware Road is two stops, although the Circle line calls there twice', async () => {
    const { journeys } = await requestJourneys(
      '940GZZLUBWT',
      '940GZZLUERC',
      { modes: ['tube'] },
      { lineStatuses: [{ lineId: 'district', severity: 2 }] },
    );

    expect(listRides(journeys[0]).map(({ lineId, stops }) => [lineId, stops.length - 1])).toEqual([
      ['circle', 2],
    ]);
  });

  test('no walk crosses the Thames between Canary Wharf and North Greenwich', async () => {
    const { journeys } = await requestJourneys('51.5003,-0.0085', '51.5002,0.0001', {
      modes: ['walking'],
    });

    expect(journeys[0].legs[0].distanceMeters).toBeGreaterThan(3000);
  });
});

describe('times', () => {
  test("Wednesday 00:10 takes Tuesday's late train", async () => {
    const time = '2027-02-03T00:10:00+00:00';

    const [ride] = listRides((await requestJourneys(OXFORD_CIRCUS, BRIXTON, { time })).journeys[0]);

    expect(ride.lineId).toBe('victoria');
    expect(getMinutesBetween(time, ride.departAt)).toBeLessThan(20);
  });

  test.each([
    '2027-03-28T09:00:00+01:00',
    '2027-10-31T09:00:00+00:00',
    '2027-06-01T04:00:00-04:00',
  ])('%s leaves just after 09:00 in London', async (time) => {
    const { journeys } = await requestJourneys(BRIXTON, OXFORD_CIRCUS, { time });

    expect(formatLondonTime(journeys[0].departAt)).toMatch(/^09:0/);
  });

  test('arrive-by lists the latest workable departure first', async () => {
    const { journeys } = await requestJourneys(KINGS_CROSS, WESTMINSTER, {
      time: NOW,
      timeIs: 'arrive',
    });

    const departures = journeys.map(({ departAt }) => departAt);
    expect(departures).toEqual(departures.toSorted().reverse());
    expect(journeys.filter(({ arriveAt }) => arriveAt > NOW)).toEqual([]);
  });

  test.each([
    ['earlier', -1],
    ['later', 1],
  ])('%s moves the first journey', async (page, expectedSign) => {
    const response = await requestJourneys(BRIXTON, OXFORD_CIRCUS);

    const { journeys } = await requestJourneys(BRIXTON, OXFORD_CIRCUS, response[page]);

    expect(Math.sign(getMinutesBetween(response.journeys[0].departAt, journeys[0].departAt))).toBe(
      expectedSign,
    );
  });

  test.each([
    ['earlier', 'arrive', 'arriveAt', -1],
    ['later', 'depart', 'departAt', 1],
  ])(
    '%s skips no journey that a request in between puts first',
    async (page, timeIs, field, sign) => {
      const requestPage = (when) => requestJourneys('HUBWIM', 'HUBSRA', when);
      const response = await requestPage({ timeIs });
      const time = formatLondonIso(Date.parse(response.journeys[0][field]) + sign * 10_000);

      const { journeys } = await requestPage(response[page]);

      expect(journeys[0].id).toBe((await requestPage({ time, timeIs })).journeys[0].id);
    },
  );

  test.each([
    ['depart', '910GWSUTTON', '910GMDNHEAD', '2027-02-05T00:10:00Z'],
    ['arrive', '910GNBCKNHM', '940GZZLUCWP', '2027-02-05T05:20:00Z'],
  ])('a %s request at night has no overnight wait', async (timeIs, from, to, time) => {
    const { journeys } = await requestJourneys(from, to, { time, timeIs, modes: RAIL_MODES });

    expect(journeys).not.toEqual([]);
    expect(journeys.filter(({ durationMin }) => durationMin > 180)).toEqual([]);
  });

  test('a request at night walks past nearer stops to a night bus', async () => {
    const { journeys } = await requestJourneys('910GHKBG', '940GZZDLWFE', {
      time: '2027-02-03T01:30:00Z',
    });

    expect(journeys[0].legs[0].distanceMeters).toBeGreaterThan(700);
    expect(Date.parse(journeys[0].arriveAt)).toBeLessThan(Date.parse('2027-02-03T05:00:00Z'));
  });

  test('a bank holiday uses the Sunday timetable and says so', async () => {
    const response = await requestJourneys(WATERLOO, BANK, { time: '2027-05-03T09:00:00+01:00' });

    expect(response.isBankHoliday).toBe(true);
    expect(listLineIds(...response.journeys)).not.toContain('waterloo-city');
  });

  test('times from headways are marked approximate', async () => {
    const { journeys } = await requestJourneys(BRIXTON, OXFORD_CIRCUS);

    expect(journeys[0]).toMatchObject({
      isApproximate: true,
      legs: [{ headwayMin: expect.any(Number) }],
    });
  });
});

describe('no journey', () => {
  test('the same origin and destination has its own reason', async () => {
    expect(await requestJourneys(BRIXTON, BRIXTON)).toMatchObject({
      journeys: [],
      reason: 'sameLocation',
    });
  });

  test.each([
    ['christmasDay', { time: '2027-12-25T10:00:00+00:00' }, {}],
    ['modes', { modes: ['dlr'] }, {}],
    ['modes', { modes: [] }, {}],
    ['disruption', { modes: ['tube'] }, { lineStatuses: [{ lineId: 'central', severity: 2 }] }],
  ])(
    'the reason %s comes with a change that gives a journey',
    async (expectedReason, options, scenario) => {
      const { reason, suggestion } = await requestJourneys(BRIXTON, HAINAULT, options, scenario);

      const { journeys } = await requestJourneys(
        BRIXTON,
        HAINAULT,
        { ...options, ...suggestion.options, ...suggestion.when },
        scenario,
      );

      expect(reason).toBe(expectedReason);
      expect(journeys).not.toEqual([]);
    },
  );
});
