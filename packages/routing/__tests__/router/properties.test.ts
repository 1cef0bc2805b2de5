import fc from 'fast-check';

import { BACKWARD, searchFastestPath, findItineraries, FORWARD, Raptor } from '../../src/router';
import { PerimeterSearch } from '../../src/router/PerimeterSearch';
import { SearchBuffers } from '../../src/router/SearchBuffers';
import { STREET_MARGIN_SECONDS } from '../../src/timetable';
import { buildTimetableFromPatterns } from '../timetable/buildTimetable';
import { buildSpace, buildStationAccess, findPathCost } from './buildSpace';

const PROPERTY_OPTIONS = { seed: 20270201, numRuns: 400 };
const STOP_IDS = ['A1', 'A2', 'B1', 'B2', 'C1', 'D1', 'e', 'f', 'g', 'h'];
const SITE_IDS = [...new Set(STOP_IDS.map((stopId) => stopId[0]))];
const STATION_IDS = ['A', 'B', 'C', 'D'];
const PATH_KEYS = STOP_IDS.filter((stopId) => stopId.length === 2).flatMap((stopId) => [
  `street ${stopId}`,
  `${stopId} street`,
  ...STOP_IDS.filter((otherId) => otherId[0] === stopId[0]).map(
    (otherId) => `${stopId} ${otherId}`,
  ),
]);
const SECONDS_PER_DAY = 86_400;
// Midnight between Monday and Tuesday, so that the trips of both service dates interleave.
const QUERY_TIME = 'tue 00:00';

const generateMinutes = (max) => fc.nat(max).map((minutes) => minutes * 60);
const isUsuallyTrue = fc.nat(9).map((value) => value !== 5);

const tripArbitrary = fc.record({
  isMonday: fc.boolean(),
  departSeconds: generateMinutes(80),
  // Alternating dwell and run times. They differ between trips, so trips overtake.
  intervalsSeconds: fc.array(generateMinutes(5), { minLength: 10, maxLength: 10 }),
});
const callArbitrary = fc.record({
  stopId: fc.constantFrom(...STOP_IDS),
  canBoard: isUsuallyTrue,
  canAlight: isUsuallyTrue,
});
const sitePairArbitrary = fc.shuffledSubarray(SITE_IDS, { minLength: 2, maxLength: 2 });
const caseArbitrary = fc.record({
  lines: fc.array(
    fc.record({
      calls: fc.array(callArbitrary, { minLength: 2, maxLength: 5 }),
      trips: fc.array(tripArbitrary, { minLength: 2, maxLength: 6 }),
    }),
    { minLength: 4, maxLength: 8 },
  ),
  paths: fc.dictionary(fc.constantFrom(...PATH_KEYS), fc.option(fc.record({ minutes: fc.nat(6) }))),
  footpaths: fc.uniqueArray(
    fc
      .tuple(sitePairArbitrary, fc.nat(250))
      .map(([siteIds, meters]) => [...siteIds.toSorted(), meters]),
    { maxLength: 5, selector: ([first, second]) => first + second },
  ),
  ends: sitePairArbitrary,
});

function buildProfile({ intervalsSeconds }, calls) {
  const sumIntervals = (count) =>
    intervalsSeconds.slice(0, count).reduce((sum, seconds) => sum + seconds, 0);
  return {
    arrivalSeconds: calls.map((_call, position) => sumIntervals(position * 2)),
    departureSeconds: calls.map((_call, position) => sumIntervals(position * 2 + 1)),
  };
}

function buildSearch({ lines, paths, footpaths, ends: [from, to] }) {
  const patterns = lines.map(({ calls, trips }, lineIndex) => ({
    lineId: `line${lineIndex}`,
    headsign: '',
    calls,
    profiles: trips.map((trip) => buildProfile(trip, calls)),
    trips: trips.map(({ isMonday, departSeconds }, profileIndex) => ({
      profileIndex,
      startSeconds: departSeconds + (isMonday ? SECONDS_PER_DAY : 0),
      weekdayMask: isMonday ? 0b01 : 0b10,
    })),
  }));
  const timetable = buildTimetableFromPatterns(patterns, STOP_IDS);
  return {
    raptor: new Raptor(timetable),
    space: buildSpace(timetable, from, to, QUERY_TIME, { paths, footpaths }),
  };
}

function listAllRides(lines) {
  return lines.flatMap(({ calls, trips }) =>
    trips.flatMap((trip) => {
      const { arrivalSeconds, departureSeconds } = buildProfile(trip, calls);
      return calls.flatMap((from, first) =>
        calls.flatMap((to, last) =>
          first < last && from.canBoard && to.canAlight
            ? {
                fromId: from.stopId,
                toId: to.stopId,
                departSeconds: trip.departSeconds + departureSeconds[first],
                arriveSeconds: trip.departSeconds + arrivalSeconds[last],
              }
            : [],
        ),
      );
    }),
  );
}

