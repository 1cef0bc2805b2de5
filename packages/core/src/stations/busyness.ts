import { z } from 'zod';

export const busynessSchema = z.enum(['quiet', 'busy', 'veryBusy', 'unknown']);
export type Busyness = z.infer<typeof busynessSchema>;

export const BUSY_PERCENT = 40;
const VERY_BUSY_PERCENT = 70;

/** TfL's thresholds. The baseline is the busiest that the station has been since July 2019. */
export function classifyBusyness(percentOfBaseline: number): Busyness {
  if (percentOfBaseline > VERY_BUSY_PERCENT) return 'veryBusy';
  return percentOfBaseline >= BUSY_PERCENT ? 'busy' : 'quiet';
}
