import type { EdgePosition, Snap } from './snapping';
import type { StreetGraph } from './StreetGraph';

/** A search's result. `start` lies on the first arc and `end` on the last. */
export interface GraphPath {
  cost: number;
  start: Snap;
  end: Snap;
  arcIndexes: number[];
}

export interface CostModel {
  /** `Infinity` for an arc that may not be used. */
  getArcCost: (arcIndex: number) => number;
  approachCostPerMeter: number;
}

/** The connection of a location to a node: the approach, and the part of one arc. */
export interface Link {
  snap: Snap;
  arcIndex: number;
  nodeIndex: number;
  cost: number;
}

/** From the origin to the head of each arc that it is snapped to. */
export function listOriginLinks(graph: StreetGraph, snaps: Snap[], model: CostModel): Link[] {
  return listOpenArcs(graph, snaps, model).map(({ snap, arcIndex, fraction }) => ({
    snap,
    arcIndex,
    nodeIndex: graph.getHeadNode(arcIndex),
    cost: getApproachCost(snap, model) + (1 - fraction) * model.getArcCost(arcIndex),
  }));
}

/** From the tail of each arc that the destination is snapped to: the cheapest link for each node. */
export function indexDestinationLinks(
  graph: StreetGraph,
  snaps: Snap[],
  model: CostModel,
): Map<number, Link> {
  const linksByNode = new Map<number, Link>();
  for (const { snap, arcIndex, fraction } of listOpenArcs(graph, snaps, model)) {
    const nodeIndex = graph.getTailNode(arcIndex);
    const cost = getApproachCost(snap, model) + fraction * model.getArcCost(arcIndex);
    if (cost < (linksByNode.get(nodeIndex)?.cost ?? Infinity)) {
      linksByNode.set(nodeIndex, { snap, arcIndex, nodeIndex, cost });
    }
  }
  return linksByNode;
}

/** Measures the path between two positions on one edge. It passes no node, so no search finds it. */
export function measureAlongEdge(
  graph: StreetGraph,
  start: EdgePosition,
  end: EdgePosition,
  model: CostModel,
): Pick<GraphPath, 'cost' | 'arcIndexes'> {
  const forwardArc = graph.getForwardArc(start.edgeIndex);
  const arcIndex = start.fraction <= end.fraction ? forwardArc : graph.getReverseArc(forwardArc);
  const arcCost = Math.abs(end.fraction - start.fraction) * model.getArcCost(arcIndex);
  return {
    cost: getApproachCost(start, model) + arcCost + getApproachCost(end, model),
    arcIndexes: [arcIndex],
  };
}

/** Finds the cheapest path below `maxCost` that stays on one edge. */
export function findSingleEdgePath(
  graph: StreetGraph,
  starts: Snap[],
  ends: Snap[],
  model: CostModel,
  maxCost: number,
): GraphPath | undefined {
  let best: GraphPath | undefined;
  for (const start of starts) {
    const end = ends.find(({ edgeIndex }) => edgeIndex === start.edgeIndex);
    if (!end) continue;
    const path = { start, end, ...measureAlongEdge(graph, start, end, model) };
    if (path.cost < (best?.cost ?? maxCost)) best = path;
  }
  return best;
}

function getApproachCost({ approachMeters }: EdgePosition, model: CostModel): number {
  return approachMeters * model.approachCostPerMeter;
}

/** `fraction` is the share of the arc that lies before the snap. */
function listOpenArcs(graph: StreetGraph, snaps: Snap[], model: CostModel) {
  return snaps
    .flatMap((snap) => {
      const arcIndex = graph.getForwardArc(snap.edgeIndex);
      return [
        { snap, arcIndex, fraction: snap.fraction },
        { snap, arcIndex: graph.getReverseArc(arcIndex), fraction: 1 - snap.fraction },
      ];
    })
    .filter(({ arcIndex }) => model.getArcCost(arcIndex) < Infinity);
}
