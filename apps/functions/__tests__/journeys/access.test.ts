import { listLegDisruptions, listPathLiftIds, UNLISTED_LIFTS_NOTE } from '@alight/core';

import {
  BRIXTON,
  GREEN_PARK,
  KINGS_CROSS,
  listLiftIds,
  listPaths,
  listRides,
  listUsedSiteIds,
  OXFORD_CIRCUS,
  PADDINGTON,
  READING,
  requestJourneys,
  STEP_FREE,
  STRATFORD,
  WEMBLEY_PARK,
  WESTMINSTER,
} from './requestJourneys';

/** The only lift to the Jubilee line at Green Park. */
const GREEN_PARK_LIFT = '940GZZLUGPK-Lift-2';
/** The only lift to the northbound Jubilee line platform at Wembley Park. */
const WEMBLEY_PARK_LIFT = '940GZZLUWYP-Lift-2';
const READING_LIFT = '910GRDNGSTN-Lift-4';

function listPlatforms(journeys) {
  return listRides(...journeys).flatMap(({ boarding, alighting }) =>
    boarding ? [boarding, alighting] : [],
  );
}

describe('access options', () => {
  test.each([
    ['stepFreePlatform', { stairCount: 0, escalatorCount: 0 }],
    ['stepFreeVehicle', { stairCount: 0, escalatorCount: 0 }],
    ['noStairs', { stairCount: 0 }],
    ['noEscalators', { escalatorCount: 0 }],
  ])('%s holds at every entry, change and exit', async (option, expectedCounts) => {
    const paths = listPaths(
      ...(await requestJourneys(OXFORD_CIRCUS, 'HUBWIM', { access: [option] })).journeys,
    );

    expect(paths.length).toBeGreaterThan(2);
    expect(paths).toMatchObject(paths.map(() => expectedCounts));
  });

  test('Oxford Circus allows its level change, although it has no step-free exit', async () => {
    const { journeys } = await requestJourneys(BRIXTON, 'HUBWIJ', {
      ...STEP_FREE,
      modes: ['tube'],
    });

    expect(listRides(journeys[0])[0]).toMatchObject({
      toId: OXFORD_CIRCUS,
      changePath: { lifts: [] },
      exitPath: null,
    });
  });

  test('a step-free journey to Oxford Circus ends on the street', async () => {
    const { journeys } = await requestJourneys(BRIXTON, OXFORD_CIRCUS, STEP_FREE);

    expect(new Set(journeys.map(({ legs }) => legs.at(-1).mode))).toEqual(new Set(['walking']));
  });

  test('without a staff ramp, stepFreeVehicle needs level boarding', async () => {
    const { journeys } = await requestJourneys('HUBRMD', STRATFORD, {
      access: ['stepFreeVehicle'],
      avoidStaffRamp: true,
    });

    expect(
      new Set(listPlatforms(journeys).map(({ boarding }) => boarding.includes('level'))),
    ).toEqual(new Set([true]));
  });

  test("the traveller's largest gap excludes wider platforms", async () => {
    const findWidestGapMm = async (maxGapMm) => {
      const { journeys } = await requestJourneys(KINGS_CROSS, WEMBLEY_PARK, {
        ...STEP_FREE,
        maxGapMm,
        avoidStaffRamp: true,
      });
      return Math.max(...listPlatforms(journeys).map(({ gapMm }) => gapMm));
    };
    const usualGapMm = await findWidestGapMm(undefined);

    expect(await findWidestGapMm(usualGapMm - 1)).toBeLessThan(usualGapMm);
  });

  test('a step-free request offers the journey with the fewest lifts', async () => {
    const { journeys } = await requestJourneys(KINGS_CROSS, WESTMINSTER, {
      ...STEP_FREE,
      modes: ['tube'],
    });

    expect(journeys.find(({ labels }) => labels.includes('fewestLifts')).liftCount).toBeLessThan(
      journeys[0].liftCount,
    );
  });

  test('a stale lift feed gives no lift status time', async () => {
    const response = await requestJourneys(BRIXTON, GREEN_PARK, STEP_FREE, { dataAgeSeconds: 600 });

    expect(response.liftStatusUpdatedAt).toBeNull();
  });
});

