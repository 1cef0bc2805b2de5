import { z } from 'zod';

import { accessOptionSchema } from '../stations';
import { instantSchema } from '../time';
import { timeIsSchema } from './journeyRequest';
import { legSchema } from './leg';
import { travelOptionsSchema } from './travelOptions';

export const MAX_JOURNEY_COUNT = 5;

const journeyLabelSchema = z.enum([
  'fastest',
  'fewestLifts',
  'fewestChanges',
  'cheapest',
  'leastWalking',
  'avoidsDisruption',
]);
export type JourneyLabel = z.infer<typeof journeyLabelSchema>;

export const journeySchema = z.object({
  id: z.string(),
  /** From street to street, so they include the walks to and from the platforms. */
  departAt: instantSchema,
  arriveAt: instantSchema,
  durationMin: z.int(),
  legs: z.array(legSchema),
  changeCount: z.int(),
  /** Adult pay as you go. `null` where the fare tables do not cover the journey. */
  farePence: z.int().nullable(),
  /** Walking on the street and inside stations. */
  walkMin: z.int(),
  liftCount: z.int(),
  /** The access options that the journey was planned with. */
  access: z.array(accessOptionSchema),
  /** How far the journey is known to be step-free. */
  stepFree: z.enum(['vehicle', 'platform', 'none']),
  /** Step-free boarding or alighting depends on a bus's ramp or a staff ramp. */
  needsRamp: z.boolean(),
  /** What this journey is best at among the results, most important first. */
  labels: z.array(journeyLabelSchema),
  hasDisruption: z.boolean(),
  isAdjustedForAccess: z.boolean(),
  /** The times come from headways and must not be shown as a timetable. */
  isApproximate: z.boolean(),
});
export type Journey = z.infer<typeof journeySchema>;

/** A station that the results avoid. `lifts` is empty when a notice, not a lift fault, caused it. */
export const accessAdjustmentSchema = z.object({
  stationId: z.string(),
  stationName: z.string(),
  lifts: z.array(z.object({ id: z.string(), name: z.string() })),
  /** Only the platforms that may need `lifts` are avoided, so a result can still use the station. */
  isPartial: z.boolean().optional(),
});
export type AccessAdjustment = z.infer<typeof accessAdjustmentSchema>;

const noJourneyReasonSchema = z.enum([
  'sameLocation',
  'christmasDay',
  'modes',
  'boardingLimits',
  'access',
  'liftOutage',
  'disruption',
  'noService',
  'noRoute',
]);
export type NoJourneyReason = z.infer<typeof noJourneyReasonSchema>;

export const requestTimeSchema = z.object({ time: instantSchema, timeIs: timeIsSchema });
export type RequestTime = z.infer<typeof requestTimeSchema>;

/** The replacement for one part of the request with which the planner found a journey. */
const journeySuggestionSchema = z.object({
  options: travelOptionsSchema.optional(),
  when: requestTimeSchema.optional(),
});
export type JourneySuggestion = z.infer<typeof journeySuggestionSchema>;

export const journeysResponseSchema = z.object({
  /** Earliest arrival first, or latest departure first for `timeIs: 'arrive'`. */
  journeys: z.array(journeySchema),
  /** Present when `journeys` is empty. */
  reason: noJourneyReasonSchema.optional(),
  suggestion: journeySuggestionSchema.optional(),
  adjustments: z.array(accessAdjustmentSchema),
  /** `null` when every journey is a walk or a cycle route. */
  earlier: requestTimeSchema.nullable(),
  later: requestTimeSchema.nullable(),
  isApproximate: z.boolean(),
  /** The Sunday timetable was used, so times may differ. */
  isBankHoliday: z.boolean(),
  /** `null` when lift status is unavailable. */
  liftStatusUpdatedAt: instantSchema.nullable(),
});
export type JourneysResponse = z.infer<typeof journeysResponseSchema>;
