import { join } from 'node:path';

import { getDistanceMeters, listSearchWords } from '@alight/routing';
import { z } from 'zod';

import { readCsvFile, textColumn } from '../tables';
import { categoryColumn } from './categories';
import { pointColumns, type PlaceRow } from './tables';

type SourcePlace = Omit<PlaceRow, 'locality'>;

/** Two sources can put one park or campus this far apart. */
const DUPLICATE_RADIUS_METERS = 700;

/** GeoNames keeps closed and demolished sites; most of those in these categories are. */
const OBSOLETE_CATEGORIES = ['castle', 'historic', 'tower'];
const OBSOLETE_NAMES = [
  'Arsenal Stadium',
  'Barnet Barnet Lane',
  'Basketball Arena',
  'Boleyn Ground',
  'Earls Court Exhibition Centre',
  'Fleet Market',
  'Griffin Park',
  'London Heathrow Terminal 1',
  'Underhill Stadium',
  'Water Polo Arena',
];

const osmRowSchema = z.object({
  ...pointColumns,
  category: categoryColumn,
  borough: textColumn,
  alt_names: textColumn,
  wikidata: textColumn,
});
const MINOR_AREA_KINDS = ['neighbourhood', 'hamlet'];
const areaRowSchema = z.object({
  ...pointColumns,
  kind: z.enum(['city', 'town', 'suburb', 'quarter', 'village', ...MINOR_AREA_KINDS]),
  borough: textColumn,
});
const geoNamesRowSchema = z.object({ ...pointColumns, category: textColumn });

/** Merges the three sources. Of two entries for one place, OpenStreetMap's is kept. */
export async function readPlaces(placesDirectory: string): Promise<SourcePlace[]> {
  const osmRows = await readCsvFile(join(placesDirectory, 'places.csv.gz'), osmRowSchema);
  const areaRows = await readCsvFile(join(placesDirectory, 'neighbourhoods.csv'), areaRowSchema);
  const geoNamesRows = await readCsvFile(
    join(placesDirectory, 'geonames-landmarks.csv'),
    geoNamesRowSchema,
  );

  return mergeDuplicates([
    ...osmRows.map(({ alt_names, borough, wikidata, ...row }) => ({
      ...row,
      name: normalizeCase(row.name),
      keywords: `${alt_names} ${borough}`.trim(),
      isNotable: wikidata !== '',
    })),
    ...areaRows.map(({ kind, borough, ...row }) => ({
      ...row,
      category: 'area' as const,
      keywords: borough,
      isNotable: !MINOR_AREA_KINDS.includes(kind),
    })),
    ...geoNamesRows
      .filter(
        ({ name, category }) =>
          !OBSOLETE_NAMES.includes(name) && !OBSOLETE_CATEGORIES.includes(category),
      )
      .map((row) => ({
        ...row,
        category: categoryColumn.catch('landmark').parse(row.category),
        keywords: '',
        isNotable: true,
      })),
  ]);
}

/** "WIMBLEDON SCHOOL" becomes "Wimbledon School". A name with no long word may be an acronym. */
function normalizeCase(name: string): string {
  if (name !== name.toUpperCase() || !/[A-Z]{5}|\w \w/.test(name)) return name;
  return name.toLowerCase().replace(/(^|[\s(/-])\p{L}/gu, (initial) => initial.toUpperCase());
}

function mergeDuplicates(places: SourcePlace[]): SourcePlace[] {
  const namesakesByKey = new Map<string, SourcePlace[]>();
  for (const place of places) {
    const key = listSearchWords(place.name).join(' ');
    const namesakes = namesakesByKey.get(key) ?? [];
    const duplicate = namesakes.find(
      (namesake) =>
        getDistanceMeters(namesake, place) < DUPLICATE_RADIUS_METERS &&
        (namesake.category === 'area') === (place.category === 'area'),
    );
    if (duplicate) duplicate.isNotable ||= place.isNotable;
    else namesakesByKey.set(key, [...namesakes, place]);
  }
  return [...namesakesByKey.values()].flat();
}