describe('a broken lift', () => {
  const scenario = { brokenLiftIds: [GREEN_PARK_LIFT] };

  test('excludes its station and marks the results', async () => {
    const { journeys, adjustments } = await requestJourneys(
      BRIXTON,
      WEMBLEY_PARK,
      STEP_FREE,
      scenario,
    );

    expect(listUsedSiteIds(...journeys)).not.toContain(GREEN_PARK);
    expect(journeys[0].isAdjustedForAccess).toBe(true);
    expect(adjustments).toMatchObject([
      { stationName: 'Green Park', lifts: [{ id: GREEN_PARK_LIFT }] },
    ]);
  });

  test.each([
    ['with only "Avoid escalators"', { access: ['noEscalators'] }],
    ['next week', { ...STEP_FREE, time: '2027-02-09T10:00:00Z' }],
  ])('is avoided %s', async (_description, options) => {
    const listUsedLiftIds = async (feedScenario) =>
      listLiftIds(
        listPaths(
          ...(await requestJourneys(GREEN_PARK, WEMBLEY_PARK, options, feedScenario)).journeys,
        ),
      );

    expect(await listUsedLiftIds({})).toContain(GREEN_PARK_LIFT);
    expect(await listUsedLiftIds(scenario)).not.toContain(GREEN_PARK_LIFT);
  });

  test('at the destination ends the journey from another station', async () => {
    const { journeys } = await requestJourneys(STRATFORD, WEMBLEY_PARK, STEP_FREE, {
      brokenLiftIds: [WEMBLEY_PARK_LIFT],
    });

    expect(listUsedSiteIds(...journeys)).not.toContain(WEMBLEY_PARK);
    expect(journeys[0].legs.at(-1)).toMatchObject({ mode: 'walking', toId: WEMBLEY_PARK });
  });

  test('at a destination with no other stop within 1,500 m ends with a longer walk', async () => {
    const { journeys } = await requestJourneys(WESTMINSTER, '910GIVER', STEP_FREE, {
      brokenLiftIds: ['910GIVER-Lift-1', '910GIVER-Lift-3', '910GIVER-Lift-4'],
    });

    expect(journeys[0].legs.at(-1).distanceMeters).toBeGreaterThan(1500);
  });

  describe('at a destination that has no other stop within a walk', () => {
    const LANGLEY = '910GLANGLEY';
    const requestLangley = () =>
      requestJourneys(WESTMINSTER, LANGLEY, STEP_FREE, {
        brokenLiftIds: [1, 2, 3].map((liftNumber) => `${LANGLEY}-Lift-${liftNumber}`),
      });

    test('leads to a platform that needs no lift', async () => {
      const { journeys } = await requestLangley();

      expect(journeys[0].legs.at(-1)).toMatchObject({
        toId: LANGLEY,
        toPlatform: expect.stringContaining('Platform 4'),
        exitPath: { lifts: [], stairCount: 0 },
      });
    });

    test('gives a partial adjustment', async () => {
      const { adjustments } = await requestLangley();

      expect(adjustments).toMatchObject([{ stationId: LANGLEY, isPartial: true }]);
    });
  });

  test('with no other platform or stop gives the reason liftOutage', async () => {
    const response = await requestJourneys(WESTMINSTER, '910GBNHAM', STEP_FREE, {
      brokenLiftIds: ['910GBNHAM-Lift-1'],
    });

    expect(response).toMatchObject({ journeys: [], reason: 'liftOutage' });
  });

  test('is also avoided when only the alternative to another would need it', async () => {
    const alternative = await requestJourneys(GREEN_PARK, WEMBLEY_PARK, STEP_FREE, scenario);
    const brokenLiftIds = [GREEN_PARK_LIFT, listLiftIds(listPaths(alternative.journeys[0]))[0]];

    const { journeys } = await requestJourneys(GREEN_PARK, WEMBLEY_PARK, STEP_FREE, {
      brokenLiftIds,
    });

    expect(journeys).not.toEqual([]);
    expect(listLiftIds(listPaths(...journeys)).filter((id) => brokenLiftIds.includes(id))).toEqual(
      [],
    );
  });

  test('changes nothing for a journey that uses its station without it', async () => {
    const response = await requestJourneys(BRIXTON, GREEN_PARK, STEP_FREE, scenario);

    expect(response).toEqual(await requestJourneys(BRIXTON, GREEN_PARK, STEP_FREE));
  });

  test('with a working twin is replaced by the twin, and marks nothing', async () => {
    const battersea = '940GZZBPSUST';
    const [usualRide] = listRides(
      (await requestJourneys(battersea, STRATFORD, STEP_FREE)).journeys[0],
    );
    const liftId = usualRide.entryPath.lifts.at(-1).id;

    const [journey] = (
      await requestJourneys(battersea, STRATFORD, STEP_FREE, { brokenLiftIds: [liftId] })
    ).journeys;

    expect(journey.isAdjustedForAccess).toBe(false);
    expect(listRides(journey)[0].fromId).toBe(battersea);
    expect(listLiftIds(listPaths(journey))).not.toContain(liftId);
  });
});

