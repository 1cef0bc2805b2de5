import { Frontier, NO_PARENT } from './Frontier';
import { getInitialBearingDegrees } from './geometry';
import type { GraphPath, Link } from './graphPath';
import type { StreetGraph } from './StreetGraph';

/** A bearing is stored in one byte, so a full circle is 256 units. */
const BEARING_UNITS_PER_DEGREE = 256 / 360;
const HALF_CIRCLE_UNITS = 128;
const MIN_TURN_UNITS = Math.round(40 * BEARING_UNITS_PER_DEGREE);

export interface CycleWeights {
  /** Whole numbers, none below the arc's length in metres; `Infinity` against a one-way. */
  arcCosts: Float32Array;
  turnCost: number;
}

/** A lower bound on the cost from a node to the destination. */
export type CycleHeuristic = (nodeIndex: number) => number;

/** The direction in which each arc leaves its tail node. */
export function buildArcBearings(graph: StreetGraph): Uint8Array {
  return new Uint8Array(graph.arcCount).map((_, arcIndex) =>
    Math.round(getInitialBearingDegrees(graph.listArcPoints(arcIndex)) * BEARING_UNITS_PER_DEGREE),
  );
}

/**
 * Cheapest paths with turn costs. The cost of leaving a node depends on the arc of arrival, so a
 * search state is an arc, labelled with the cost at its head.
 */
export class CycleSearch {
  private readonly frontier: Frontier;

  constructor(
    private readonly graph: StreetGraph,
    private readonly arcBearings: Uint8Array,
  ) {
    this.frontier = new Frontier(graph.arcCount);
  }

  isTurn(fromArc: number, toArc: number): boolean {
    const backBearing = this.arcBearings[this.graph.getReverseArc(fromArc)]!;
    const angle = Math.abs(this.arcBearings[toArc]! - backBearing);
    return Math.abs(angle - HALF_CIRCLE_UNITS) >= MIN_TURN_UNITS;
  }

  /** Dijkstra's algorithm: the cost from `originNode` to every node. */
  measureNodeCosts(originNode: number, weights: CycleWeights): Float32Array {
    const { graph, frontier } = this;
    const estimateZero = () => 0;
    const nodeCosts = new Float32Array(graph.nodeCount).fill(Infinity);
    nodeCosts[originNode] = 0;
    frontier.clearLabels();
    for (const firstArc of graph.listOutgoingArcs(originNode)) {
      frontier.pushState(firstArc, weights.arcCosts[firstArc]!, NO_PARENT, 0);
    }

    let arcIndex: number | undefined;
    while ((arcIndex = frontier.popState(Infinity)) !== undefined) {
      const nodeIndex = graph.getHeadNode(arcIndex);
      nodeCosts[nodeIndex] = Math.min(nodeCosts[nodeIndex]!, frontier.getCost(arcIndex));
      this.relaxArcs(arcIndex, weights, estimateZero);
    }
    return nodeCosts;
  }

  /** A*. `originLinks` must have distinct arcs. */
  findPath(
    originLinks: Link[],
    destinationLinks: Map<number, Link>,
    weights: CycleWeights,
    estimateCost: CycleHeuristic,
    maxCost: number,
  ): GraphPath | undefined {
    const { graph, frontier } = this;
    frontier.clearLabels();
    for (const link of originLinks) {
      frontier.pushState(link.arcIndex, link.cost, NO_PARENT, estimateCost(link.nodeIndex));
    }

    let bestCost = maxCost;
    let best: { lastArc: number; link: Link } | undefined;
    let arcIndex: number | undefined;
    while ((arcIndex = frontier.popState(bestCost)) !== undefined) {
      const link = destinationLinks.get(graph.getHeadNode(arcIndex));
      if (link && frontier.getCost(arcIndex) + link.cost < bestCost) {
        bestCost = frontier.getCost(arcIndex) + link.cost;
        best = { lastArc: arcIndex, link };
      }
      this.relaxArcs(arcIndex, weights, estimateCost);
    }
    if (!best) return undefined;

    const arcIndexes = [...this.traceArcs(best.lastArc), best.link.arcIndex];
    const startLink = originLinks.find((link) => link.arcIndex === arcIndexes[0])!;
    return { cost: bestCost, start: startLink.snap, end: best.link.snap, arcIndexes };
  }

  private relaxArcs(fromArc: number, weights: CycleWeights, estimateCost: CycleHeuristic): void {
    const { graph, frontier } = this;
    const { nodeOffsets, outgoingArcs } = graph.data;
    const nodeIndex = graph.getHeadNode(fromArc);
    const nodeCost = frontier.getCost(fromArc);
    for (let offset = nodeOffsets[nodeIndex]!; offset < nodeOffsets[nodeIndex + 1]!; offset++) {
      const toArc = outgoingArcs[offset]!;
      if (toArc === graph.getReverseArc(fromArc)) continue;
      const turnCost = this.isTurn(fromArc, toArc) ? weights.turnCost : 0;
      const cost = nodeCost + turnCost + weights.arcCosts[toArc]!;
      if (cost < frontier.getCost(toArc)) {
        frontier.pushState(toArc, cost, fromArc, estimateCost(graph.getHeadNode(toArc)));
      }
    }
  }

  private traceArcs(lastArc: number): number[] {
    const arcIndexes: number[] = [];
    for (
      let arcIndex = lastArc;
      arcIndex !== NO_PARENT;
      arcIndex = this.frontier.getParent(arcIndex)
    ) {
      arcIndexes.push(arcIndex);
    }
    return arcIndexes.reverse();
  }
}
