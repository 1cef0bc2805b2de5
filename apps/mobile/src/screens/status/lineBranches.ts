import type { LineStatus } from '@alight/core';

import { findLayoutLine } from '../../components/schematic-map/layout';

type Neighbours = Map<string, Set<string>>;

/** Empty for a National Rail operator, which the map does not draw. */
export function buildNeighbours(lineId: string): Neighbours {
  const neighbours: Neighbours = new Map();
  const addNeighbour = (fromId: string, toId: string) =>
    neighbours.set(fromId, new Set(neighbours.get(fromId)).add(toId));
  for (const { fromStationId, toStationId, isHighlightOnly } of findLayoutLine(lineId)?.segments ??
    []) {
    if (isHighlightOnly) continue;
    addNeighbour(fromStationId, toStationId);
    addNeighbour(toStationId, fromStationId);
  }

  return neighbours;
}

/** Splits a line into runs of station ids: its longest route first, then each remaining branch. */
export function listLineBranches(lineId: string): string[][] {
  const neighbours = buildNeighbours(lineId);
  const branches: string[][] = [];
  for (
    let branch = getLongestRoute(neighbours);
    branch.length > 1;
    branch = getLongestRoute(neighbours)
  ) {
    branches.push(branch);
    branch.reduce((previousId, stationId) => {
      neighbours.get(previousId)?.delete(stationId);
      neighbours.get(stationId)?.delete(previousId);
      return stationId;
    });
  }
  return branches;
}

/** The feed repeats a section for each direction and for each route through it. */
export function listDistinctSections({ affectedSections }: LineStatus): string[][] {
  const sections = [...affectedSections].sort((first, second) => second.length - first.length);
  return sections.filter(
    (section, index) =>
      !sections
        .slice(0, index)
        .some((longer) => section.every((stationId) => longer.includes(stationId))),
  );
}

function getLongestRoute(neighbours: Neighbours): string[] {
  return [...neighbours.keys()]
    .map((stationId) => getFarthestRoute(neighbours, stationId))
    .reduce((longest, route) => (route.length > longest.length ? route : longest), []);
}

/** A breadth-first search: an array iterates over items that are pushed during the iteration. */
function getFarthestRoute(neighbours: Neighbours, startId: string): string[] {
  const queue = [{ stationId: startId, route: [startId] }];
  const visitedIds = new Set([startId]);
  for (const { stationId, route } of queue) {
    for (const nextId of neighbours.get(stationId) ?? []) {
      if (!visitedIds.has(nextId)) queue.push({ stationId: nextId, route: [...route, nextId] });
      visitedIds.add(nextId);
    }
  }
  return queue.at(-1)?.route ?? [];
}
