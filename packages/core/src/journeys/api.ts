import type { ApiClient } from '../http';
import { journeysResponseSchema, type JourneysResponse } from './journey';
import type { JourneyRequest } from './journeyRequest';

export function fetchJourneys(
  api: ApiClient,
  request: JourneyRequest,
  signal?: AbortSignal,
): Promise<JourneysResponse> {
  return api.postJson('/serveTransit/journeys', request, journeysResponseSchema, { signal });
}
