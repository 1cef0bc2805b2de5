import { estimateRemainingSeconds } from './estimateRemainingSeconds';
import type { Raptor } from './Raptor';
import { searchFastestPath, type FastestPathQuery } from './searchFastestPath';
import type { Path } from './SearchQuery';

interface PathPreferences {
  horizonSeconds: number;
  /** What each further ride must save. */
  ridePenaltySeconds: number;
}

/** Finds the fastest path, or one with fewer rides that ends a little later. */
export function searchLowestCostPath(
  raptor: Raptor,
  start: FastestPathQuery,
  { horizonSeconds, ridePenaltySeconds }: PathPreferences,
): Path | undefined {
  const fastest = searchFastestPath(raptor, start, [horizonSeconds]);
  if (!fastest) return undefined;
  const simplerPaths = raptor.findPaths(
    {
      ...fastest.query,
      deadlineSeconds: fastest.path.endSeconds + ridePenaltySeconds,
      lowerBounds: estimateRemainingSeconds(raptor.timetable, fastest.path, fastest.query),
    },
    fastest.path.rides.length - 1,
  );
  const getCost = ({ rides, endSeconds }: Path) => endSeconds + rides.length * ridePenaltySeconds;
  return [...simplerPaths, fastest.path].sort((a, b) => getCost(a) - getCost(b))[0];
}
