import { listStartSeconds } from '../../src/timetable/patternTables';
import { formatServiceTime, parseServiceTime } from '../../src/timetable/serviceTime';
import { summarizePattern } from '../../src/timetable/summarizePattern';
import { mergePlatformVariants } from '../../src/timetable/weeklyPatterns';

const PLATFORMS = ['A1', 'A2', 'B1'].map((id) => ({ id, stationId: id[0] }));

function buildPattern(timesByWeekdays, { firstStopId = 'A1', runSeconds = 600 } = {}) {
  const buildBand = (time) => ({
    startSeconds: parseServiceTime(time),
    headwaySeconds: 0,
    tripCount: 1,
    profileIndex: 0,
  });
  return {
    lineId: 'victoria',
    stopIds: [firstStopId, 'B1'],
    profiles: [{ arrivalSeconds: [0, runSeconds], departureSeconds: [0, runSeconds] }],
    bandsByWeekdays: new Map(
      Object.entries(timesByWeekdays).map(([weekdays, times]) => [weekdays, times.map(buildBand)]),
    ),
  };
}

function summarizePatterns(...patterns) {
  return mergePlatformVariants(patterns, PLATFORMS).map(summarizePattern);
}

function listSummaryTimes(times) {
  const [{ bandsByWeekdays }] = summarizePatterns(buildPattern({ 1: times }));
  return bandsByWeekdays.get('1').flatMap(listStartSeconds).map(formatServiceTime);
}

test('a band keeps its first trip, its last trip and its trip count', () => {
  expect(listSummaryTimes(['08:00', '08:04', '08:25', '08:30'])).toEqual([
    '08:00',
    '08:10',
    '08:20',
    '08:30',
  ]);
});

test('a break in service gets no trips', () => {
  expect(listSummaryTimes(['10:00', '10:10', '15:00'])).toEqual(['10:00', '10:10', '15:00']);
});

test.each([
  ['a similar day is merged', ['08:01', '23:02'], ['12']],
  ['a day that ends later stays separate', ['08:00', '26:00'], ['1', '2']],
])('%s', (_title, tuesdayTimes, expectedWeekdays) => {
  const [{ bandsByWeekdays }] = summarizePatterns(
    buildPattern({ 1: ['08:00', '23:00'], 2: tuesdayTimes }),
  );

  expect([...bandsByWeekdays.keys()]).toEqual(expectedWeekdays);
});

test('platform variants merge into the most frequent one', () => {
  const summaries = summarizePatterns(
    buildPattern({ 1: ['08:00'] }),
    buildPattern({ 1: ['08:10', '08:20'] }, { firstStopId: 'A2' }),
  );

  expect(summaries).toMatchObject([{ stopIds: ['A2', 'B1'] }]);
});

test('a much slower band keeps its own run times', () => {
  const [{ profiles }] = summarizePatterns(
    buildPattern({ 1: ['06:00'] }),
    buildPattern({ 1: ['08:00'] }, { runSeconds: 900 }),
    buildPattern({ 1: ['21:00'] }, { runSeconds: 620 }),
  );

  expect(profiles.map(({ arrivalSeconds }) => arrivalSeconds[1])).toEqual([600, 900]);
});
