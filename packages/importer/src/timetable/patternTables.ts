import { createReadStream } from 'node:fs';
import { join } from 'node:path';

import { SECONDS_PER_MINUTE, type RunTimeProfile } from '@alight/routing';

import { ColumnError, forEachCsvRow, readTable, writeTable, type Table } from '../tables';
import { formatServiceTime, parseServiceTime } from './serviceTime';
import {
  patternsTable,
  runTimesTable,
  servicesTable,
  type PatternRow,
  type RunTimeRow,
  type ServiceRow,
} from './tables';

/** `tripCount` evenly spaced trips. */
export interface Band {
  startSeconds: number;
  headwaySeconds: number;
  tripCount: number;
  profileIndex: number;
}

/** A row of patterns.csv, joined with its rows of run-times.csv and services.csv. */
export interface Pattern extends Omit<PatternRow, 'id'> {
  profiles: RunTimeProfile[];
  /** Keyed by ISO weekday numbers, such as `12345`. */
  bandsByWeekdays: Map<string, Band[]>;
}

// Two decimals of a minute convert back to the exact second.
const convertToMinutes = (seconds: number) => Number((seconds / SECONDS_PER_MINUTE).toFixed(2));
const convertToSeconds = (minutes: number) => Math.round(minutes * SECONDS_PER_MINUTE);

export async function writePatterns(directory: string, patterns: Pattern[]): Promise<void> {
  const patternRows = patterns.map((pattern, id) => ({ ...pattern, id }));
  const runTimeRows = patterns.flatMap(({ profiles }, id) =>
    profiles.map((profile) => buildRunTimeRow(id, profile)),
  );
  const serviceRows = patterns.flatMap(({ bandsByWeekdays }, id) =>
    [...bandsByWeekdays].map(([weekdays, bands]) => buildServiceRow(id, weekdays, bands)),
  );
  await writeTable(directory, patternsTable, patternRows);
  await writeTable(directory, runTimesTable, runTimeRows);
  await writeTable(directory, servicesTable, serviceRows);
}

export async function readPatterns(directory: string): Promise<Pattern[]> {
  const patternsById = new Map<number, Pattern>();
  for (const { id, ...row } of await readTable(directory, patternsTable)) {
    patternsById.set(id, { ...row, profiles: [], bandsByWeekdays: new Map() });
  }

  function joinTable<Row extends { patternId: number }>(
    table: Table<Row>,
    addRow: (pattern: Pattern, row: Row) => void,
  ) {
    const filePath = join(directory, table.fileName);
    return forEachCsvRow(createReadStream(filePath), filePath, table.rowSchema, (row) => {
      const pattern = patternsById.get(row.patternId);
      if (!pattern) throw new ColumnError('patternId', `${row.patternId} is not in patterns.csv`);
      addRow(pattern, row);
    });
  }

  await joinTable(runTimesTable, ({ profiles }, row) => profiles.push(parseProfile(row)));
  await joinTable(servicesTable, ({ bandsByWeekdays, profiles }, row) =>
    bandsByWeekdays.set(row.weekdays, parseBands(row, profiles.length)),
  );
  return [...patternsById.values()];
}

export function listStartSeconds({ startSeconds, headwaySeconds, tripCount }: Band): number[] {
  return Array.from({ length: tripCount }, (_, index) => startSeconds + index * headwaySeconds);
}

function buildRunTimeRow(
  patternId: number,
  { arrivalSeconds, departureSeconds }: RunTimeProfile,
): RunTimeRow {
  const laterArrivals = arrivalSeconds.slice(1);
  const ridesMin = laterArrivals.map((seconds, index) =>
    convertToMinutes(seconds - departureSeconds[index]!),
  );
  const dwellsMin = laterArrivals.map((seconds, index) =>
    convertToMinutes(departureSeconds[index + 1]! - seconds),
  );
  return {
    patternId,
    ridesMin,
    dwellsMin: dwellsMin.slice(0, dwellsMin.findLastIndex(Boolean) + 1),
  };
}

function parseProfile({ ridesMin, dwellsMin }: RunTimeRow): RunTimeProfile {
  const arrivalSeconds = [0];
  const departureSeconds = [0];
  ridesMin.forEach((rideMin, index) => {
    const seconds = departureSeconds[index]! + convertToSeconds(rideMin);
    arrivalSeconds.push(seconds);
    departureSeconds.push(seconds + convertToSeconds(dwellsMin[index] ?? 0));
  });
  return { arrivalSeconds, departureSeconds };
}

function buildServiceRow(patternId: number, weekdays: string, bands: Band[]): ServiceRow {
  return {
    patternId,
    weekdays,
    firstDepartures: bands.map((band) => formatServiceTime(band.startSeconds)),
    headwaysMin: bands.map((band) => convertToMinutes(band.headwaySeconds)),
    tripCounts: bands.map((band) => band.tripCount),
    profileIndexes: bands.map((band) => band.profileIndex),
  };
}

function parseBands(row: ServiceRow, profileCount: number): Band[] {
  const bandCount = row.firstDepartures.length;
  for (const column of ['headwaysMin', 'tripCounts', 'profileIndexes'] as const) {
    if (row[column].length !== bandCount) {
      throw new ColumnError(column, `expected ${bandCount} items, received ${row[column].length}`);
    }
  }
  if (row.profileIndexes.some((index) => index < 0 || index >= profileCount)) {
    throw new ColumnError('profileIndexes', `expected indexes from 0 to ${profileCount - 1}`);
  }
  return row.firstDepartures.map((time, index) => ({
    startSeconds: parseServiceTime(time),
    headwaySeconds: convertToSeconds(row.headwaysMin[index]!),
    tripCount: row.tripCounts[index]!,
    profileIndex: row.profileIndexes[index]!,
  }));
}
