import {
  accessAdjustmentSchema,
  isRideLeg,
  journeySchema,
  requestTimeSchema,
  travelOptionsSchema,
  type JourneyRequest,
  type JourneysResponse,
} from '@alight/core';
import { z } from 'zod';

import { endpointSchema } from './journeyEndpoint';

const journeyQuerySchema = z.object({
  /** The current location appears as the coordinates that it resolved to. */
  from: endpointSchema,
  to: endpointSchema,
  /** `null` is "Leave now". */
  when: requestTimeSchema.nullable(),
  options: travelOptionsSchema,
});

/** A complete planner form. */
export type JourneyQuery = z.infer<typeof journeyQuerySchema>;

export const plannedJourneySchema = journeyQuerySchema.extend({
  journey: journeySchema,
  adjustments: z.array(accessAdjustmentSchema),
  /** The time of the disruptions that are stored on the journey's legs. */
  plannedAtMs: z.number(),
  wasLiftStatusAvailable: z.boolean(),
  /** The times were moved to a later departure on the phone, without the timetable. */
  isRetimed: z.boolean(),
});

/** A journey with everything needed to read it offline and to plan it again. */
export type PlannedJourney = z.infer<typeof plannedJourneySchema>;

export function buildJourneyRequest({ from, to, when, options }: JourneyQuery): JourneyRequest {
  return { from: from.id, to: to.id, ...when, ...options };
}

/** Equal for the same route, with the same access options, at any departure time. */
export function getRouteKey({ from, to, journey }: PlannedJourney): string {
  const legKeys = journey.legs.map((leg) =>
    isRideLeg(leg) ? `${leg.lineId}:${leg.fromId}:${leg.toId}` : leg.mode,
  );
  return [from.id, ...legKeys, to.id, ...journey.access].join('|');
}

export function listPlannedJourneys(
  { from, to, when, options }: JourneyQuery,
  { journeys, adjustments, liftStatusUpdatedAt }: JourneysResponse,
  plannedAtMs: number,
): PlannedJourney[] {
  const wasLiftStatusAvailable = liftStatusUpdatedAt !== null;
  return journeys.map((journey) => ({
    from,
    to,
    when,
    options,
    journey,
    adjustments,
    plannedAtMs,
    wasLiftStatusAvailable,
    isRetimed: false,
  }));
}
