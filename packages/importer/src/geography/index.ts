import { join } from 'node:path';

import {
  buildPolylinesData,
  projectLatLon,
  type GeographyData,
  type LatLon,
  type PolylinesData,
  type Way,
  type WayClass,
} from '@alight/routing';
import { decode, encode } from '@mapbox/polyline';
import { z } from 'zod';

import type { Dataset } from '../Dataset';
import { joinPaths, simplifyPath } from '../streets/paths';
import { readGeoJsonPolygons } from '../streets/readGeoJsonPolygons';
import { polylineColumn, readWays } from '../streets/tables';
import { defineTable, readTable, writeTable, type RowOf } from '../tables';
import { measureSignedSquareMeters, orientRings } from './rings';

/** A ring that runs anticlockwise is a hole. */
const areasTable = defineTable('areas.csv', {
  layer: z.enum(['parks', 'water']),
  ring: polylineColumn,
});
type AreaRow = RowOf<typeof areasTable>;

const SOURCES: { layer: AreaRow['layer']; path: string }[] = [
  { layer: 'water', path: 'geography/water.geojson' },
  { layer: 'parks', path: 'geography/parks.geojson' },
  { layer: 'parks', path: 'geography/green-land-cover.geojson.gz' },
];

const BUILT_IN_MIN_SQUARE_METERS = 25_000;
const BUILT_IN_TOLERANCE_METERS = 12;

export const geographyDataset: Dataset = {
  name: 'geography',
  packDependencies: ['streets'],

  async importSource({ sourceDirectory, outputDirectory }) {
    const rows: AreaRow[] = [];
    for (const { layer, path } of SOURCES) {
      const polygons = await readGeoJsonPolygons(join(sourceDirectory, path));
      rows.push(...polygons.flatMap(orientRings).map((ring) => ({ layer, ring: encode(ring) })));
    }
    await writeTable(outputDirectory, areasTable, rows);
  },

  async summarizeTables({ inputDirectory, outputDirectory }) {
    const rows = (await readTable(inputDirectory, areasTable)).flatMap((row) => {
      const ring = simplifyPath(decode(row.ring), BUILT_IN_TOLERANCE_METERS);
      const isLarge = Math.abs(measureSignedSquareMeters(ring)) >= BUILT_IN_MIN_SQUARE_METERS;
      return isLarge ? { ...row, ring: encode(ring) } : [];
    });
    await writeTable(outputDirectory, areasTable, rows);
  },

  async packTables({ inputDirectory, getInputDirectory }): Promise<GeographyData> {
    const areas = await readTable(inputDirectory, areasTable);
    const ways = await readWays(getInputDirectory('streets'));
    return {
      parks: packAreas(areas, 'parks'),
      water: packAreas(areas, 'water'),
      minorRoads: packRoads(ways, ['secondary', 'tertiary']),
      majorRoads: packRoads(ways, ['motorway', 'trunk', 'primary']),
    };
  },
};

function packAreas(areas: AreaRow[], layer: AreaRow['layer']): PolylinesData {
  return packPaths(areas.filter((area) => area.layer === layer).map(({ ring }) => decode(ring)));
}

/** Joined roads simplify to far fewer points than their separate ways. */
function packRoads(ways: Way[], wayClasses: WayClass[]): PolylinesData {
  const roads = ways.filter(({ wayClass, isTunnel }) => wayClasses.includes(wayClass) && !isTunnel);
  return packPaths(
    joinPaths(
      roads.map(({ path }) => path),
      { canReverse: true },
    ),
  );
}

function packPaths(paths: LatLon[][]): PolylinesData {
  return buildPolylinesData(paths.map((path) => path.map(projectLatLon)));
}
