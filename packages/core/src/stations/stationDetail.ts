import { z } from 'zod';

import { liftOutageSchema, stationNoticeSchema } from '../live';
import { instantSchema } from '../time';
import { busStopSchema } from './busStop';
import {
  liftSchema,
  platformAccessSchema,
  stationFacilitiesSchema,
  stationSchema,
  stationSummarySchema,
} from './station';

export const stationDetailSchema = stationFacilitiesSchema.extend({
  station: stationSchema,
  platforms: z.array(platformAccessSchema),
  lifts: z.array(liftSchema.extend({ hasFault: z.boolean() })),
  liftOutages: z.array(liftOutageSchema),
  /** `null` when lift status is unavailable: the absence of a fault then proves nothing. */
  liftStatusUpdatedAt: instantSchema.nullable(),
  /** In force now. */
  notices: z.array(stationNoticeSchema),
  /** Percent of baseline for each hour of today, from 00:00. Empty where there is no data. */
  typicalBusyness: z.array(z.int()),
  /** Empty when every platform is step-free now. */
  nearestStepFreeStations: z.array(stationSummarySchema.extend({ distanceMeters: z.int() })),
  busStops: z.array(busStopSchema),
});
export type StationDetail = z.infer<typeof stationDetailSchema>;
