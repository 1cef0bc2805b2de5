import { findTravelcardAdvice, getTravelcardEndDate, getTravelcardPrice } from '../../src/fares';
import { buildDailyTaps, buildRailTap, parseWeekTime } from './tapBuilders';

test.each([
  ['d7', '2027-01-18', '2027-01-24'],
  ['monthly', '2027-01-18', '2027-02-17'],
  ['monthly', '2027-01-31', '2027-02-27'],
  ['annual', '2027-03-01', '2028-02-29'],
])('a %s Travelcard from %s ends on %s', (duration, startDate, expected) => {
  expect(getTravelcardEndDate(startDate, duration)).toBe(expected);
});

test.each([
  ['1-1', 'd7', 4470],
  ['1-3', 'monthly', 20_160],
  ['1-9', 'annual', 465_600],
])('zones %s, %s, costs %i', (zones, duration, expectedPence) => {
  expect(getTravelcardPrice({ zones, duration, startDate: '2027-01-18' })).toBe(expectedPence);
});

describe('findTravelcardAdvice', () => {
  const now = parseWeekTime('wed 12:00', 2);
  const selection = { zones: '1-2', duration: 'd7', startDate: '2027-03-01' };

  function buildHistory({
    weekOffsets = [0, 1],
    dayCount = 5,
    times = ['08:00', '17:00'],
    zones = [1, 2],
  } = {}) {
    return weekOffsets.flatMap((weekOffset) =>
      buildDailyTaps(dayCount, times, (weekTime) =>
        buildRailTap(weekTime, zones, { at: parseWeekTime(weekTime, weekOffset) }),
      ),
    );
  }

  test('pay as you go is cheaper for ten peak journeys a week', () => {
    expect(findTravelcardAdvice(buildHistory(), selection, now)).toEqual({
      payAsYouGoPence: 3600,
      travelcardPence: 4470,
      savingPence: -870,
      weekCount: 2,
    });
  });

  test('a monthly Travelcard is cheaper than reaching the cap every week', () => {
    const taps = buildHistory({ dayCount: 7 });

    const advice = findTravelcardAdvice(taps, { ...selection, duration: 'monthly' }, now);

    expect(advice.savingPence).toBe(Math.round((4470 * 31) / 7) - 17_170);
  });

  test("adds the extension fares beyond the Travelcard's zones", () => {
    const advice = findTravelcardAdvice(buildHistory({ zones: [1, 3] }), selection, now);

    expect(advice.travelcardPence).toBe(4470 + 10 * 230);
  });

  test('leaves out the unfinished current week', () => {
    const taps = [...buildHistory(), ...buildHistory({ weekOffsets: [2], dayCount: 1 })];

    expect(findTravelcardAdvice(taps, selection, now).payAsYouGoPence).toBe(3600);
  });

  test.each([
    ['no taps', { weekOffsets: [] }],
    ['one complete week', { weekOffsets: [1] }],
    ['fewer than ten taps', { dayCount: 2 }],
  ])('gives no advice for %s', (_, options) => {
    expect(findTravelcardAdvice(buildHistory(options), selection, now)).toBeUndefined();
  });
});
