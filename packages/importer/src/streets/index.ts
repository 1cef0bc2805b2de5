import { join } from 'node:path';

import { buildStreetNetworkData } from '@alight/routing';

import type { Dataset } from '../Dataset';
import { buildWays } from './buildWays';
import { compactWays } from './compactWays';
import { simplifyPath } from './paths';
import { readGeoJsonPolygons } from './readGeoJsonPolygons';
import { readOsmHighways } from './readOsmHighways';
import { RIVER_EXTENSION_RINGS } from './riverExtensions';
import { selectBuiltInWays } from './selectBuiltInWays';
import { readStreetNetworkInput, writeRiverRings, writeWays } from './tables';

const OSM_PATH = 'streets/greater-london.osm.pbf';
const RIVER_PATH = 'geography/river-thames.geojson';
const RIVER_TOLERANCE_METERS = 8;

export const streetsDataset: Dataset = {
  name: 'streets',
  packDependencies: ['timetable'],

  async importSource({ sourceDirectory, outputDirectory }) {
    const riverPolygons = await readGeoJsonPolygons(join(sourceDirectory, RIVER_PATH));
    await writeRiverRings(outputDirectory, [...riverPolygons.flat(), ...RIVER_EXTENSION_RINGS]);
    const highways = await readOsmHighways(join(sourceDirectory, OSM_PATH));
    await writeWays(outputDirectory, buildWays(highways));
  },

  async summarizeTables({ inputDirectory, outputDirectory, getFullDirectory }) {
    const input = await readStreetNetworkInput(inputDirectory, getFullDirectory('timetable'));
    const riverRings = input.riverRings.map((ring) => simplifyPath(ring, RIVER_TOLERANCE_METERS));
    await writeRiverRings(outputDirectory, riverRings);
    await writeWays(outputDirectory, compactWays(selectBuiltInWays(input)));
  },

  async packTables({ inputDirectory, getInputDirectory }) {
    return buildStreetNetworkData(
      await readStreetNetworkInput(inputDirectory, getInputDirectory('timetable')),
    );
  },
};
