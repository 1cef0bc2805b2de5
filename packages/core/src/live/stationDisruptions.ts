import { z } from 'zod';

import { validityPeriodSchema } from './validityPeriod';

export const noticeEffectSchema = z.enum([
  /** No entry, exit or change. */
  'closed',
  /** No entry, exit or change under any access option. */
  'noStepFreeAccess',
  /** Reports lifts that a `LiftOutage` names, so only the paths through those lifts are lost. */
  'liftOutage',
  'information',
]);
export type NoticeEffect = z.infer<typeof noticeEffectSchema>;

export const stationNoticeSchema = validityPeriodSchema.extend({
  stationId: z.string(),
  stationName: z.string(),
  text: z.string(),
  effect: noticeEffectSchema,
});
export type StationNotice = z.infer<typeof stationNoticeSchema>;

/** Has no dates: it applies to every date until the feed drops it. */
export const liftOutageSchema = z.object({
  stationId: z.string(),
  stationName: z.string(),
  /** Empty if the feed names no lift that the network knows. */
  liftIds: z.array(z.string()),
  text: z.string(),
});
export type LiftOutage = z.infer<typeof liftOutageSchema>;
