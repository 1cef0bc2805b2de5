import { DAYS_PER_WEEK, MAX_HISTORY_DAYS, MS_PER_DAY } from '@alight/core';

/** How long pricing can need a tap or Travelcard: the latest accepted tap, plus its whole week. */
export const PRICING_RETENTION_MS = (MAX_HISTORY_DAYS + 2 * DAYS_PER_WEEK) * MS_PER_DAY;

/** A card removed before the returned time has no history, and an earlier tap is rejected. */
export function getRetentionStartMs(now: Date): number {
  return now.getTime() - MAX_HISTORY_DAYS * MS_PER_DAY;
}
