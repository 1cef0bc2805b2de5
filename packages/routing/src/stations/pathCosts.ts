import type { PathProfile } from '@alight/core';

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
const MIN_CHANGE_SEC = 60;

export function computeCostMatrix(layout: StationLayout, constraints: PathConstraints): CostMatrix {
  const nodeCount = layout.stopIds.length + 1;
  const durationsSec = new Uint16Array(nodeCount * nodeCount).fill(NO_PATH);
  const liftCounts = new Uint8Array(nodeCount * nodeCount);
  const edges = listUsableEdges(layout.edges, constraints);

  for (let fromNode = 0; fromNode < nodeCount; fromNode++) {
    for (const [toNode, path] of searchStationPaths(edges, fromNode)) {
      if (toNode >= nodeCount) continue;
      const isChange = fromNode !== STREET_NODE && toNode !== STREET_NODE;
      const cellIndex = fromNode * nodeCount + toNode;
      durationsSec[cellIndex] = isChange
        ? getChangeDurationSec(layout, fromNode, toNode, path, constraints.profile)
        : path.durationSec;
      liftCounts[cellIndex] = path.edges.filter(({ liftId }) => liftId !== null).length;
    }
  }
  return { durationsSec, liftCounts };
}

export function findPathCost(
  costs: CostMatrix,
  fromNode: number,
  toNode: number,
): PathCost | undefined {
  const cellIndex = fromNode * Math.sqrt(costs.durationsSec.length) + toNode;
  const durationSec = costs.durationsSec[cellIndex]!;
  if (durationSec === NO_PATH) return undefined;
  return { durationSec, liftCount: costs.liftCounts[cellIndex]! };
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
function getChangeDurationSec(
  layout: StationLayout,
  fromNode: number,
  toNode: number,
  path: EdgePath,
  profile: PathProfile,
): number {
  const publishedSec = layout.changeSeconds[fromNode - 1]?.[toNode - 1] ?? null;
  if (profile === 'unrestricted' && publishedSec !== null) return publishedSec;
  const walkSec = path.durationSec + (isViaStreet(path) ? layout.streetCrossingSec : 0);
  return Math.max(walkSec, publishedSec ?? MIN_CHANGE_SEC);
}
