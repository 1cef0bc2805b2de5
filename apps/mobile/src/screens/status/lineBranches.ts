import type { LineStatus } from '@alight/core';

import { findLayoutLine, listDrawnSegments } from '../../components/schematic-map/layout';

type Neighbours = Map<string, Set<string>>;

/** Empty for a National Rail operator, which the map does not draw. */
export function buildNeighbours(lineId: string): Neighbours {
  const neighbours: Neighbours = new Map();
  const addNeighbour = (fromId: string, toId: string) =>
    neighbours.set(fromId, new Set(neighbours.get(fromId)).add(toId));
  const line = findLayoutLine(lineId);
  for (const { fromStationId, toStationId } of line ? listDrawnSegments(line) : []) {
    addNeighbour(fromStationId, toStationId);
    addNeighbour(toStationId, fromStationId);
  }

  return neighbours;
}

/** Splits a line into runs of station ids: its longest route first, then each remaining branch. */
export function listLineBranches(lineId: string): string[][] {
  const neighbours = buildNeighbours(lineId);
  const branches: string[][] = [];
  let branch = getLongestRoute(neighbours);
  while (branch.length > 1) {
    branches.push(branch);
    removeRoute(neighbours, branch);
    branch = getLongestRoute(neighbours);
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

function removeRoute(neighbours: Neighbours, route: string[]): void {
  route.forEach((stationId, index) => {
    const nextId = route[index + 1];
    if (nextId === undefined) return;
    neighbours.get(stationId)?.delete(nextId);
    neighbours.get(nextId)?.delete(stationId);
  });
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
