import { z } from 'zod';

import type { ApiClient } from '../http';
import { busStopSchema, type BusStop } from './busStop';
import { stationDetailSchema, type StationDetail } from './stationDetail';

const busStopResponseSchema = z.object({ stop: busStopSchema });

export function fetchStationDetail(
  api: ApiClient,
  stationId: string,
  signal?: AbortSignal,
): Promise<StationDetail> {
  const path = `/serveTransit/stations/${encodeURIComponent(stationId)}`;
  return api.getJson(path, stationDetailSchema, { signal });
}

export async function fetchBusStop(
  api: ApiClient,
  stopId: string,
  signal?: AbortSignal,
): Promise<BusStop> {
  const path = `/serveTransit/stops/${encodeURIComponent(stopId)}`;
  const { stop } = await api.getJson(path, busStopResponseSchema, { signal });
  return stop;
}
