import { z } from 'zod';

import { instantSchema, MS_PER_MINUTE } from '../time';
import { lineSchema } from './lineStatus';
import { liftOutageSchema, stationNoticeSchema } from './stationDisruptions';

/** Feed data older than this is not presented as current. */
export const MAX_STATUS_AGE_MS = 5 * MS_PER_MINUTE;

export const networkStatusSchema = z.object({
  /** Every rail line, worst first. */
  lines: z.array(lineSchema),
  /** The closures in force now. */
  stationClosures: z.array(stationNoticeSchema),
  /** Every current or future notice, closures included. */
  stationNotices: z.array(stationNoticeSchema),
  liftOutages: z.array(liftOutageSchema),
  /** When false, the closures and notices are the last known ones, and an empty list proves nothing. */
  isStationStatusAvailable: z.boolean(),
  /** The same, for `liftOutages`. */
  isLiftStatusAvailable: z.boolean(),
  /** `null` if the feed has never answered. */
  liftStatusUpdatedAt: instantSchema.nullable(),
  /** When line status was last read from the feed, or the response's time if it never was. */
  updatedAt: instantSchema,
});
export type NetworkStatus = z.infer<typeof networkStatusSchema>;
