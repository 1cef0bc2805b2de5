import { z } from 'zod';

import type { Coordinates } from '../geo';
import type { ApiClient } from '../http';
import {
  locationSchema,
  nearbyLocationSchema,
  type Location,
  type NearbyLocation,
} from './location';

const LOCATIONS_PATH = '/serveTransit/locations';
const searchResponseSchema = z.object({ locations: z.array(locationSchema) });
const nearbyResponseSchema = z.object({ locations: z.array(nearbyLocationSchema) });

/** Best match first. */
export async function fetchLocations(
  api: ApiClient,
  query: string,
  signal?: AbortSignal,
): Promise<Location[]> {
  const { locations } = await api.getJson(LOCATIONS_PATH, searchResponseSchema, {
    params: { query },
    signal,
  });
  return locations;
}

/** Stations and bus stops, nearest first. */
export async function fetchNearbyLocations(
  api: ApiClient,
  { lat, lon }: Coordinates,
): Promise<NearbyLocation[]> {
  const { locations } = await api.getJson(LOCATIONS_PATH, nearbyResponseSchema, {
    params: { lat, lon },
  });
  return locations;
}
