import { z } from 'zod';

import { coordinatesSchema } from '../geo';
import { queryNumberSchema, type ApiClient } from '../http';

const { lat, lon } = coordinatesSchema.shape;

/** The query string of `GET /geography`. */
export const geographyViewSchema = z
  .object({
    minLat: queryNumberSchema.pipe(lat),
    minLon: queryNumberSchema.pipe(lon),
    maxLat: queryNumberSchema.pipe(lat),
    maxLon: queryNumberSchema.pipe(lon),
    /** Metres per density-independent pixel, which sets the level of detail. */
    metersPerPixel: queryNumberSchema.pipe(z.number().positive()),
  })
  .refine((view) => view.minLat < view.maxLat, { path: ['maxLat'], error: 'must exceed minLat' })
  .refine((view) => view.minLon < view.maxLon, { path: ['maxLon'], error: 'must exceed minLon' });
export type GeographyView = z.infer<typeof geographyViewSchema>;

/** In drawing order. `parks` and `water` are filled with the nonzero rule; the rest are stroked. */
const geographyLayerSchema = z.enum([
  'parks',
  'water',
  'paths',
  'localRoads',
  'minorRoads',
  'majorRoads',
]);

const stationLabelSchema = coordinatesSchema.extend({ id: z.string(), name: z.string() });
export type StationLabel = z.infer<typeof stationLabelSchema>;

export const geographySchema = z.object({
  /** SVG path data in the coordinates of `projectCoordinates`: one native node for each layer. */
  layers: z.record(geographyLayerSchema, z.string()),
  /** Most important first, so a label that overlaps an earlier one can be dropped. */
  stations: z.array(stationLabelSchema),
});
export type Geography = z.infer<typeof geographySchema>;

export function fetchGeography(
  api: ApiClient,
  view: GeographyView,
  signal?: AbortSignal,
): Promise<Geography> {
  return api.getJson('/serveTransit/geography', geographySchema, { params: view, signal });
}
