import { getEpochMs, MS_PER_MINUTE } from '@alight/core';

import { useJourneys } from '../../../queries/useJourneys';
import { useNow } from '../../../queries/useNow';
import {
  buildJourneyRequest,
  listPlannedJourneys,
  type PlannedJourney,
} from '../../../stores/plannedJourney';
import { usePlanAgain } from '../journey/usePlanAgain';

/** Plans a blocked journey again. `replacements` is `undefined` until the response arrives. */
export function useReplacements(planned: PlannedJourney) {
  const planAgain = usePlanAgain();
  const hasDeparted = getEpochMs(planned.journey.departAt) < useNow(MS_PER_MINUTE);
  const query = { ...planned, when: hasDeparted ? null : planned.when };
  const { data, dataUpdatedAt, isFetchedAfterMount, isPaused, isError, refetch } = useJourneys(
    buildJourneyRequest(query),
  );
  // A cached response can predate the disruption, and a failed request leaves it in `data`.
  const isCurrent = isFetchedAfterMount && !isError;

  return {
    replacements: isCurrent && data ? listPlannedJourneys(query, data, dataUpdatedAt) : undefined,
    isPaused,
    isError,
    refetch,
    openPlanner: () => planAgain(query),
  };
}
