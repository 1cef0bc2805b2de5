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
const MAX_DELAY_MS = 10 * MS_PER_MINUTE;

export const arrivalAlertSchema = arrivalSchema
  .pick({ stopId: true, lineId: true, destination: true, expectedAt: true })
  .extend({
    id: z.string(),
    stopName: z.string(),
    leadMin: leadMinSchema,
    /** A prediction between these offsets from `expectedAt` is for the same vehicle. */
    minOffsetMs: z.number(),
    maxOffsetMs: z.number(),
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

/**
 * The alert's fields that identify the vehicle of `arrival`. Its window ends halfway to the
 * route's adjacent vehicles in `stopArrivals`, so neither matches if this one leaves the feed.
 */
export function getVehicleWindow(arrival: Arrival, stopArrivals: readonly Arrival[]) {
  const halfOffsetsMs = listRouteArrivals(arrival, stopArrivals).map(
    (other) => getOffsetMs(arrival, other) / 2,
  );
  return {
    expectedAt: arrival.expectedAt,
    minOffsetMs: Math.max(-MAX_GAIN_MS, ...halfOffsetsMs.filter((offsetMs) => offsetMs < 0)),
    maxOffsetMs: Math.min(MAX_DELAY_MS, ...halfOffsetsMs.filter((offsetMs) => offsetMs > 0)),
  };
}

/** The one of `arrivals` that is the vehicle of `alert`. */
export function findAlertArrival(
  alert: ArrivalAlert,
  arrivals: readonly Arrival[],
): Arrival | undefined {
  return listRouteArrivals(alert, arrivals)
    .map((arrival) => ({ arrival, offsetMs: getOffsetMs(alert, arrival) }))
    .filter(({ offsetMs }) => offsetMs >= alert.minOffsetMs && offsetMs <= alert.maxOffsetMs)
    .sort((first, second) => Math.abs(first.offsetMs) - Math.abs(second.offsetMs))[0]?.arrival;
}

function listRouteArrivals(route: Arrival | ArrivalAlert, arrivals: readonly Arrival[]): Arrival[] {
  return arrivals.filter(
    ({ stopId, lineId, destination }) =>
      stopId === route.stopId && lineId === route.lineId && destination === route.destination,
  );
}

function getOffsetMs(from: Arrival | ArrivalAlert, to: Arrival): number {
  return getEpochMs(to.expectedAt) - getEpochMs(from.expectedAt);
}
