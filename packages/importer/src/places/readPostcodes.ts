import { join } from 'node:path';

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
  const totalsByName = new Map<string, { lat: number; lon: number; unitCount: number }>();
  for (const unit of units) {
    for (const name of [getPostcodeDistrict(unit.name), unit.name.slice(0, -2)]) {
      const { lat = 0, lon = 0, unitCount = 0 } = totalsByName.get(name) ?? {};
      totalsByName.set(name, {
        lat: lat + unit.lat,
        lon: lon + unit.lon,
        unitCount: unitCount + 1,
      });
    }
  }
  return Array.from(totalsByName, ([name, { lat, lon, unitCount }]) => ({
    name,
    lat: Number((lat / unitCount).toFixed(4)),
    lon: Number((lon / unitCount).toFixed(4)),
  }));
}
