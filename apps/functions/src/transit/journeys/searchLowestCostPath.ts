import { searchFastestPath, type FastestPathQuery, type Path, type Raptor } from '@alight/routing';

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
    { ...fastest.query, deadlineSeconds: fastest.path.endSeconds + ridePenaltySeconds },
    fastest.path.rides.length - 1,
  );
  const getCost = ({ rides, endSeconds }: Path) => endSeconds + rides.length * ridePenaltySeconds;
  return [...simplerPaths, fastest.path].sort((a, b) => getCost(a) - getCost(b))[0];
}
