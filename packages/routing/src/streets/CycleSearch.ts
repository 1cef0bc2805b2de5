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
  /** The cheapest arrival at each node in the current search. */
  private readonly nodeCosts: Float64Array;

  constructor(
    private readonly graph: StreetGraph,
    private readonly arcBearings: Uint8Array,
  ) {
    this.frontier = new Frontier(graph.arcCount);
    this.nodeCosts = new Float64Array(graph.nodeCount);
  }

  isTurn(fromArc: number, toArc: number): boolean {
    const backBearing = this.arcBearings[this.graph.getReverseArc(fromArc)]!;
    const angle = Math.abs(this.arcBearings[toArc]! - backBearing);
    return Math.abs(angle - HALF_CIRCLE_UNITS) >= MIN_TURN_UNITS;
  }

  /** Dijkstra's algorithm: the cost from `originNode` to every node, valid until the next search. */
  measureNodeCosts(originNode: number, weights: CycleWeights): Float64Array {
    const estimateZero = () => 0;
    this.clearLabels();
    this.nodeCosts[originNode] = 0;
    for (const firstArc of this.graph.listOutgoingArcs(originNode)) {
      this.pushArc(firstArc, weights.arcCosts[firstArc]!, NO_PARENT, estimateZero);
    }
    let arcIndex: number | undefined;
    while ((arcIndex = this.frontier.popState(Infinity)) !== undefined) {
      this.relaxArcs(arcIndex, weights, estimateZero);
    }
    return this.nodeCosts;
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
    this.clearLabels();
    for (const link of originLinks) {
      this.pushArc(link.arcIndex, link.cost, NO_PARENT, estimateCost);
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

  private clearLabels(): void {
    this.frontier.clearLabels();
    this.nodeCosts.fill(Infinity);
  }

  private relaxArcs(fromArc: number, weights: CycleWeights, estimateCost: CycleHeuristic): void {
    const { graph, frontier, nodeCosts } = this;
    const { nodeOffsets, outgoingArcs } = graph.data;
    const nodeIndex = graph.getHeadNode(fromArc);
    const nodeCost = frontier.getCost(fromArc);
    for (let offset = nodeOffsets[nodeIndex]!; offset < nodeOffsets[nodeIndex + 1]!; offset++) {
      const toArc = outgoingArcs[offset]!;
      if (toArc === graph.getReverseArc(fromArc)) continue;
      const turnCost = this.isTurn(fromArc, toArc) ? weights.turnCost : 0;
      const cost = nodeCost + turnCost + weights.arcCosts[toArc]!;
      // The arc of arrival saves at most one turn, so a label that costs more is dominated.
      const maxCost = nodeCosts[graph.getHeadNode(toArc)]! + weights.turnCost;
      if (cost < maxCost && cost < frontier.getCost(toArc)) {
        this.pushArc(toArc, cost, fromArc, estimateCost);
      }
    }
  }

  private pushArc(
    arcIndex: number,
    cost: number,
    parentArc: number,
    estimateCost: CycleHeuristic,
  ): void {
    const headNode = this.graph.getHeadNode(arcIndex);
    this.nodeCosts[headNode] = Math.min(this.nodeCosts[headNode]!, cost);
    this.frontier.pushState(arcIndex, cost, parentArc, estimateCost(headNode));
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