/** Tries every ride between every two calls until no arrival improves. */
function findArrivalByBruteForce({ lines, paths, footpaths, ends: [from, to] }, startSeconds) {
  const getPathSeconds = (first, second) =>
    findPathCost(paths, first, second)?.durationSeconds ?? Infinity;
  function getTransferSeconds(fromId, toId) {
    if (fromId[0] === toId[0])
      return fromId.length === 1 ? STREET_MARGIN_SECONDS : getPathSeconds(fromId, toId);
    const footpath = footpaths.find((row) => row.includes(fromId[0]) && row.includes(toId[0]));
    return (
      getPathSeconds(fromId, 'street') +
      (footpath?.[2] ?? Infinity) +
      STREET_MARGIN_SECONDS +
      getPathSeconds('street', toId)
    );
  }
  const arrivals = Object.fromEntries(STOP_IDS.map((stopId) => [stopId, Infinity]));
  const canCatchRide = ({ fromId, departSeconds }) =>
    (fromId[0] === from && startSeconds + getPathSeconds('street', fromId) <= departSeconds) ||
    STOP_IDS.some(
      (stopId) => arrivals[stopId] + getTransferSeconds(stopId, fromId) <= departSeconds,
    );

  const rides = listAllRides(lines).sort((a, b) => a.arriveSeconds - b.arriveSeconds);
  const findImprovingRide = () =>
    rides.find((ride) => ride.arriveSeconds < arrivals[ride.toId] && canCatchRide(ride));
  for (let ride = findImprovingRide(); ride; ride = findImprovingRide()) {
    arrivals[ride.toId] = ride.arriveSeconds;
  }
  return Math.min(
    ...STOP_IDS.filter((stopId) => stopId[0] === to).map(
      (stopId) => arrivals[stopId] + getPathSeconds(stopId, 'street'),
    ),
  );
}

function assertForRandomTimetables(assertCase) {
  fc.assert(
    fc.property(caseArbitrary, (testCase) => assertCase(testCase, buildSearch(testCase))),
    PROPERTY_OPTIONS,
  );
}

test('the earliest arrival equals that of a brute-force search', () => {
  assertForRandomTimetables((testCase, { raptor, space }) => {
    const path = searchFastestPath(raptor, { space, direction: FORWARD })?.path;

    expect(path?.endSeconds ?? Infinity).toBe(findArrivalByBruteForce(testCase, 0));
  });
});

test('arrive-by returns the last departure from which depart-at makes the arrival', () => {
  assertForRandomTimetables((testCase, { raptor, space }) => {
    const arriveSeconds = findArrivalByBruteForce(testCase, 0);
    fc.pre(arriveSeconds < Infinity);

    const path = searchFastestPath(raptor, {
      space,
      direction: BACKWARD,
      startSeconds: -arriveSeconds,
    })?.path;

    expect(findArrivalByBruteForce(testCase, -path.endSeconds)).toBe(arriveSeconds);
    expect(findArrivalByBruteForce(testCase, -path.endSeconds + 1)).toBeGreaterThan(arriveSeconds);
  });
});

test.each([
  ['depart-at', FORWARD, 0],
  ['arrive-by', BACKWARD, -7200],
])(
  '%s with restricted stations equals a search with only their paths',
  (_name, direction, startSeconds) => {
    assertForRandomTimetables((testCase, { raptor, space }) => {
      const instantPaths = Object.fromEntries(PATH_KEYS.map((key) => [key, { minutes: 0 }]));
      const transfers = buildSearch({
        ...testCase,
        paths: instantPaths,
      }).space.transfers.restrictStations(
        STATION_IDS,
        buildStationAccess(raptor.timetable, testCase.paths),
      );
      const findEndSeconds = (searchSpace) =>
        searchFastestPath(raptor, { space: searchSpace, direction, startSeconds })?.path.endSeconds;

      expect(findEndSeconds({ ...space, transfers })).toBe(findEndSeconds(space));
    });
  },
);

test('a perimeter search of any extent admits every ride of the fastest path', () => {
  assertForRandomTimetables((_testCase, { raptor, space }) => {
    const result = searchFastestPath(raptor, { space, direction: FORWARD });
    fc.pre(result !== undefined);
    const { timetable } = raptor;
    const perimeter = new PerimeterSearch(timetable, new SearchBuffers(timetable), {
      ...result.query,
      deadlineSeconds: result.path.endSeconds,
    });

    for (let boardingCount = 0; boardingCount < 12; boardingCount++) {
      perimeter.extendSearch(1);

      for (const ride of result.path.rides) {
        expect(perimeter.canMeetDeadline(ride.fromStopIndex, ride.departSeconds)).toBe(true);
        expect(perimeter.canMeetDeadline(ride.toStopIndex, ride.arriveSeconds)).toBe(true);
      }
    }
  });
});

test('lower bounds do not depend on an earlier query to the same destination', () => {
  assertForRandomTimetables((_testCase, { raptor, space }) => {
    const query = {
      space: { ...space, serviceDays: [space.serviceDays[1]] },
      direction: FORWARD,
      startSeconds: 0,
      deadlineSeconds: 7200,
    };
    raptor.computeLowerBounds({ ...query, startStopIndex: 0 });

    expect(raptor.computeLowerBounds(query)).toEqual(
      new Raptor(raptor.timetable).computeLowerBounds(query),
    );
  });
});

test('the itineraries include the earliest arrival', () => {
  assertForRandomTimetables((testCase, { raptor, space }) => {
    const itineraries = findItineraries(raptor, { space, direction: FORWARD });

    expect(Math.min(...itineraries.map(({ arriveSeconds }) => arriveSeconds))).toBe(
      findArrivalByBruteForce(testCase, 0),
    );
  });
});

test('no itinerary has a negative wait', () => {
  assertForRandomTimetables((_testCase, { raptor, space }) => {
    const waitsSeconds = findItineraries(raptor, { space, direction: FORWARD }).flatMap(
      ({ rides, transfers, departSeconds }) => [
        departSeconds,
        ...transfers.map(
          ({ seconds }, index) =>
            rides[index + 1].departSeconds - rides[index].arriveSeconds - seconds,
        ),
      ],
    );

    expect(waitsSeconds.filter((seconds) => seconds < 0)).toEqual([]);
  });
});
