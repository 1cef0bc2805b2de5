import { Readable } from 'node:stream';

import { forEachCsvRow } from '../../src/tables';
import { readGtfsPatterns } from '../../src/timetable/gtfsPatterns';
import { readGtfsStops } from '../../src/timetable/gtfsStops';
import { readPatterns, writePatterns } from '../../src/timetable/patternTables';
import { setUpTemporaryDirectory } from '../temporaryDirectory';

const directory = setUpTemporaryDirectory();

const GTFS_FILES = {
  'stops.txt': [
    'stop_id,stop_name,stop_desc,stop_lat,stop_lon,location_type,parent_station',
    'A1,Alpha,Northbound Platform 1,51.5,-0.1,0,A',
    'A,Alpha,,51.5,-0.1,1,',
    'X,High Street,Towards Alpha,51.6,-0.2,0,',
  ],
  'routes.txt': ['route_id,route_type', 'victoria,1'],
  'calendar.txt': [
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    'weekend,0,0,0,0,0,1,1,20270101,20271231',
  ],
  'trips.txt': [
    'trip_id,route_id,service_id,trip_headsign',
    '1,victoria,weekend,Gamma',
    '2,victoria,weekend,Gamma',
    '3,victoria,weekend,Gamma',
  ],
  'stop_times.txt': [
    'trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type',
    '1,8:00:00,8:00:00,A1,1,',
    '1,08:02:10,08:02:47,B1,2,1',
    '1,08:05:00,08:05:00,C1,3,',
    '2,24:10:00,24:10:00,A1,1,',
    '2,24:12:10,24:12:47,B1,2,1',
    '2,24:15:00,24:15:00,C1,3,',
  ],
};

function createArchive(extraRows = {}) {
  return {
    hasFile: (fileName) => fileName in GTFS_FILES,
    forEachRow(fileName, rowSchema, handleRow) {
      const content = [...GTFS_FILES[fileName], extraRows[fileName]].join('\n');
      return forEachCsvRow(Readable.from(content), fileName, rowSchema, handleRow);
    },
  };
}

async function importPatterns(extraRows) {
  const archive = createArchive(extraRows);
  await readGtfsStops(archive);
  return readGtfsPatterns(archive, new Set(['A1', 'B1', 'C1']));
}

test('stops are split into stations, platforms and bus stops', async () => {
  expect(await readGtfsStops(createArchive())).toMatchObject({
    stations: [{ id: 'A' }],
    platforms: [{ id: 'A1', stationId: 'A' }],
    busStops: [{ id: 'X', towards: 'Alpha' }],
  });
});

test('trips with the same calls and run times share one pattern and one profile', async () => {
  expect(await importPatterns()).toMatchObject([
    { profiles: [{ arrivalSeconds: [0, 130, 300], departureSeconds: [0, 167, 300] }] },
  ]);
});

test('a start time can pass 24:00', async () => {
  const [{ bandsByWeekdays }] = await importPatterns();

  expect(bandsByWeekdays.get('67').map(({ startSeconds }) => startSeconds)).toEqual([
    28_800, 87_000,
  ]);
});

test('a set-down call allows no boarding', async () => {
  expect(await importPatterns()).toMatchObject([{ noBoardingPositions: [1] }]);
});

test('the tables keep run times to the second', async () => {
  const patterns = await importPatterns();

  await writePatterns(directory.path, patterns);
  const storedPatterns = await readPatterns(directory.path);

  expect(storedPatterns).toEqual(patterns);
});

test.each([
  ['stops.txt', 'A,Alpha,,51.5,-0.1,1,', 'row 5, column stop_id'],
  ['stops.txt', 'B1,Beta,,north,-0.1,0,A', 'row 5, column stop_lat'],
  ['stops.txt', 'B1,Beta,,51.5,-0.1,0,B', 'row 5, column parent_station'],
  ['routes.txt', 'monorail,1', 'row 3, column route_id'],
  ['calendar.txt', 'summer,1,1,1,1,1,0,0,20270601,20270831', 'row 3, column start_date'],
  ['trips.txt', '4,victoria,holiday,Gamma', 'row 5, column service_id'],
  ['stop_times.txt', '3,9am,09:00:00,A1,1,', 'row 8, column arrival_time'],
  ['stop_times.txt', '3,09:00:00,09:00:00,Z1,1,', 'row 8, column stop_id'],
  ['stop_times.txt', '2,24:14:00,24:14:00,A1,4,', 'row 8, column arrival_time'],
  ['stop_times.txt', '2,24:20:00,24:20:00,A1,3,', 'row 8, column stop_sequence'],
  ['stop_times.txt', '1,08:09:00,08:09:00,A1,4,', 'row 8, column trip_id'],
])('%s with the row "%s" fails at %s', async (fileName, row, expectedPosition) => {
  await expect(importPatterns({ [fileName]: row })).rejects.toThrow(
    `${fileName}, ${expectedPosition}:`,
  );
});
