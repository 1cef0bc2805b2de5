import { SECONDS_PER_DAY } from '@alight/core';

import { BAND_STEP_SECONDS } from '../timetable';
import type { Raptor } from './Raptor';
import type { BoundedQuery, Path, SearchQuery } from './SearchQuery';

/** Nearly every journey fits the first horizon, whose lower bounds are much tighter. */
const HORIZONS_SECONDS = [BAND_STEP_SECONDS, SECONDS_PER_DAY];

export type FastestPathQuery = Pick<SearchQuery, 'space' | 'direction'> &
  Partial<Pick<SearchQuery, 'startSeconds' | 'startStopIndex'>>;

/** Finds the earliest arrival or, backward, the latest departure. Also returns the query it ran. */
export function searchFastestPath(
  raptor: Raptor,
  { space, direction, startSeconds = 0, startStopIndex }: FastestPathQuery,
  horizonsSeconds = HORIZONS_SECONDS,
): { path: Path; query: BoundedQuery } | undefined {
  for (const horizonSeconds of horizonsSeconds) {
    const deadlineSeconds = startSeconds + horizonSeconds;
    const horizonQuery: SearchQuery = {
      space,
      direction,
      startSeconds,
      deadlineSeconds,
      slackSeconds: 0,
      startStopIndex,
    };
    const query = { ...horizonQuery, lowerBounds: raptor.computeLowerBounds(horizonQuery) };
    const path = raptor.findFastestPath(query);
    if (path) return { path, query };
  }
  return undefined;
}