describe('a notice of no step-free access', () => {
  const scenario = {
    notices: [{ stationId: GREEN_PARK, text: 'No step-free access because of staff absence.' }],
  };

  test('excludes the station under any access option', async () => {
    const { journeys } = await requestJourneys(
      BRIXTON,
      GREEN_PARK,
      { access: ['noStairs'] },
      scenario,
    );

    expect(listUsedSiteIds(...journeys)).not.toContain(GREEN_PARK);
    expect(journeys[0].isAdjustedForAccess).toBe(true);
  });

  test('does not exclude the station for other travellers', async () => {
    const { journeys } = await requestJourneys(BRIXTON, GREEN_PARK, {}, scenario);

    expect(listUsedSiteIds(journeys[0])).toContain(GREEN_PARK);
  });
});

describe('lift fallbacks', () => {
  let rides;
  let fallbacks;
  beforeAll(async () => {
    rides = listRides(...(await requestJourneys(BRIXTON, WEMBLEY_PARK, STEP_FREE)).journeys);
    fallbacks = rides.flatMap(({ liftFallbacks }) => liftFallbacks);
  });

  test('cover every lift of every change and exit', () => {
    const paths = rides.flatMap(({ changePath, exitPath }) => changePath ?? exitPath ?? []);

    expect(listLiftIds(fallbacks)).toContain(GREEN_PARK_LIFT);
    expect(listLiftIds(fallbacks).sort()).toEqual(listLiftIds(paths).sort());
  });

  test('are step-free without the lifts that they replace', () => {
    const unusablePaths = fallbacks.flatMap(({ lifts, otherPath, onwardRoute }) =>
      (otherPath ? [otherPath] : listPaths(onwardRoute)).filter(
        (path) =>
          path.stairCount !== 0 ||
          path.escalatorCount !== 0 ||
          path.lifts.some((lift) => lifts.includes(lift)),
      ),
    );

    expect(unusablePaths).toEqual([]);
  });

  test('use a mode that was not requested if there is no other way', async () => {
    const { journeys } = await requestJourneys(KINGS_CROSS, '940GZZLUMHL', {
      ...STEP_FREE,
      modes: ['tube'],
    });

    const [{ onwardRoute }] = listRides(journeys[0]).at(-1).liftFallbacks;
    expect(listRides(onwardRoute).map(({ mode }) => mode)).toContain('bus');
  });

  test('lead from the station of the lift to the destination', () => {
    const { legs } = fallbacks.find((fallback) =>
      listLiftIds([fallback]).includes(GREEN_PARK_LIFT),
    ).onwardRoute;

    expect([legs[0].fromId, legs.at(-1).toId]).toEqual([GREEN_PARK, WEMBLEY_PARK]);
  });
});

describe('an unsurveyed platform', () => {
  const requestWithBrokenLift = (from, to, liftId) =>
    requestJourneys(from, to, STEP_FREE, { brokenLiftIds: [liftId] });

  test('is avoided while a lift that it may need is broken', async () => {
    const usual = await requestJourneys(READING, PADDINGTON, STEP_FREE);

    const { journeys } = await requestWithBrokenLift(READING, PADDINGTON, READING_LIFT);

    expect(listPaths(...usual.journeys).flatMap(listPathLiftIds)).toContain(READING_LIFT);
    expect(listPaths(...journeys).flatMap(listPathLiftIds)).not.toContain(READING_LIFT);
  });

  test("marks the results, but leaves the station's surveyed platforms in use", async () => {
    const { journeys, adjustments } = await requestWithBrokenLift(
      READING,
      PADDINGTON,
      READING_LIFT,
    );

    expect(listUsedSiteIds(...journeys)).toContain(READING);
    expect(adjustments).toMatchObject([{ lifts: [{ id: READING_LIFT }], isPartial: true }]);
  });

  test('is not affected by a lift to the Tube', async () => {
    const response = await requestWithBrokenLift('HUBRMD', 'HUBWAT', 'HUBWAT-Lift-2');

    expect(response.journeys[0].legs.at(-1).exitPath.notes).toContain(UNLISTED_LIFTS_NOTE);
    expect(response).toEqual(await requestJourneys('HUBRMD', 'HUBWAT', STEP_FREE));
  });

  test('blocks an open journey when a lift that it may need fails', async () => {
    const [ride] = listRides(...(await requestJourneys(READING, PADDINGTON, STEP_FREE)).journeys);
    const liftOutages = [{ stationId: READING, liftIds: [READING_LIFT] }];

    const disruptions = listLegDisruptions(ride, STEP_FREE.access, {
      lines: [],
      stationNotices: [],
      liftOutages,
    });

    expect(disruptions).toMatchObject([{ kind: 'lift', isBlocking: true }]);
  });
});
