import { findJourneyFare } from '../../src/fares';
import { parseWeekTime } from './tapBuilders';

function buildRide(mode, time, stopZones = [], fields = {}) {
  return {
    mode,
    departAt: parseWeekTime(`mon ${time}`),
    fromName: 'A',
    toName: 'B',
    stopZones,
    ...fields,
  };
}

test('a journey with no rides is free', () => {
  expect(findJourneyFare([])).toBe(0);
});

test('consecutive rail rides are one fare, at the time of the first touch-in', () => {
  const rides = [
    buildRide('tube', '09:20', [[2], [1]]),
    buildRide('dlr', '09:40', [[1], [2], [3]]),
  ];

  expect(findJourneyFare(rides)).toBe(390);
});

test('a walk that is no out-of-station interchange splits rail rides into two fares', () => {
  const rides = [
    buildRide('tube', '12:00', [[2]]),
    buildRide('tube', '12:30', [[3]], { startsNewFare: true }),
  ];

  expect(findJourneyFare(rides)).toBe(220 + 220);
});

test('a bus between two rail rides splits them into two fares', () => {
  const rides = [
    buildRide('tube', '12:00', [[2]]),
    buildRide('bus', '12:15'),
    buildRide('tube', '12:30', [[3]]),
  ];

  expect(findJourneyFare(rides)).toBe(220 + 185 + 220);
});

test('two buses within an hour are one fare', () => {
  expect(findJourneyFare([buildRide('bus', '12:00'), buildRide('bus', '12:40')])).toBe(185);
});

test('the cable car is a separate fare', () => {
  expect(
    findJourneyFare([buildRide('tube', '12:00', [[1], [2]]), buildRide('cable-car', '12:30')]),
  ).toBe(310 + 700);
});

test.each([
  ['the inner zone from the centre', [[1], [2], [2, 3]], 310],
  ['the outer zone from the suburbs', [[4], [3], [2, 3]], 230],
  [
    'the cheaper zone if every station is on the boundary',
    [
      [1, 2],
      [1, 2],
    ],
    220,
  ],
])('a boundary station counts in %s', (_, stopZones, expectedPence) => {
  expect(findJourneyFare([buildRide('tube', '12:00', stopZones)])).toBe(expectedPence);
});

test('National Rail with the Tube takes the through scale', () => {
  const rides = [
    buildRide('national-rail', '08:00', [[3], [1]]),
    buildRide('tube', '08:20', [[1]]),
  ];

  expect(findJourneyFare(rides)).toBe(660);
});

test.each([
  ['Farringdon', 1550],
  ['Paddington', 1460],
])('the Elizabeth line from Heathrow to %s costs %i', (toName, expectedPence) => {
  const ride = buildRide('elizabeth-line', '12:00', [[6], [1]], {
    fromName: 'Heathrow Terminal 5',
    toName,
  });

  expect(findJourneyFare([ride])).toBe(expectedPence);
});

test.each([
  ['a station outside the zones', buildRide('elizabeth-line', '12:00', [[1], []])],
  [
    'Heathrow Express',
    buildRide('national-rail', '12:00', [[1], [6]], { lineId: 'heathrow-express' }),
  ],
  ['National Rail beyond zone 6', buildRide('national-rail', '12:00', [[1], [8]])],
  [
    'the Elizabeth line to Heathrow from zone 3',
    buildRide('elizabeth-line', '12:00', [[3], [6]], { toName: 'Heathrow Terminal 4' }),
  ],
])('the fare is unknown for %s', (_, ride) => {
  expect(findJourneyFare([ride])).toBeNull();
});
