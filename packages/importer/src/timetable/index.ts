import { buildTimetableData } from '@alight/routing';

import type { Dataset } from '../Dataset';
import { buildTimetableInput } from './buildTimetableInput';
import { readGtfsPatterns } from './gtfsPatterns';
import { readGtfsStops } from './gtfsStops';
import { openGtfs } from './openGtfs';
import { readPatterns, writePatterns } from './patternTables';
import { readStops, writeStops } from './stopTables';
import { summarizePattern } from './summarizePattern';
import { mergePlatformVariants } from './weeklyPatterns';

export const timetableDataset: Dataset = {
  name: 'timetable',

  async importSource({ sourceDirectory, outputDirectory }) {
    const gtfs = await openGtfs(sourceDirectory);
    const stops = await readGtfsStops(gtfs);
    const stopIds = new Set([...stops.platforms, ...stops.busStops].map(({ id }) => id));
    await writeStops(outputDirectory, stops);
    await writePatterns(outputDirectory, await readGtfsPatterns(gtfs, stopIds));
  },

  async summarizeTables({ inputDirectory, outputDirectory }) {
    const stops = await readStops(inputDirectory);
    const patterns = mergePlatformVariants(await readPatterns(inputDirectory), stops.platforms);
    const summaries = patterns
      .map(summarizePattern)
      .sort((first, second) => first.lineId.localeCompare(second.lineId, 'en'));
    await writeStops(outputDirectory, stops);
    await writePatterns(outputDirectory, summaries);
  },

  async packTables({ inputDirectory, isApproximate }) {
    const stops = await readStops(inputDirectory);
    const patterns = await readPatterns(inputDirectory);
    return buildTimetableData(buildTimetableInput(stops, patterns, isApproximate));
  },
};
