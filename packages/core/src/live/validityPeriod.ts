import { z } from 'zod';

import { getEpochMs, instantSchema, type Instant } from '../time';

/** A `null` bound is open. */
export const validityPeriodSchema = z.object({
  startsAt: instantSchema.nullable(),
  endsAt: instantSchema.nullable(),
});
export type ValidityPeriod = z.infer<typeof validityPeriodSchema>;

export function hasPeriodEnded({ endsAt }: ValidityPeriod, at: Instant): boolean {
  return endsAt !== null && getEpochMs(endsAt) <= getEpochMs(at);
}

/** Tests the instant `from`, or any part of the interval from `from` to `to`. */
export function isPeriodInForce(
  period: ValidityPeriod,
  from: Instant,
  to: Instant = from,
): boolean {
  const hasStarted = period.startsAt === null || getEpochMs(period.startsAt) <= getEpochMs(to);
  return hasStarted && !hasPeriodEnded(period, from);
}
