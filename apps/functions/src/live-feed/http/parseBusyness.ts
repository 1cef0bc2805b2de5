import { z } from 'zod';

import type { BusynessReading } from '../LiveFeed';
import { optionalTimeField } from './feedRows';

const crowdingSchema = z.object({
  dataAvailable: z.boolean(),
  percentageOfBaseline: z.number().nonnegative(),
  timeUtc: optionalTimeField,
});

/** Without data the feed sends a value of 0, which means unknown and not quiet. */
export function parseBusyness(body: unknown): BusynessReading | null {
  const { dataAvailable, percentageOfBaseline: fraction, timeUtc } = crowdingSchema.parse(body);
  return dataAvailable && timeUtc
    ? { percentOfBaseline: Math.round(fraction * 100), measuredAt: timeUtc }
    : null;
}
