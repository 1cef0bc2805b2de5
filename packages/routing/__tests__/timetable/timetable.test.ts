import { formatLondonTime, MS_PER_HOUR } from '@alight/core';

import { listDepartures, listOnwardCalls } from '../../src/timetable';
import { buildTimetable, buildTimetableFromPatterns, parseEpochMs } from './buildTimetable';

function listHourOfDepartures(timetable, siteId, from) {
  return listDepartures(timetable, siteId, parseEpochMs(from), parseEpochMs(from) + MS_PER_HOUR);
}

function listDepartureTimes(timetable, siteId, from) {
  return listHourOfDepartures(timetable, siteId, from).map(({ departAtMs }) =>
    formatLondonTime(departAtMs),
  );
}

describe('listDepartures', () => {
  test('merges two service dates in time order', () => {
    const timetable = buildTimetable(['n1 mon: a 28:50, b 29:00', '1 tue: a 04:35, b 04:45']);

    expect(listDepartureTimes(timetable, 'a', 'tue 04:30')).toEqual(['04:35', '04:50']);
  });

  test("covers all of a station's platforms", () => {
    const timetable = buildTimetable(['red: A1 08:10, B 08:20', 'blue: A2 08:05, C 08:20']);

    expect(listDepartureTimes(timetable, 'A', 'mon 08:00')).toEqual(['08:05', '08:10']);
  });

  test('omits a trip that terminates at the site', () => {
    const timetable = buildTimetable(['red: A 08:10, B 08:20']);

    expect(listDepartureTimes(timetable, 'B', 'mon 08:00')).toEqual([]);
  });

  test.each(['2027-03-28', '2027-10-31'])('keeps clock times on the clock change of %s', (date) => {
    const timetable = buildTimetable([
      'red sun: A 08:02, B 08:10',
      'red sun: A 09:03, B 09:10',
      'red sun: A 10:04, B 10:10',
    ]);

    expect(listDepartureTimes(timetable, 'A', `${date} 09:00`)).toEqual(['09:03']);
  });

  test('runs the Sunday trips on a bank holiday', () => {
    const timetable = buildTimetable(['red mon: A 09:05, B 09:10', 'red sun: A 09:30, B 09:40']);

    expect(listDepartureTimes(timetable, 'A', '2027-05-03 09:00')).toEqual(['09:30']);
  });

  test('includes the last call of a trip that continues beyond the network', () => {
    const calls = ['A', 'B'].map((stopId) => ({ stopId, canBoard: true, canAlight: true }));
    const profiles = [{ arrivalSeconds: [0, 600], departureSeconds: [0, 660] }];
    const trips = [{ startSeconds: 8 * 3600, profileIndex: 0, weekdayMask: 1 }];
    const timetable = buildTimetableFromPatterns([
      { lineId: 'red', headsign: 'Woking', continuesOnward: true, calls, profiles, trips },
    ]);

    expect(listDepartureTimes(timetable, 'B', 'mon 08:00')).toEqual(['08:11']);
  });

  test('runs nothing on Christmas Day', () => {
    const timetable = buildTimetable(['red: A 09:05, B 09:10']);

    expect(listDepartureTimes(timetable, 'A', '2027-12-25 09:00')).toEqual([]);
  });
});

test('listOnwardCalls lists the later stops with their arrival times', () => {
  const timetable = buildTimetable(['red: A 08:00, B 08:05, C 08:12, D 08:20']);
  const [departure] = listHourOfDepartures(timetable, 'B', 'mon 08:00');

  const calls = listOnwardCalls(timetable, departure);

  expect(calls.map(({ stop, arriveAtMs }) => `${stop.id} ${formatLondonTime(arriveAtMs)}`)).toEqual(
    ['C 08:12', 'D 08:20'],
  );
});

test('buildTimetableData rejects a run time that decreases, naming the line and stop', () => {
  expect(() => buildTimetable(['red: A 08:00, B 08:05, C 08:04'])).toThrow(
    'lineId "red" at stopId "C"',
  );
});

test('buildTimetableData rejects more stops than a 16-bit index holds', () => {
  const stopIds = Array.from({ length: 65_536 }, (_, index) => `a${index}`);

  expect(() => buildTimetableFromPatterns([], stopIds)).toThrow(
    'stopCount must be at most 65535, received 65536',
  );
});
