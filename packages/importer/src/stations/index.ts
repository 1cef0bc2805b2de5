import type { Dataset } from '../Dataset';
import { importStations } from './importStations';
import { packStations } from './packStations';
import { summarizeStations } from './summarizeStations';

export const stationsDataset: Dataset = {
  name: 'stations',
  packDependencies: ['timetable'],
  importSource: importStations,
  summarizeTables: summarizeStations,
  packTables: ({ inputDirectory, getInputDirectory }) =>
    packStations(inputDirectory, getInputDirectory('timetable')),
};
