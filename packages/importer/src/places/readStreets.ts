import { join } from 'node:path';

import { getDistanceMeters, type Coordinates, type Way } from '@alight/routing';
import { z } from 'zod';

import { readCsvFile, textColumn } from '../tables';
import { pointColumns, type StreetRow } from './tables';

const MAIN_WAY_CLASSES: Way['wayClass'][] = ['trunk', 'primary', 'secondary', 'tertiary'];
const SAME_STREET_RADIUS_METERS = 500;

const sourceRowSchema = z.object({ ...pointColumns, borough: textColumn });

/** The list of street names has no road classes, so they come from the street graph's `ways`. */
export async function readStreets(
  placesDirectory: string,
  ways: Way[],
): Promise<Omit<StreetRow, 'locality'>[]> {
  const mainPointsByName = new Map<string, Coordinates[]>();
  for (const { name, wayClass, path } of ways) {
    if (name === '' || !MAIN_WAY_CLASSES.includes(wayClass)) continue;
    const [lat, lon] = path[0]!;
    mainPointsByName.set(name, [...(mainPointsByName.get(name) ?? []), { lat, lon }]);
  }

  const rows = await readCsvFile(join(placesDirectory, 'street-names.csv.gz'), sourceRowSchema);
  return rows.map(({ borough, ...street }) => {
    const mainPoints = mainPointsByName.get(street.name) ?? [];
    const isMain = mainPoints.some(
      (point) => getDistanceMeters(point, street) < SAME_STREET_RADIUS_METERS,
    );
    return { ...street, keywords: borough, isMain };
  });
}
