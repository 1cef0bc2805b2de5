import { join } from 'node:path';

import { groupItems } from '@alight/routing';
import { z } from 'zod';

import { latColumn, lonColumn, readCsvFile } from '../tables';
import type { PointRow } from './tables';

const UNIT_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?) *(\d[A-Z]{2})$/;

const sourceRowSchema = z.object({
  postcode: z.string().toUpperCase().regex(UNIT_PATTERN, 'expected a postcode'),
  lat: latColumn,
  lon: lonColumn,
});

export function isPostcodeUnit(postcode: string): boolean {
  return UNIT_PATTERN.test(postcode);
}

export function getPostcodeDistrict(unit: string): string {
  return unit.split(' ')[0]!;
}

export async function readPostcodeUnits(placesDirectory: string): Promise<PointRow[]> {
  const rows = await readCsvFile(join(placesDirectory, 'postcodes.csv.gz'), sourceRowSchema);
  return rows.map(({ postcode, lat, lon }) => ({
    name: postcode.replace(UNIT_PATTERN, '$1 $2'),
    lat,
    lon,
  }));
}

/** Each district and sector, at the mean position of its units. */
export function listPostcodeAreas(units: PointRow[]): PointRow[] {
  const districts = groupItems(units, ({ name }) => getPostcodeDistrict(name));
  const sectors = groupItems(units, ({ name }) => name.slice(0, -2));
  return [...districts, ...sectors].map(([name, areaUnits]) => {
    const getMean = (axis: 'lat' | 'lon') =>
      Number((areaUnits.reduce((sum, unit) => sum + unit[axis], 0) / areaUnits.length).toFixed(4));
    return { name, lat: getMean('lat'), lon: getMean('lon') };
  });
}
