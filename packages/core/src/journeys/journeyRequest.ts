import { z } from 'zod';

import { dateTimeSchema } from '../time';
import { travelOptionsSchema } from './travelOptions';

const MAX_LOCATION_ID_LENGTH = 200;

/** A location id or `"lat,lon"`. */
export const journeyEndpointSchema = z.string().trim().min(1).max(MAX_LOCATION_ID_LENGTH);

export const timeIsSchema = z.enum(['depart', 'arrive']);
export type TimeIs = z.infer<typeof timeIsSchema>;

export const journeyRequestSchema = travelOptionsSchema.extend({
  from: journeyEndpointSchema,
  to: journeyEndpointSchema,
  /** Defaults to the server's current time. */
  time: dateTimeSchema.optional(),
  timeIs: timeIsSchema.default('depart'),
  /** Has no effect on the result. */
  isCustom: z.boolean().optional(),
});
export type JourneyRequest = z.input<typeof journeyRequestSchema>;
export type ParsedJourneyRequest = z.output<typeof journeyRequestSchema>;
