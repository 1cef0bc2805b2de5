import { join } from 'node:path';

import { getDistanceMeters, groupItems, type Way } from '@alight/routing';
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
  const mainWays = ways.filter(({ wayClass }) => MAIN_WAY_CLASSES.includes(wayClass));
  const mainWaysByName = groupItems(mainWays, ({ name }) => name);

  const rows = await readCsvFile(join(placesDirectory, 'street-names.csv.gz'), sourceRowSchema);
  return rows.map(({ borough, ...street }) => {
    const isMain = (mainWaysByName.get(street.name) ?? []).some(({ path }) => {
      const [lat, lon] = path[0]!;
      return getDistanceMeters({ lat, lon }, street) < SAME_STREET_RADIUS_METERS;
    });
    return { ...street, keywords: borough, isMain };
  });
}
