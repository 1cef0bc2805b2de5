import { instantSchema, noticeEffectSchema } from '@alight/core';
import { z } from 'zod';

const MAX_OFFSET_SECONDS = 86_400;

const periodFields = {
  startsAt: instantSchema.nullable().default(null),
  endsAt: instantSchema.nullable().default(null),
};

const lineStatusSchema = z.object({
  lineId: z.string(),
  severity: z.int().min(0).max(20),
  reason: z.string().optional(),
  /** The stations at the two ends of the affected section. It applies in both directions. */
  section: z.tuple([z.string(), z.string()]).optional(),
  ...periodFields,
});

const noticeSchema = z.object({
  stationId: z.string(),
  text: z.string(),
  /** Defaults to the effect that the real feed's parser gives `text`. */
  effect: noticeEffectSchema.optional(),
  ...periodFields,
});

const arrivalSchema = z.object({
  stopId: z.string(),
  lineId: z.string(),
  destination: z.string(),
  /** Counted from each request. */
  secondsAway: z.int().min(-MAX_OFFSET_SECONDS).max(MAX_OFFSET_SECONDS),
  platform: z.string().default(''),
  isCancelled: z.boolean().default(false),
});

const resourceSchema = z.enum([
  'lineStatuses',
  'stationNotices',
  'liftOutages',
  'departures',
  'busyness',
]);
export type FeedResource = z.infer<typeof resourceSchema>;

/** What `FakeLiveFeed` reports. `{}` is a good service everywhere. */
export const feedScenarioSchema = z.object({
  lineStatuses: z.array(lineStatusSchema).default([]),
  omittedLineIds: z.array(z.string()).default([]),
  brokenLiftIds: z.array(z.string().trim()).default([]),
  closedStationIds: z.array(z.string()).default([]),
  notices: z.array(noticeSchema).default([]),
  /** A stop that is not listed follows the timetable. */
  arrivals: z.array(arrivalSchema).default([]),
  busyness: z.array(z.object({ stationId: z.string(), percentOfBaseline: z.number() })).default([]),
  failingResources: z.array(resourceSchema).default([]),
  /** How old every response is. Above 300, status is unavailable. */
  dataAgeSeconds: z.int().min(0).max(MAX_OFFSET_SECONDS).default(0),
});
export type FeedScenario = z.input<typeof feedScenarioSchema>;
export type ParsedFeedScenario = z.output<typeof feedScenarioSchema>;
