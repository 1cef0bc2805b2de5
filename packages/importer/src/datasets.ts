import type { Dataset } from './Dataset';
import { geographyDataset } from './geography';
import { placesDataset } from './places';
import { stationsDataset } from './stations';
import { streetsDataset } from './streets';
import { timetableDataset } from './timetable';

/** In dependency order: a dataset may read the tables of those before it. */
export const DATASETS: Dataset[] = [
  timetableDataset,
  stationsDataset,
  streetsDataset,
  geographyDataset,
  placesDataset,
];
