import type { PathProfile } from '@alight/core';
import { LRUCache } from 'lru-cache';

import type { PathCost } from './StationAccess';
import {
  listUsableEdges,
  searchStationPaths,
  STREET_NODE,
  type EdgePath,
  type PathConstraints,
} from './stationGraph';
import type { CostMatrix, StationLayout } from './stationRecord';

const NO_PATH = 0xffff;
const MIN_CHANGE_SECONDS = 60;
const MAX_CACHED_MATRIX_COUNT = 2000;

export type CostMatrixCache = LRUCache<
  string,
  CostMatrix,
  PathConstraints & { layout: StationLayout }
>;

export function computeCostMatrix(layout: StationLayout, constraints: PathConstraints): CostMatrix {
  const nodeCount = layout.stopIds.length + 1;
  const durationsSeconds = new Uint16Array(nodeCount * nodeCount).fill(NO_PATH);
  const liftCounts = new Uint8Array(nodeCount * nodeCount);
  const edges = listUsableEdges(layout.edges, constraints);

  for (let fromNode = 0; fromNode < nodeCount; fromNode++) {
    for (const [toNode, path] of searchStationPaths(edges, fromNode)) {
      if (toNode >= nodeCount) continue;
      const isChange = fromNode !== STREET_NODE && toNode !== STREET_NODE;
      const cellIndex = fromNode * nodeCount + toNode;
      durationsSeconds[cellIndex] = isChange
        ? getChangeDurationSeconds(layout, fromNode, toNode, path, constraints.profile)
        : path.durationSeconds;
      liftCounts[cellIndex] = path.edges.filter(({ liftId }) => liftId !== null).length;
    }
  }
  return { durationsSeconds, liftCounts };
}

export function createCostMatrixCache(): CostMatrixCache {
  return new LRUCache({
    max: MAX_CACHED_MATRIX_COUNT,
    memoMethod: (_key, _staleMatrix, { context }) => computeCostMatrix(context.layout, context),
  });
}

export function findPathCost(
  costs: CostMatrix,
  fromNode: number,
  toNode: number,
): PathCost | undefined {
  const cellIndex = fromNode * Math.sqrt(costs.durationsSeconds.length) + toNode;
  const durationSeconds = costs.durationsSeconds[cellIndex]!;
  if (durationSeconds === NO_PATH) return undefined;
  return { durationSeconds, liftCount: costs.liftCounts[cellIndex]! };
}

export function hasEntryAndExit(costs: CostMatrix, platformNode: number): boolean {
  return (
    findPathCost(costs, STREET_NODE, platformNode) !== undefined &&
    findPathCost(costs, platformNode, STREET_NODE) !== undefined
  );
}

export function isViaStreet({ edges }: EdgePath): boolean {
  return edges.slice(1).some(({ fromNode }) => fromNode === STREET_NODE);
}

/** The timetable's change time is that of the fastest route, so it bounds the others from below. */
function getChangeDurationSeconds(
  layout: StationLayout,
  fromNode: number,
  toNode: number,
  path: EdgePath,
  profile: PathProfile,
): number {
  const publishedSeconds = layout.changeSeconds[fromNode - 1]?.[toNode - 1] ?? null;
  if (profile === 'unrestricted' && publishedSeconds !== null) return publishedSeconds;
  const walkSeconds = path.durationSeconds + (isViaStreet(path) ? layout.streetCrossingSeconds : 0);
  return Math.max(walkSeconds, publishedSeconds ?? MIN_CHANGE_SECONDS);
}
