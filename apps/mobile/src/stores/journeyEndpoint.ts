import { locationSchema } from '@alight/core';
import type { z } from 'zod';

export const endpointSchema = locationSchema.pick({ id: true, name: true });

/** The origin or destination of a journey. */
export type Endpoint = z.infer<typeof endpointSchema>;

/** Resolved to coordinates for each request, so that a plan follows the phone. */
export const CURRENT_LOCATION: Endpoint = { id: 'current-location', name: 'Current location' };

export function isCurrentLocation(endpoint: Endpoint | null): boolean {
  return endpoint?.id === CURRENT_LOCATION.id;
}
