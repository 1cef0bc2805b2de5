import type { LatLon } from '@alight/routing';
import { z } from 'zod';

import { readJsonFile } from '../tables';

/** Closed rings: the outline first, then the holes. */
export type Polygon = LatLon[][];

const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lon, lat]): LatLon => [lat, lon]);
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
]);
const featureCollectionSchema = z.object({
  features: z.array(z.object({ geometry: geometrySchema })),
});

/** Reads a feature collection, which is gzipped if `filePath` ends in `.gz`. */
export async function readGeoJsonPolygons(filePath: string): Promise<Polygon[]> {
  const { features } = await readJsonFile(filePath, featureCollectionSchema);
  return features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  );
}
