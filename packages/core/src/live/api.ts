import { z } from 'zod';

import type { ApiClient } from '../http';
import { getEpochMs } from '../time';
import { arrivalsResponseSchema, type ArrivalsResponse } from './arrival';
import { lineSchema, type Line } from './lineStatus';
import { networkStatusSchema, type NetworkStatus } from './networkStatus';

const linesResponseSchema = z.object({ lines: z.array(lineSchema) });

export interface ArrivalsSnapshot extends ArrivalsResponse {
  /** Added to the device's clock, it gives the server's. */
  clockOffsetMs: number;
}

export function fetchStatus(api: ApiClient, signal?: AbortSignal): Promise<NetworkStatus> {
  return api.getJson('/serveTransit/status', networkStatusSchema, { signal });
}

/** Unlike `fetchStatus`, this covers bus routes. */
export async function fetchLines(
  api: ApiClient,
  lineIds: string[],
  signal?: AbortSignal,
): Promise<Line[]> {
  const { lines } = await api.getJson('/serveTransit/lines', linesResponseSchema, {
    params: { lineIds: lineIds.join(',') },
    signal,
  });
  return lines;
}

export async function fetchArrivals(
  api: ApiClient,
  stopId: string,
  signal?: AbortSignal,
): Promise<ArrivalsSnapshot> {
  const path = `/serveTransit/stops/${encodeURIComponent(stopId)}/arrivals`;
  const response = await api.getJson(path, arrivalsResponseSchema, { signal });
  return { ...response, clockOffsetMs: getEpochMs(response.serverTime) - Date.now() };
}
