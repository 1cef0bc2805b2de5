import { z } from 'zod';

import { coordinatesSchema, type Coordinates } from '../geo';

export const MAX_QUERY_LENGTH = 100;
export const MAX_SEARCH_RESULT_COUNT = 20;

const locationTypeSchema = z.enum([
  'station',
  'stop',
  'place',
  'street',
  'postcode',
  'coordinates',
]);
export type LocationType = z.infer<typeof locationTypeSchema>;

/** Anything that a journey can start or end at. A station's or bus stop's `id` is its own. */
export const locationSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  type: locationTypeSchema,
  /** Tells namesakes apart: "Zone 1 · Jubilee, Victoria" or "Stop B · Towards Aldgate". */
  description: z.string(),
});
export type Location = z.infer<typeof locationSchema>;

export const nearbyLocationSchema = locationSchema.extend({
  distanceMeters: z.number(),
  walkMin: z.number(),
});
export type NearbyLocation = z.infer<typeof nearbyLocationSchema>;

/** Five decimals are about one metre. */
export function formatCoordinatesId({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

/** Returns `undefined` unless `locationId` is a valid `"lat,lon"`. */
export function parseCoordinatesId(locationId: string): Coordinates | undefined {
  const match = /^\s*(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\s*$/.exec(locationId);
  if (!match) return undefined;
  return coordinatesSchema.safeParse({ lat: Number(match[1]), lon: Number(match[2]) }).data;
}

const namedLocationTypeSchema = locationTypeSchema.extract(['place', 'street', 'postcode']);

/**
 * A place, street or postcode has no identifier that survives a data refresh, and users save them.
 * Its id therefore holds all that a journey needs: `place:51.50761,-0.09936:Tate Modern`.
 */
export function createNamedLocation(
  fields: Omit<Location, 'id'> & { type: z.infer<typeof namedLocationTypeSchema> },
): Location {
  return { id: `${fields.type}:${formatCoordinatesId(fields)}:${fields.name}`, ...fields };
}

/** The inverse of `createNamedLocation`, less the description. */
export function parseNamedLocationId(locationId: string): Location | undefined {
  const [, typeText, coordinatesText = '', name] = /^(\w+):([^:]+):(.+)$/.exec(locationId) ?? [];
  const type = namedLocationTypeSchema.safeParse(typeText).data;
  const coordinates = parseCoordinatesId(coordinatesText);
  if (!type || !coordinates || !name) return undefined;
  return { id: locationId, name, type, description: '', ...coordinates };
}
