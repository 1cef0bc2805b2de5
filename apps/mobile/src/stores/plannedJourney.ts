import { isRideLeg, journeySchema, travelOptionsSchema } from '@alight/core';
import { z } from 'zod';

import { endpointSchema } from './journeyEndpoint';

export const plannedJourneySchema = z.object({
  /** The current location is stored as the coordinates that it resolved to. */
  from: endpointSchema,
  to: endpointSchema,
  options: travelOptionsSchema,
  journey: journeySchema,
  /** The time of the disruptions stored on the journey's legs. */
  plannedAtMs: z.number(),
});

/** A journey with everything needed to read it offline and to plan it again. */
export type PlannedJourney = z.infer<typeof plannedJourneySchema>;

/** Equal for the same route, with the same access options, at any departure time. */
export function getRouteKey({ from, to, journey }: PlannedJourney): string {
  const legKeys = journey.legs.map((leg) =>
    isRideLeg(leg) ? `${leg.lineId}:${leg.fromId}:${leg.toId}` : leg.mode,
  );
  return [from.id, ...legKeys, to.id, ...journey.access].join('|');
}
