import fc from 'fast-check';

import { getCapProgress, priceTaps, sumPence } from '../../src/fares';
import { MS_PER_MINUTE } from '../../src/time';
import { buildBusTap, buildDailyTaps, buildRailTap, listFares, parseWeekTime } from './tapBuilders';

const PEAK_TIMES = ['07:00', '09:00', '16:30', '18:30'];
const buildCentralTap = (weekTime) => buildRailTap(weekTime, [1, 2]);

function getTotalFare(taps) {
  return sumPence(priceTaps(taps, []).map(({ farePence }) => farePence));
}

describe('daily caps', () => {
  test('the journey that reaches the cap is reduced, and later ones are free', () => {
    expect(listFares(buildDailyTaps(1, PEAK_TIMES, buildCentralTap))).toEqual([
      '360',
      '360',
      '170 dailyCap',
      '0 dailyCap',
    ]);
  });

  test('a day of buses stops at the bus and tram cap', () => {
    expect(getTotalFare(buildDailyTaps(1, PEAK_TIMES, buildBusTap))).toBe(555);
  });

  test('a bus counts towards the zonal cap', () => {
    const taps = [
      buildCentralTap('mon 08:00'),
      buildCentralTap('mon 17:00'),
      buildBusTap('mon 20:00'),
    ];

    expect(listFares(taps).at(-1)).toBe('170 dailyCap');
  });

  test('after a cap, a longer journey costs its extension if that is less than a wider cap', () => {
    const taps = [
      ...buildDailyTaps(1, PEAK_TIMES, buildCentralTap),
      buildRailTap('mon 20:00', [1, 6]),
    ];

    expect(listFares(taps).at(-1)).toBe('250 dailyCap');
  });

  test('the capping day ends at 04:30', () => {
    const taps = [
      ...buildDailyTaps(1, PEAK_TIMES, buildCentralTap),
      buildCentralTap('tue 04:29'),
      buildCentralTap('tue 04:30'),
    ];

    expect(listFares(taps).slice(-2)).toEqual(['0 dailyCap', '310']);
  });

  test.each([
    ['from 09:30 stop at the off-peak cap', ['09:30', '12:00', '16:00', '18:00'], 1630],
    ['before 09:30 stop at the anytime cap', ['06:30', '08:00', '09:29', '18:00'], 2330],
  ])('zones 1-9 journeys %s', (_, times, expectedPence) => {
    expect(
      getTotalFare(buildDailyTaps(1, times, (weekTime) => buildRailTap(weekTime, [1, 9]))),
    ).toBe(expectedPence);
  });

  test.each([
    ['the cable car', { mode: 'cable-car' }, 700],
    ['a maximum fare', { exit: null }, 940],
  ])('%s is charged on top of the cap', (_, fields, expectedPence) => {
    const taps = [
      ...buildDailyTaps(1, PEAK_TIMES, buildCentralTap),
      buildRailTap('mon 12:00', [1], fields),
    ];

    expect(getTotalFare(taps)).toBe(890 + expectedPence);
  });
});

describe('weekly caps', () => {
  test('five capped days leave 20p to the weekly cap', () => {
    expect(listFares(buildDailyTaps(6, PEAK_TIMES, buildCentralTap)).slice(20, 22)).toEqual([
      '20 weeklyCap',
      '0 weeklyCap',
    ]);
  });

  test('a week of buses stops at the bus and tram cap', () => {
    expect(getTotalFare(buildDailyTaps(7, PEAK_TIMES, buildBusTap))).toBe(2610);
  });

  test('the week restarts on Monday', () => {
    const nextMondayTap = buildRailTap('mon 08:00', [1, 2], { at: parseWeekTime('mon 08:00', 1) });

    expect(
      listFares([...buildDailyTaps(7, PEAK_TIMES, buildCentralTap), nextMondayTap]).at(-1),
    ).toBe('360');
  });
});

