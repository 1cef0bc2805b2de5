import {
  CYCLE_ACCESS_VALUES,
  CYCLE_FACILITIES,
  WAY_CLASSES,
  type LatLon,
  type StreetNetworkInput,
  type Way,
} from '@alight/routing';
import { decode, encode } from '@mapbox/polyline';
import { z } from 'zod';

import {
  booleanColumn,
  createNullableColumn,
  defineTable,
  readTable,
  textColumn,
  writeTable,
} from '../tables';
import { busStopsTable, stationsTable } from '../timetable/tables';

/** Google's encoded polyline format, with at least two points. */
export const polylineColumn = z
  .string()
  .regex(/^(?:(?:[_-~]*[?-^]){2}){2,}$/, 'expected an encoded polyline');

const waysTable = defineTable('ways.csv', {
  name: textColumn,
  wayClass: z.enum(WAY_CLASSES),
  isWalkable: booleanColumn,
  cycleAccess: z.enum(CYCLE_ACCESS_VALUES),
  cycleFacility: createNullableColumn(z.string().pipe(z.enum(CYCLE_FACILITIES))),
  isSignedRoute: booleanColumn,
  isTunnel: booleanColumn,
  path: polylineColumn,
});

const riverTable = defineTable('river.csv', { ring: polylineColumn });

/** About one kilometre. */
const SORT_BAND_DEGREES = 0.01;

export async function readWays(directory: string): Promise<Way[]> {
  const rows = await readTable(directory, waysTable);
  return rows.map((row) => ({ ...row, path: decode(row.path) }));
}

/** Orders the rows by latitude band and longitude, which keeps neighbours close in memory. */
export function writeWays(directory: string, ways: Way[]): Promise<void> {
  const rows = ways
    .map((way) => {
      const [lat, lon] = way.path[0]!;
      return { way, band: Math.floor(lat / SORT_BAND_DEGREES), lon };
    })
    .sort((first, second) => first.band - second.band || first.lon - second.lon)
    .map(({ way }) => ({ ...way, path: encode(way.path) }));
  return writeTable(directory, waysTable, rows);
}

export function writeRiverRings(directory: string, rings: LatLon[][]): Promise<void> {
  return writeTable(
    directory,
    riverTable,
    rings.map((ring) => ({ ring: encode(ring) })),
  );
}

export async function readStreetNetworkInput(
  streetsDirectory: string,
  timetableDirectory: string,
): Promise<StreetNetworkInput> {
  const stations = await readTable(timetableDirectory, stationsTable);
  const busStops = await readTable(timetableDirectory, busStopsTable);
  const riverRows = await readTable(streetsDirectory, riverTable);
  return {
    ways: await readWays(streetsDirectory),
    riverRings: riverRows.map(({ ring }) => decode(ring)),
    sites: [
      ...stations.map(({ id, lat, lon }) => ({ id, lat, lon, isStation: true })),
      ...busStops.map(({ id, lat, lon }) => ({ id, lat, lon, isStation: false })),
    ],
  };
}
