import layout from '../../../../data/layout.json';
import { getTestNetwork } from '../../../../test/support/transitServer';
import { getStation } from '../getStation';

const { stations, timetable } = getTestNetwork();
const stepFree = stations.getAccess('stepFree');

function getStopId(stationName, lineId, direction = '') {
  return getStation(stationName).platforms.find(
    ({ lineIds, platform }) => lineIds.includes(lineId) && platform.includes(direction),
  ).stopId;
}

test('every NaPTAN id of the map resolves to its station', () => {
  const mismatches = layout.stations.filter(({ id, naptanIds }) =>
    naptanIds.some((naptanId) => stations.findStationByNaptanId(naptanId)?.id !== id),
  );

  expect(mismatches).toEqual([]);
});

test('every platform of the timetable has an entry and an exit', () => {
  const access = stations.getAccess('unrestricted');

  const isolatedPlatforms = timetable.stops.filter(
    ({ id, stationId }) => stationId && !(access.findWalks(id)?.entry && access.findWalks(id).exit),
  );

  expect(isolatedPlatforms).toEqual([]);
});

test('with every lift broken, a platform that is cut off has no path free of stairs and escalators', () => {
  const liftIds = stations.listStations().flatMap(({ lifts }) => lifts.map(({ id }) => id));
  const access = stations.getAccess('noStairs', liftIds);
  const cutOffPlatforms = stations
    .listStations()
    .flatMap(({ id }) => stations.listCutOffPlatforms(id, liftIds));

  const bypassedPlatforms = cutOffPlatforms.filter(({ stopId }) =>
    [{ toStopId: stopId }, { fromStopId: stopId }].every(
      (ends) => access.findPath(ends)?.escalatorCount === 0,
    ),
  );

  expect(cutOffPlatforms.length).toBeGreaterThan(500);
  expect(bypassedPlatforms).toEqual([]);
});

describe('Oxford Circus', () => {
  const fromStopId = getStopId('Oxford Circus', 'victoria', 'Northbound');

  test('has no step-free entry or exit', () => {
    expect(stepFree.findWalks(fromStopId)).toMatchObject({ entry: null, exit: null });
  });

  test('has a level change from the Victoria line to the Bakerloo line in the same direction', () => {
    const toStopId = getStopId('Oxford Circus', 'bakerloo', 'Northbound');

    expect(stepFree.findPath({ fromStopId, toStopId })).toMatchObject({ lifts: [], stairCount: 0 });
  });

  test('has no step-free change to the opposite direction', () => {
    const toStopId = getStopId('Oxford Circus', 'bakerloo', 'Southbound');

    expect(stepFree.findPath({ fromStopId, toStopId })).toBeUndefined();
  });
});

test.each([
  [[5], []],
  [[2], ['jubilee']],
  [
    [5, 6],
    ['piccadilly', 'victoria', 'jubilee'],
  ],
])('Green Park without lifts %j loses %j', (liftNumbers, expectedLineIds) => {
  const liftIds = liftNumbers.map((number) => `940GZZLUGPK-Lift-${number}`);

  const lineIds = stations
    .listCutOffPlatforms('940GZZLUGPK', liftIds)
    .flatMap((platform) => platform.lineIds);

  expect([...new Set(lineIds)]).toEqual(expectedLineIds);
});

test("Hounslow West's stairlift does not make it step-free", () => {
  expect(getStation('Hounslow West').stepFreeLevel).toBe('none');
});

describe('Bank and Monument', () => {
  const ends = {
    fromStopId: getStopId('Bank', 'northern'),
    toStopId: getStopId('Monument', 'district'),
  };

  test('are joined without an access option', () => {
    const { transfers } = stations.getAccess('unrestricted').findWalks(ends.fromStopId);

    expect(transfers.map(({ toStopId }) => toStopId)).toContain(ends.toStopId);
  });

  test('have no step-free link', () => {
    expect(stepFree.findPath(ends)).toBeUndefined();
  });
});

describe('a station with no topology', () => {
  const findEntry = (name, profile) =>
    stations.getAccess(profile).findPath({ toStopId: getStopId(name, 'national-rail') });

  test('is step-free in category A, without lift status', () => {
    expect(findEntry('Gatwick Airport', 'stepFree').notes).toEqual(['Lift status not available']);
  });

  test('is partial in category B', () => {
    expect(getStation('East Dulwich').stepFreeLevel).toBe('partial');
  });

  test.each(['stepFree', 'noStairs'])('has no %s path in category B', (profile) => {
    expect(findEntry('East Dulwich', profile)).toBeUndefined();
  });

  test('has stairs and no escalator in category C', () => {
    expect(findEntry('Wandsworth Town', 'noEscalators')).toMatchObject({
      escalatorCount: 0,
      notes: ['May have stairs'],
    });
  });
});

test.each(['noStairs', 'noEscalators', 'stepFree'])(
  'a deep station with no path data has no %s path',
  (profile) => {
    expect(
      stations.getAccess(profile).findPath({ toStopId: getStopId('Rotherhithe', 'windrush') }),
    ).toBeUndefined();
  },
);

test("a train off its usual platform does not inherit another line's level boarding", () => {
  expect(stations.getBoarding(getStopId('Green Park', 'victoria'), 'district').boarding).toEqual(
    [],
  );
});

test.each([
  ['Euston', 'Euston Square', true],
  ['West Hampstead', 'West Hampstead Thameslink', true],
  ['Bethnal Green', 'Whitechapel', false],
])('a walk from %s to %s continues the fare: %s', (fromName, toName, expected) => {
  expect(stations.isFareContinued(getStation(fromName).id, getStation(toName).id)).toBe(expected);
});
