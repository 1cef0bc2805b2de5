import type { CycleHeuristic, CycleSearch, CycleWeights } from './CycleSearch';
import { getBearingDegrees, measureDistance } from './geometry';
import type { Link } from './graphPath';
import { getBoundingBox } from './Polylines';
import type { StreetGraph } from './StreetGraph';

const LANDMARK_COUNT = 16;
/** Costs are stored in 16 bits, rounded down to this unit and capped. */
const COST_UNIT = 4;
const MAX_STORED_COST = 0xffff;

/** Picks the outermost node in each compass sector: a landmark helps most from behind an endpoint. */
export function selectLandmarks(graph: StreetGraph, snappableEdges: Uint8Array): number[] {
  const arcIndexes = [...snappableEdges.keys()]
    .filter((edgeIndex) => snappableEdges[edgeIndex])
    .map((edgeIndex) => graph.getForwardArc(edgeIndex));
  const box = getBoundingBox(arcIndexes.map((arcIndex) => graph.getHeadPoint(arcIndex)));
  const center = { x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 };

  const outermostBySector = new Map<number, { nodeIndex: number; distanceMeters: number }>();
  for (const arcIndex of arcIndexes) {
    const point = graph.getHeadPoint(arcIndex);
    const sector = Math.floor((getBearingDegrees(center, point) / 360) * LANDMARK_COUNT);
    const distanceMeters = measureDistance(center, point);
    if (distanceMeters > (outermostBySector.get(sector)?.distanceMeters ?? 0)) {
      outermostBySector.set(sector, { nodeIndex: graph.getHeadNode(arcIndex), distanceMeters });
    }
  }
  return [...outermostBySector.values()].map(({ nodeIndex }) => nodeIndex);
}

/**
 * The cost between node `n` and landmark `l` is at `n * LANDMARK_COUNT + l`. One-way rules are
 * ignored, so one table bounds the cost in both directions.
 */
export function buildLandmarkCosts(
  graph: StreetGraph,
  search: CycleSearch,
  landmarkNodes: number[],
  { arcCosts, turnCost }: CycleWeights,
): Uint16Array {
  const twoWayCosts = arcCosts.map((cost, arcIndex) =>
    Math.min(cost, arcCosts[graph.getReverseArc(arcIndex)]!),
  );
  const landmarkCosts = new Uint16Array(graph.nodeCount * LANDMARK_COUNT);
  landmarkNodes.forEach((landmarkNode, landmarkIndex) => {
    const nodeCosts = search.measureNodeCosts(landmarkNode, { arcCosts: twoWayCosts, turnCost });
    nodeCosts.forEach((cost, nodeIndex) => {
      const storedCost = Math.min(Math.floor(cost / COST_UNIT), MAX_STORED_COST);
      landmarkCosts[nodeIndex * LANDMARK_COUNT + landmarkIndex] = storedCost;
    });
  });
  return landmarkCosts;
}

/**
 * By the triangle inequality, the cost between two nodes is at least the difference between their
 * costs to any landmark.
 */
export function createLandmarkHeuristic(
  landmarkCosts: Uint16Array,
  turnCost: number,
  destinationLinks: Iterable<Link>,
): CycleHeuristic {
  // The destination has several links, and each bound must hold for the best of them.
  const minSums = new Int32Array(LANDMARK_COUNT).fill(MAX_STORED_COST);
  const maxDifferences = new Int32Array(LANDMARK_COUNT);
  for (const { nodeIndex, cost } of destinationLinks) {
    const linkCost = Math.floor(cost / COST_UNIT);
    for (let index = 0; index < LANDMARK_COUNT; index++) {
      const landmarkCost = landmarkCosts[nodeIndex * LANDMARK_COUNT + index]!;
      minSums[index] = Math.min(minSums[index]!, landmarkCost + linkCost);
      maxDifferences[index] = Math.max(maxDifferences[index]!, landmarkCost - linkCost);
    }
  }
  // Joining two paths at a node can add a turn, and rounding can add one unit.
  const maxError = turnCost + COST_UNIT;

  return (nodeIndex) => {
    let bound = 0;
    for (let index = 0; index < LANDMARK_COUNT; index++) {
      const landmarkCost = landmarkCosts[nodeIndex * LANDMARK_COUNT + index]!;
      bound = Math.max(
        bound,
        minSums[index]! - landmarkCost,
        landmarkCost - maxDifferences[index]!,
      );
    }
    return Math.max(0, bound * COST_UNIT - maxError);
  };
}
