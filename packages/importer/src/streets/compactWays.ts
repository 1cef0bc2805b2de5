import { getPositionKey, groupItems, indexNodes, type LatLon, type Way } from '@alight/routing';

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
  const groups = groupItems(ways, ({ path, ...tags }) => JSON.stringify(tags));
  return [...groups.values()].flatMap((group) => {
    const [firstWay] = group;
    const paths = group.map(({ path }) => path);
    const canReverse = firstWay.cycleAccess !== 'forward';
    return joinPaths(paths, { canReverse }).map((path) => ({ ...firstWay, path }));
  });
}
