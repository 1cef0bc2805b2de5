import { z } from 'zod';

import { createPersistedStore, createStoredListSchema } from './createPersistedStore';
import { getRouteKey, plannedJourneySchema, type PlannedJourney } from './plannedJourney';

/** Keeps the stored value well under the 2 MB that Android can read from one AsyncStorage entry. */
export const MAX_SAVED_JOURNEY_COUNT = 20;

export const useSavedJourneysStore = createPersistedStore({
  name: 'savedJourneys',
  version: 1,
  schema: z.object({
    /** Newest first. */
    savedJourneys: createStoredListSchema(plannedJourneySchema),
    lastOpenedJourney: plannedJourneySchema.nullable(),
  }),
  initialState: { savedJourneys: [], lastOpenedJourney: null },
});

function listOtherRoutes(planned: PlannedJourney): PlannedJourney[] {
  const routeKey = getRouteKey(planned);
  return useSavedJourneysStore
    .getState()
    .savedJourneys.filter((saved) => getRouteKey(saved) !== routeKey);
}

/** Returns false, and changes nothing, when `MAX_SAVED_JOURNEY_COUNT` other routes are saved. */
export function saveJourney(planned: PlannedJourney): boolean {
  const otherRoutes = listOtherRoutes(planned);
  if (otherRoutes.length >= MAX_SAVED_JOURNEY_COUNT) return false;
  useSavedJourneysStore.setState({ savedJourneys: [planned, ...otherRoutes] });
  return true;
}

export function removeSavedJourney(planned: PlannedJourney): void {
  useSavedJourneysStore.setState({ savedJourneys: listOtherRoutes(planned) });
}

export function useIsJourneySaved(planned: PlannedJourney): boolean {
  const routeKey = getRouteKey(planned);
  return useSavedJourneysStore(({ savedJourneys }) =>
    savedJourneys.some((saved) => getRouteKey(saved) === routeKey),
  );
}

export function setLastOpenedJourney(lastOpenedJourney: PlannedJourney | null): void {
  useSavedJourneysStore.setState({ lastOpenedJourney });
}
