import { getEpochMs, hasZonalFare, resourceIdSchema, tapDetailsSchema } from '@alight/core';
import { z } from 'zod';

import { operatorCardSchema } from '../cards/operatorCard';

const MAX_TAP_COUNT = 200;
export const MAX_RECORD_TAPS_BODY_BYTES = 128 * 1024;

const reportedTapSchema = tapDetailsSchema
  .extend({ id: resourceIdSchema })
  .refine(({ entry, exit }) => entry !== null || exit !== null, {
    path: ['entry'],
    error: 'must be set if exit is null',
  })
  .refine(({ mode, zones }) => !hasZonalFare(mode) || zones.length > 0, {
    path: ['zones'],
    error: 'must have at least one zone for a rail mode',
  })
  .refine(({ at, exitAt }) => exitAt === null || getEpochMs(exitAt) >= getEpochMs(at), {
    path: ['exitAt'],
    error: 'must not precede at',
  });
export type ReportedTap = z.infer<typeof reportedTapSchema>;

export const recordTapsRequestSchema = z.object({
  card: operatorCardSchema,
  taps: z.array(reportedTapSchema).min(1).max(MAX_TAP_COUNT),
});
export type RecordTapsRequest = z.infer<typeof recordTapsRequestSchema>;
