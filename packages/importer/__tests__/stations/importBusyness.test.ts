import { gzipSync } from 'node:zlib';

import { importBusyness } from '../../src/stations/importBusyness';
import { setUpTemporaryDirectory } from '../temporaryDirectory';

const directory = setUpTemporaryDirectory();

const WEEKDAY_CODES = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'];
const QUARTER_HOURS = Array.from({ length: 96 }, (_, index) =>
  new Date(index * 900_000).toISOString().slice(11, 16),
);

/** A day that is `value` throughout one hour and 0 otherwise. */
function formatDay(hour, value) {
  return QUARTER_HOURS.map((time) => (time.startsWith(hour) ? value : 0)).join();
}

/** Station A has a crowding profile at 08:00. A and B have counts at 01:00 of NUMBAT's Friday. */
async function importStation(stationId, crowdingPercent) {
  const writeSource = (fileName, content) => directory.writeFile(`busyness/${fileName}`, content);
  const crowdingRows = WEEKDAY_CODES.flatMap((day) => [
    `A,${day},${formatDay('08', crowdingPercent)}`,
    `C,${day},${formatDay('08', 60)}`,
  ]);
  writeSource(
    'crowding-day-profiles.csv',
    [`naptan_id,day_of_week,${QUARTER_HOURS}`, ...crowdingRows].join('\n'),
  );
  writeSource(
    'numbat-2023-entries-exits.csv.gz',
    gzipSync(`nlc,day_type,${QUARTER_HOURS}\n1,FRI,${formatDay('01', 900)}`),
  );
  writeSource('numbat-naptan-mapping.csv', 'nlc,naptan_id\n1,A\n1,B');

  const rows = await importBusyness(directory.path, [{ stationId, naptanIds: [stationId] }]);
  return rows.find(({ weekdays }) => weekdays === '6').percents;
}

test('prefers the crowding profile', async () => {
  expect((await importStation('A', 45))[8]).toBe(45);
});

test("moves the early hours of NUMBAT's Friday to Saturday, scaled to the median peak", async () => {
  expect((await importStation('B', 60))[1]).toBe(60);
});

test('ignores an implausibly low crowding profile', async () => {
  expect((await importStation('A', 5))[8]).toBe(0);
});

test('names the file, row and column of a malformed value', async () => {
  await expect(importStation('A', 'n/a')).rejects.toThrow(
    'crowding-day-profiles.csv, row 2, column 08:00',
  );
});
