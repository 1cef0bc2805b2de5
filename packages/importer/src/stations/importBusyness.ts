import { join } from 'node:path';

import { DAYS_PER_WEEK } from '@alight/routing';
import { z } from 'zod';

import { idColumn, numberColumn, readCsvFile } from '../tables';
import type { BusynessRow, FacilitiesRow } from './tables';

const HOURS_PER_DAY = 24;
const HOURS_PER_WEEK = HOURS_PER_DAY * DAYS_PER_WEEK;
const WEEKDAY_CODES = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT', 'SUN'] as const;
const NUMBAT_WEEKDAY_INDEXES = { MON: [0], TWT: [1, 2, 3], FRI: [4], SAT: [5], SUN: [6] };
const NUMBAT_FIRST_HOUR = 5;
/** A week that peaks below this has a faulty sensor or baseline. */
const MIN_PLAUSIBLE_PEAK_PERCENT = 10;

type QuarterHour = `${string}:${string}`;
const QUARTER_HOURS_BY_HOUR = Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
  ['00', '15', '30', '45'].map(
    (minute): QuarterHour => `${String(hour).padStart(2, '0')}:${minute}`,
  ),
);
const quarterHourColumns: Record<QuarterHour, typeof numberColumn> = Object.fromEntries(
  QUARTER_HOURS_BY_HOUR.flat().map((name) => [name, numberColumn]),
);

const crowdingSchema = z
  .object(quarterHourColumns)
  .and(z.object({ naptan_id: idColumn, day_of_week: z.enum(WEEKDAY_CODES) }));
const numbatSchema = z
  .object(quarterHourColumns)
  .and(z.object({ nlc: idColumn, day_type: z.enum(['MON', 'TWT', 'FRI', 'SAT', 'SUN']) }));
const mappingSchema = z.object({ nlc: idColumn, naptan_id: idColumn });

/** A value for each hour from Monday 00:00. */
type Week = number[];

/**
 * Uses TfL's crowding profile, a percentage of the station's baseline, where it is usable. Elsewhere
 * NUMBAT's counts give the shape; having no baseline, they are scaled to the median station's peak.
 */
export async function importBusyness(
  sourceDirectory: string,
  stations: FacilitiesRow[],
): Promise<BusynessRow[]> {
  const directory = join(sourceDirectory, 'busyness');
  const crowdingWeeks = await readCrowdingWeeks(directory);
  const numbatWeeks = await readNumbatWeeks(directory);

  const peaks = [...crowdingWeeks.values()]
    .map((week) => Math.max(...week))
    .sort((first, second) => first - second);
  const medianPeak = peaks[Math.floor(peaks.length / 2)] ?? 0;

  return stations.flatMap(({ stationId, naptanIds }) => {
    const findWeek = (weeks: Map<string, Week>) =>
      naptanIds.map((id) => weeks.get(id)).find(Boolean);
    const counts = findWeek(numbatWeeks);
    const week =
      findWeek(crowdingWeeks) ??
      counts?.map((count) => (count / Math.max(1, ...counts)) * medianPeak);
    return splitIntoDays(week ?? []).map((day, weekdayIndex) => ({
      stationId,
      weekdays: String(weekdayIndex + 1),
      percents: day.map(Math.round),
    }));
  });
}

async function readCrowdingWeeks(directory: string): Promise<Map<string, Week>> {
  const weeks = new Map<string, Week>();
  for (const row of await readCsvFile(
    join(directory, 'crowding-day-profiles.csv'),
    crowdingSchema,
  )) {
    addDay(getWeek(weeks, row.naptan_id), row, WEEKDAY_CODES.indexOf(row.day_of_week), 0);
  }
  const isUsable = (week: Week) =>
    Math.max(...week) >= MIN_PLAUSIBLE_PEAK_PERCENT &&
    splitIntoDays(week).every((day) => day.some(Boolean));
  return new Map([...weeks].filter(([, week]) => isUsable(week)));
}

/** Entries plus exits, keyed by NaPTAN id. */
async function readNumbatWeeks(directory: string): Promise<Map<string, Week>> {
  const weeksByNlc = new Map<string, Week>();
  const filePath = join(directory, 'numbat-2023-entries-exits.csv.gz');
  for (const row of await readCsvFile(filePath, numbatSchema)) {
    for (const weekdayIndex of NUMBAT_WEEKDAY_INDEXES[row.day_type]) {
      addDay(getWeek(weeksByNlc, row.nlc), row, weekdayIndex, NUMBAT_FIRST_HOUR);
    }
  }

  const mappings = await readCsvFile(join(directory, 'numbat-naptan-mapping.csv'), mappingSchema);
  return new Map(
    mappings
      .filter(({ nlc }) => weeksByNlc.has(nlc))
      .map((row) => [row.naptan_id, getWeek(weeksByNlc, row.nlc)]),
  );
}

function getWeek(weeks: Map<string, Week>, key: string): Week {
  const week = weeks.get(key) ?? new Array<number>(HOURS_PER_WEEK).fill(0);
  weeks.set(key, week);
  return week;
}

/** The hours of `row` before `firstHour` belong to the next calendar day. */
function addDay(
  week: Week,
  row: Record<QuarterHour, number>,
  weekdayIndex: number,
  firstHour: number,
): void {
  QUARTER_HOURS_BY_HOUR.forEach((columns, hour) => {
    const dayIndex = (weekdayIndex + (hour < firstHour ? 1 : 0)) % DAYS_PER_WEEK;
    const total = columns.reduce((sum, column) => sum + row[column]!, 0);
    week[dayIndex * HOURS_PER_DAY + hour]! += total / columns.length;
  });
}

function splitIntoDays(week: Week): number[][] {
  return Array.from({ length: week.length / HOURS_PER_DAY }, (_, dayIndex) =>
    week.slice(dayIndex * HOURS_PER_DAY, (dayIndex + 1) * HOURS_PER_DAY),
  );
}
