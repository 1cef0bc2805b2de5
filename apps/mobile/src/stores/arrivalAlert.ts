import {
  arrivalSchema,
  formatArrivalName,
  formatLondonTime,
  getEpochMs,
  isRailLine,
  MS_PER_MINUTE,
  type Arrival,
} from '@alight/core';
import { z } from 'zod';

import type { PushAlert } from '../services/PushService';

export const LEAD_MIN_OPTIONS = [1, 2, 3, 5, 10, 15] as const;
export const leadMinSchema = z.literal(LEAD_MIN_OPTIONS);
export type LeadMin = z.infer<typeof leadMinSchema>;

// The feed has no usable vehicle ids, so a vehicle is recognised by its expected time. It can lose
// much more time between two polls than it can gain.
const MAX_GAIN_MS = 3 * MS_PER_MINUTE;
const MAX_DELAY_MS = 20 * MS_PER_MINUTE;

export const arrivalAlertSchema = arrivalSchema
  .pick({ stopId: true, lineId: true, destination: true, expectedAt: true })
  .extend({
    id: z.string(),
    stopName: z.string(),
    leadMin: leadMinSchema,
    /** Added to the phone's clock, it gives the server's. */
    clockOffsetMs: z.number(),
  });
export type ArrivalAlert = z.infer<typeof arrivalAlertSchema>;

/** On the phone's clock. */
export function getFireAtMs({ expectedAt, leadMin, clockOffsetMs }: ArrivalAlert): number {
  return getEpochMs(expectedAt) - leadMin * MS_PER_MINUTE - clockOffsetMs;
}

export function buildPushAlert(alert: ArrivalAlert): PushAlert {
  return {
    id: alert.id,
    title: formatArrivalName(alert),
    body: `Expected at ${alert.stopName} at ${formatLondonTime(alert.expectedAt)}.`,
    fireAtMs: getFireAtMs(alert),
    path: `${isRailLine(alert.lineId) ? 'station' : 'stop'}/${encodeURIComponent(alert.stopId)}`,
  };
}

export function buildCancellationAlert(alert: ArrivalAlert): PushAlert {
  return {
    ...buildPushAlert(alert),
    body: `The ${formatLondonTime(alert.expectedAt)} from ${alert.stopName} is cancelled.`,
    fireAtMs: Date.now(),
  };
}

/** The one of `arrivals` that is the vehicle of `alert`. */
export function findAlertArrival(
  alert: ArrivalAlert,
  arrivals: readonly Arrival[],
): Arrival | undefined {
  const getDelayMs = ({ expectedAt }: Arrival) =>
    getEpochMs(expectedAt) - getEpochMs(alert.expectedAt);
  return arrivals
    .filter(
      ({ stopId, lineId, destination }) =>
        stopId === alert.stopId && lineId === alert.lineId && destination === alert.destination,
    )
    .filter((arrival) => getDelayMs(arrival) >= -MAX_GAIN_MS && getDelayMs(arrival) <= MAX_DELAY_MS)
    .sort((first, second) => Math.abs(getDelayMs(first)) - Math.abs(getDelayMs(second)))[0];
}