describe('any week of taps', () => {
  const zoneArbitrary = fc.integer({ min: 1, max: 9 });
  const tapArbitrary = fc
    .tuple(
      fc.nat(7 * 24 * 60 - 1),
      fc.constantFrom('tube', 'national-rail', 'bus'),
      zoneArbitrary,
      zoneArbitrary,
    )
    .map(([offsetMin, mode, ...zones]) => {
      const at = new Date(
        Date.parse(parseWeekTime('mon 04:30')) + offsetMin * MS_PER_MINUTE,
      ).toISOString();
      return buildRailTap('mon 04:30', zones, { at, mode });
    });
  const tapsArbitrary = fc.uniqueArray(tapArbitrary, {
    selector: (tap) => tap.at,
    maxLength: 60,
    size: 'max',
  });

  function assertProperty(assertTaps) {
    fc.assert(fc.property(tapsArbitrary, assertTaps), { seed: 1, numRuns: 25 });
  }

  test('has no fare below zero or above its single fare', () => {
    assertProperty((taps) => {
      for (const tap of priceTaps(taps, [])) {
        expect(tap.farePence).toBeGreaterThanOrEqual(0);
        expect(tap.farePence).toBeLessThanOrEqual(getTotalFare([tap]));
      }
    });
  });

  test('costs at most the zones 1-9 weekly cap', () => {
    assertProperty((taps) => expect(getTotalFare(taps)).toBeLessThanOrEqual(11_640));
  });

  test('has the same fares in any order of arrival', () => {
    assertProperty((taps) => expect(listFares(taps.toReversed())).toEqual(listFares(taps)));
  });
});

describe('getCapProgress', () => {
  function getProgress(taps, weekTime) {
    return getCapProgress(priceTaps(taps, []), parseWeekTime(weekTime));
  }

  test('measures today and this week against the cap for the zones travelled', () => {
    const taps = [
      buildRailTap('mon 08:00', [1, 3]),
      buildCentralTap('tue 08:00'),
      buildCentralTap('tue 17:00'),
    ];

    expect(getProgress(taps, 'tue 18:00')).toEqual({
      daily: { outerZone: 2, capPence: 890, spentPence: 720, remainingPence: 170 },
      weekly: { outerZone: 3, capPence: 5250, spentPence: 1110, remainingPence: 4140 },
    });
  });

  test('uses the bus and tram cap on a day without rail', () => {
    expect(getProgress([buildBusTap('mon 08:00')], 'mon 09:00').daily).toMatchObject({
      outerZone: null,
      capPence: 555,
    });
  });

  test('uses the off-peak cap where it is the cheaper one', () => {
    expect(getProgress([buildRailTap('sat 12:00', [1, 9])], 'sat 13:00').daily.capPence).toBe(1630);
  });

  test('uses zones 1-2 before the first journey', () => {
    expect(getProgress([], 'mon 09:00').daily).toEqual({
      outerZone: 2,
      capPence: 890,
      spentPence: 0,
      remainingPence: 890,
    });
  });

  test('ignores the cable car and maximum fares', () => {
    const taps = [
      buildRailTap('mon 08:00', [], { mode: 'cable-car' }),
      buildRailTap('mon 09:00', [1], { exit: null }),
    ];

    expect(getProgress(taps, 'mon 10:00').daily.spentPence).toBe(0);
  });

  test('does not show rail as free once the weekly bus and tram cap is reached', () => {
    const taps = buildDailyTaps(5, ['08:00', '12:00', '17:00'], buildBusTap);

    expect(getProgress(taps, 'sat 10:00')).toMatchObject({
      daily: { outerZone: 2, remainingPence: 890 },
      weekly: { outerZone: null, remainingPence: 0 },
    });
  });

  test('leaves nothing to pay today once the weekly cap is reached', () => {
    expect(
      getProgress(buildDailyTaps(6, PEAK_TIMES, buildCentralTap), 'sun 10:00').daily.remainingPence,
    ).toBe(0);
  });
});
