import { join } from 'node:path';

import type { Dataset, ImportContext, SummarizeContext } from '../Dataset';
import { readWays } from '../streets/tables';
import { readTable, writeTable } from '../tables';
import { PLACE_CATEGORIES } from './categories';
import { createLocalityLookup } from './createLocalityLookup';
import { packPlaces } from './packPlaces';
import { readPlaces } from './readPlaces';
import { isPostcodeUnit, listPostcodeAreas, readPostcodeUnits } from './readPostcodes';
import { readStreets } from './readStreets';
import {
  placesTable,
  postcodesTable,
  streetsTable,
  type PlaceRow,
  type PointRow,
  type StreetRow,
} from './tables';

const MIN_MAIN_CATEGORY_IMPORTANCE = 10;

export const placesDataset: Dataset = {
  name: 'places',
  packDependencies: ['timetable'],
  importSource: importPlaces,
  summarizeTables: summarizePlaces,
  packTables: packPlaces,
};

async function importPlaces({
  sourceDirectory,
  outputDirectory,
  getFullDirectory,
}: ImportContext): Promise<void> {
  const placesDirectory = join(sourceDirectory, 'places');
  const places = await readPlaces(placesDirectory);
  const streets = await readStreets(placesDirectory, await readWays(getFullDirectory('streets')));
  const units = await readPostcodeUnits(placesDirectory);

  const getLocality = createLocalityLookup(
    places.filter(({ category, isNotable }) => category === 'area' && isNotable),
    units,
  );
  const addLocality = <Row extends PointRow>(row: Row) => ({ ...row, locality: getLocality(row) });
  await writeTable(outputDirectory, placesTable, places.map(addLocality));
  await writeTable(outputDirectory, streetsTable, removeRepeatedStreets(streets.map(addLocality)));
  await writeTable(outputDirectory, postcodesTable, [...listPostcodeAreas(units), ...units]);
}

/** The source lists a street once for each borough that it touches. */
function removeRepeatedStreets(streets: StreetRow[]): Iterable<StreetRow> {
  return new Map(streets.map((street) => [`${street.name}, ${street.locality}`, street])).values();
}

/** Keeps the main places, the main streets, and postcodes down to their sector. */
async function summarizePlaces({
  inputDirectory,
  outputDirectory,
}: SummarizeContext): Promise<void> {
  const places = await readTable(inputDirectory, placesTable);
  const streets = await readTable(inputDirectory, streetsTable);
  const postcodes = await readTable(inputDirectory, postcodesTable);
  await writeTable(outputDirectory, placesTable, places.filter(isMainPlace).map(roundPosition));
  await writeTable(
    outputDirectory,
    streetsTable,
    streets.filter(({ isMain }) => isMain).map(roundPosition),
  );
  await writeTable(
    outputDirectory,
    postcodesTable,
    postcodes.filter(({ name }) => !isPostcodeUnit(name)),
  );
}

function isMainPlace({ category, isNotable }: PlaceRow): boolean {
  return isNotable || PLACE_CATEGORIES[category].importance >= MIN_MAIN_CATEGORY_IMPORTANCE;
}

/** Four decimals are about ten metres. */
function roundPosition<Row extends PointRow>(row: Row): Row {
  return { ...row, lat: Number(row.lat.toFixed(4)), lon: Number(row.lon.toFixed(4)) };
}
