import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { encodeOfflineStations, groupItems } from '@alight/routing';

import type { SummarizeContext } from '../Dataset';
import { readTable, writeTable } from '../tables';
import { packStations } from './packStations';
import { summarizeLevelAccessLocation, summarizeNotes } from './summarizeNotes';
import { boardingTable, busynessTable, liftsTable, type BusynessRow } from './tables';

/** The app bundles this file. */
const OFFLINE_STATIONS_FILE_NAME = 'offline-stations.json';
const MONDAY_TO_FRIDAY = '12345';

export async function summarizeStations({
  inputDirectory,
  outputDirectory,
  getFullDirectory,
}: SummarizeContext): Promise<void> {
  // The import has already contracted the paths, and any further loss would misreport access.
  await cp(inputDirectory, outputDirectory, { recursive: true });
  await writeTable(
    outputDirectory,
    boardingTable,
    (await readTable(inputDirectory, boardingTable)).map((row) => ({
      ...row,
      levelAccessLocation: summarizeLevelAccessLocation(row.levelAccessLocation),
      notes: summarizeNotes(row.notes),
    })),
  );
  await writeTable(
    outputDirectory,
    liftsTable,
    (await readTable(inputDirectory, liftsTable)).map((row) => ({
      ...row,
      notes: summarizeNotes(row.notes),
    })),
  );
  await writeTable(
    outputDirectory,
    busynessTable,
    mergeWorkingDays(await readTable(inputDirectory, busynessTable)),
  );

  const { stations } = await packStations(outputDirectory, getFullDirectory('timetable'));
  await writeFile(
    join(outputDirectory, OFFLINE_STATIONS_FILE_NAME),
    `${JSON.stringify(encodeOfflineStations(stations))}\n`,
  );
}

function mergeWorkingDays(rows: BusynessRow[]): BusynessRow[] {
  return [...groupItems(rows, (row) => row.stationId)].flatMap(([stationId, days]) => {
    const workingDays = days.filter(({ weekdays }) => MONDAY_TO_FRIDAY.includes(weekdays));
    const percents = workingDays[0]!.percents.map((_, hour) => {
      const total = workingDays.reduce((sum, day) => sum + day.percents[hour]!, 0);
      return Math.round(total / workingDays.length);
    });
    return [
      { stationId, weekdays: MONDAY_TO_FRIDAY, percents },
      ...days.filter((day) => !workingDays.includes(day)),
    ];
  });
}
