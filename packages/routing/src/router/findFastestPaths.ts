import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '@alight/core';

import type { Raptor } from './Raptor';
import type { Path, SearchQuery } from './SearchQuery';

export const MAX_RIDE_COUNT = 7;

/** Nearly every journey fits the first horizon, which keeps the next day's trips out of the search. */
const HORIZONS_SECONDS = [3 * SECONDS_PER_HOUR, SECONDS_PER_DAY];

export type FastestPathQuery = Pick<SearchQuery, 'space' | 'direction'> &
  Partial<Pick<SearchQuery, 'startSeconds' | 'slackSeconds' | 'startStopIndex' | 'maxRideCount'>>;

/** The first path has the earliest arrival or, searching backward, the latest departure. */
export function findFastestPaths(raptor: Raptor, query: FastestPathQuery): Path[] {
  const { startSeconds = 0, slackSeconds = 0, maxRideCount = MAX_RIDE_COUNT } = query;
  for (const horizonSeconds of HORIZONS_SECONDS) {
    const deadlineSeconds = startSeconds + horizonSeconds;
    const paths = raptor.findPaths({
      ...query,
      startSeconds,
      slackSeconds,
      maxRideCount,
      deadlineSeconds,
    });
    if (paths.length > 0) return paths;
  }
  return [];
}
