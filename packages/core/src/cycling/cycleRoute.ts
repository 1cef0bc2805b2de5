import { z } from 'zod';

import type { ApiClient } from '../http';
import { journeyRequestSchema, journeySchema } from '../journeys';

/** In the order in which routes are listed. */
export const cycleProfileSchema = z.enum(['quietest', 'balanced', 'fastest']);
export type CycleProfile = z.infer<typeof cycleProfileSchema>;

export const CYCLE_PROFILE_NAMES: Record<CycleProfile, string> = {
  quietest: 'Quietest',
  balanced: 'Balanced',
  fastest: 'Fastest',
};

export const cycleRouteRequestSchema = journeyRequestSchema.pick({
  from: true,
  to: true,
  time: true,
  timeIs: true,
});
export type CycleRouteRequest = z.input<typeof cycleRouteRequestSchema>;

const cycleRouteSchema = journeySchema.extend({
  profile: cycleProfileSchema,
  /** Ridden or pushed. A shuttle leg is not included. */
  distanceMeters: z.number(),
  /** Depends on the path alone, so that all feedback on one route has the same hash. */
  journeyHash: z.string(),
  /** The fraction of `distanceMeters` on cycle tracks and paths. */
  trafficFreeShare: z.number(),
  /** The fraction of `distanceMeters` on A and B roads with no protected track. */
  mainRoadShare: z.number(),
});
export type CycleRoute = z.infer<typeof cycleRouteSchema>;

export const cycleRoutesResponseSchema = z.object({
  routes: z.array(cycleRouteSchema),
  /** Present when `routes` is empty. */
  reason: z.enum(['sameLocation', 'outsideNetwork']).optional(),
});
export type CycleRoutesResponse = z.infer<typeof cycleRoutesResponseSchema>;

export function fetchCycleRoutes(
  api: ApiClient,
  request: CycleRouteRequest,
  signal?: AbortSignal,
): Promise<CycleRoutesResponse> {
  return api.postJson('/serveTransit/cycle-routes', request, cycleRoutesResponseSchema, { signal });
}
