import type { ApiClient } from '../http';
import { getEpochMs } from '../time';
import { arrivalsResponseSchema, type ArrivalsResponse } from './arrival';
import { networkStatusSchema, type NetworkStatus } from './networkStatus';

export interface ArrivalsSnapshot extends ArrivalsResponse {
  /** Added to the device's clock, it gives the server's. */
  clockOffsetMs: number;
}

export function fetchStatus(api: ApiClient, signal?: AbortSignal): Promise<NetworkStatus> {
  return api.getJson('/serveTransit/status', networkStatusSchema, { signal });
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
