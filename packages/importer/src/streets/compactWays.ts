import { getPositionKey, indexNodes, type LatLon, type Way } from '@alight/routing';

import { joinPaths, simplifyPath } from './paths';

const TOLERANCE_METERS = 4;

/** Joins ways with equal tags and drops the points that add little, but never a junction. */
export function compactWays(ways: Way[]): Way[] {
  const joinedWays = joinWays(ways);
  const nodeIndexesByKey = indexNodes(joinedWays.map(({ path }) => path.map(getPositionKey)));

  return joinedWays.map((way) => {
    const path: LatLon[] = [way.path[0]!];
    let edgeStartIndex = 0;
    way.path.forEach((position, index) => {
      if (index === 0 || !nodeIndexesByKey.has(getPositionKey(position))) return;
      path.push(
        ...simplifyPath(way.path.slice(edgeStartIndex, index + 1), TOLERANCE_METERS).slice(1),
      );
      edgeStartIndex = index;
    });
    return { ...way, path };
  });
}

function joinWays(ways: Way[]): Way[] {
  const groups = new Map<string, { tags: Omit<Way, 'path'>; paths: LatLon[][] }>();
  for (const { path, ...tags } of ways) {
    const key = JSON.stringify(tags);
    if (!groups.has(key)) groups.set(key, { tags, paths: [] });
    groups.get(key)!.paths.push(path);
  }
  return [...groups.values()].flatMap(({ tags, paths }) =>
    joinPaths(paths, { canReverse: tags.cycleAccess !== 'forward' }).map((path) => ({
      ...tags,
      path,
    })),
  );
}
