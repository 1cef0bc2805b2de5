import { z } from 'zod';

import { coordinatesSchema } from '../geo';
import { getLineInfo, MODE_NAMES } from '../lines';
import { instantSchema } from '../time';
import { boardingAccessSchema } from './boarding';
import { busynessSchema } from './busyness';

/** Stands for every National Rail operator in a platform's `lineIds`. */
export const NATIONAL_RAIL_LINE_ID = 'national-rail';

export const stepFreeLevelSchema = z.enum(['full', 'partial', 'none']);
export type StepFreeLevel = z.infer<typeof stepFreeLevelSchema>;

/** The part of a station that no live data changes. */
export const stationSummarySchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  /** Two on a boundary; none for a tram stop or a station outside zones 1 to 9. */
  zones: z.array(z.int()),
  lineIds: z.array(z.string()),
  /** With every lift working. */
  stepFreeLevel: stepFreeLevelSchema,
  toilets: z.boolean(),
  wifi: z.boolean(),
});
export type StationSummary = z.infer<typeof stationSummarySchema>;

export const stationSchema = stationSummarySchema.extend({
  busyness: busynessSchema,
  busynessUpdatedAt: instantSchema,
  /** False when `busyness` is typical for the time, not a reading. */
  isBusynessLive: z.boolean(),
});
export type Station = z.infer<typeof stationSchema>;

/** One platform, for the lines that share its boarding. A platform repeats where they differ. */
export const platformSchema = boardingAccessSchema.extend({
  /** "Platform 3 · Northbound". */
  platform: z.string(),
  lineIds: z.array(z.string()),
  /** To and from the street with every lift working. `null` is unknown. */
  isStepFree: z.boolean().nullable(),
});
export type Platform = z.infer<typeof platformSchema>;

export const platformAccessSchema = platformSchema.extend({
  stationId: z.string(),
  stopId: z.string(),
  /** False when a reported fault cuts the platform off. See `liftStatusUpdatedAt`. */
  liftWorking: z.boolean(),
});

export const toiletFeatureSchema = z.enum([
  'accessible',
  'changingPlaces',
  'babyChanging',
  'radarKey',
  'insideGates',
  'outsideGates',
  'feeCharged',
]);
export type ToiletFeature = z.infer<typeof toiletFeatureSchema>;

export const liftSchema = z.object({
  id: z.string(),
  name: z.string(),
  notes: z.array(z.string()),
});
export type Lift = z.infer<typeof liftSchema>;

/** What the app bundles about a station, beyond its summary. */
export const stationFacilitiesSchema = z.object({
  toiletFeatures: z.array(toiletFeatureSchema),
  platforms: z.array(platformSchema),
  interchangeNotes: z.array(z.string()),
});
export type StationFacilities = z.infer<typeof stationFacilitiesSchema>;

/** "Zone 1" or "Zone 2/3"; `undefined` outside the zones. */
export function formatStationZones(zones: readonly number[]): string | undefined {
  return zones.length > 0 ? `Zone ${zones.join('/')}` : undefined;
}

export function getPlatformLineName(lineId: string): string {
  return lineId === NATIONAL_RAIL_LINE_ID ? MODE_NAMES['national-rail'] : getLineInfo(lineId).name;
}
