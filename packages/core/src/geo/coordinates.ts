import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** One point of a path: `[lat, lon]`. */
export const latLonSchema = z.tuple([z.number(), z.number()]);
export type LatLon = z.infer<typeof latLonSchema>;

// An equirectangular projection at 51.5° N. Its scale error is under 1% across the network.
export const METERS_PER_DEGREE_LAT = 111_258;
export const METERS_PER_DEGREE_LON = 69_440;

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const northMeters = (to.lat - from.lat) * METERS_PER_DEGREE_LAT;
  const eastMeters = (to.lon - from.lon) * METERS_PER_DEGREE_LON;
  return Math.sqrt(northMeters * northMeters + eastMeters * eastMeters);
}

/** Greater London's bounding box, widened to the ends of the Underground's lines. */
export const LONDON_BOUNDS = { minLat: 51.25, maxLat: 51.72, minLon: -0.63, maxLon: 0.35 };

export function isInLondon({ lat, lon }: Coordinates): boolean {
  const { minLat, maxLat, minLon, maxLon } = LONDON_BOUNDS;
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}
