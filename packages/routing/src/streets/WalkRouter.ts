import type { ProjectedPoint } from '@alight/core';

import { buildStreetGraph } from './buildStreetGraph';
import { Frontier, NO_PARENT } from './Frontier';
import { measureDistance } from './geometry';
import {
  findSingleEdgePath,
  indexDestinationLinks,
  listOriginLinks,
  measureAlongEdge,
  type CostModel,
  type GraphPath,
  type Link,
} from './graphPath';
import { markSnappableEdges } from './markSnappableEdges';
import type { River } from './River';
import { DETOUR_FACTOR, snapPoint, type EdgePosition, type SnappedPoint } from './snapping';
import { StreetGraph, type StreetGraphData } from './StreetGraph';
import type { Ways } from './Ways';

export interface WalkOptions {
  maxMeters: number;
  /** Avoids flights of steps. */
  isStepFree: boolean;
}

export interface WalkRouterData {
  graph: StreetGraphData;
  /** 1 for each edge that a step-free walk avoids. */
  stepEdges: Uint8Array;
  snappableEdges: Uint8Array;
}

/** A lower bound on the distance from the head of an arc to the destination. */
type Heuristic = (arcIndex: number) => number;

export function buildWalkRouterData(ways: Ways, river: River): WalkRouterData {
  const graph = buildStreetGraph(ways, ({ isWalkable }) => isWalkable);
  const stepEdges = new Uint8Array(graph.edgeCount).map((_, edgeIndex) =>
    Number(hasSteps(graph, river, graph.getForwardArc(edgeIndex))),
  );
  // Every walk snaps to the step-free component, so that a step-free path always exists.
  const snappableEdges = markSnappableEdges(
    graph,
    (arcIndex) => !stepEdges[graph.getEdge(arcIndex)],
  );
  return { graph: graph.data, stepEdges, snappableEdges };
}

/** A tunnel under the Thames counts too: its lifts can fail, and the feed does not report them. */
function hasSteps(graph: StreetGraph, river: River, arcIndex: number): boolean {
  const { wayClass, isTunnel } = graph.getAttributes(arcIndex);
  if (wayClass === 'steps') return true;
  const tailPoint = graph.getHeadPoint(graph.getReverseArc(arcIndex));
  return isTunnel && river.countBankCrossings(tailPoint, graph.getHeadPoint(arcIndex)) > 0;
}

/** Shortest walks. A search state is a node, and its parent is the arc that reached it. */
export class WalkRouter {
  readonly graph: StreetGraph;
  private readonly frontier: Frontier;
  private readonly costModel: CostModel;

  constructor(
    private readonly data: WalkRouterData,
    ways: Ways,
    private readonly river: River,
  ) {
    this.graph = new StreetGraph(data.graph, ways);
    this.frontier = new Frontier(this.graph.nodeCount);
    this.costModel = {
      getArcCost: (arcIndex) => this.graph.getLengthMeters(arcIndex),
      approachCostPerMeter: 1,
    };
  }

  snapPoint(point: ProjectedPoint, minRadiusMeters?: number): SnappedPoint {
    return snapPoint(this.graph, this.data.snappableEdges, this.river, point, minRadiusMeters);
  }

  /** The walk that stands in for missing streets, or `Infinity` where the graph must be used. */
  measureStraightWalk(from: Omit<SnappedPoint, 'snaps'>, to: Omit<SnappedPoint, 'snaps'>): number {
    const distanceMeters = measureDistance(from.point, to.point);
    const isAllowed =
      distanceMeters <= Math.max(from.radiusMeters, to.radiusMeters) &&
      this.river.countBankCrossings(from.point, to.point) === 0;
    return isAllowed ? distanceMeters * DETOUR_FACTOR : Infinity;
  }

  /**
   * Runs Dijkstra's algorithm up to `maxMeters`. The returned function gives the distance to a
   * position; it is exact below `maxMeters`, and valid until this router's next search.
   */
  searchAround(
    origin: SnappedPoint,
    { maxMeters, isStepFree }: WalkOptions,
  ): (end: EdgePosition) => number {
    const { graph, frontier, costModel } = this;
    const estimateZero = () => 0;
    this.startSearch(origin, estimateZero);
    let nodeIndex: number | undefined;
    while ((nodeIndex = frontier.popState(maxMeters)) !== undefined) {
      this.relaxArcs(nodeIndex, isStepFree, estimateZero);
    }

    return (end) => {
      const arcIndex = graph.getForwardArc(end.edgeIndex);
      const lengthMeters = graph.getLengthMeters(arcIndex);
      const viaTail = frontier.getCost(graph.getTailNode(arcIndex)) + end.fraction * lengthMeters;
      const viaHead =
        frontier.getCost(graph.getHeadNode(arcIndex)) + (1 - end.fraction) * lengthMeters;
      const start = origin.snaps.find(({ edgeIndex }) => edgeIndex === end.edgeIndex);
      const alongEdge = start ? measureAlongEdge(graph, start, end, costModel).cost : Infinity;
      return Math.min(Math.min(viaTail, viaHead) + end.approachMeters, alongEdge);
    };
  }

  /** A* with the straight-line distance as its heuristic. */
  findPath(
    from: SnappedPoint,
    to: SnappedPoint,
    { maxMeters, isStepFree }: WalkOptions,
  ): GraphPath | undefined {
    if (to.snaps.length === 0) return undefined;
    const { graph, frontier, costModel } = this;
    const estimateMeters: Heuristic = (arcIndex) =>
      measureDistance(graph.getHeadPoint(arcIndex), to.point);
    const singleEdgePath = findSingleEdgePath(graph, from.snaps, to.snaps, costModel, maxMeters);
    const destinationLinks = indexDestinationLinks(graph, to.snaps, costModel);
    const originLinks = this.startSearch(from, estimateMeters);

    let bestCost = singleEdgePath?.cost ?? maxMeters;
    let bestLink: Link | undefined;
    let nodeIndex: number | undefined;
    while ((nodeIndex = frontier.popState(bestCost)) !== undefined) {
      const link = destinationLinks.get(nodeIndex);
      if (link && frontier.getCost(nodeIndex) + link.cost < bestCost) {
        bestCost = frontier.getCost(nodeIndex) + link.cost;
        bestLink = link;
      }
      this.relaxArcs(nodeIndex, isStepFree, estimateMeters);
    }
    return bestLink ? this.tracePath(originLinks, bestLink, bestCost) : singleEdgePath;
  }

  /** Returns the link by which each of the first nodes was reached. */
  private startSearch(origin: SnappedPoint, estimateMeters: Heuristic): Map<number, Link> {
    const linksByNode = new Map<number, Link>();
    this.frontier.clearLabels();
    for (const link of listOriginLinks(this.graph, origin.snaps, this.costModel)) {
      if (link.cost >= this.frontier.getCost(link.nodeIndex)) continue;
      this.frontier.pushState(link.nodeIndex, link.cost, NO_PARENT, estimateMeters(link.arcIndex));
      linksByNode.set(link.nodeIndex, link);
    }
    return linksByNode;
  }

  private relaxArcs(nodeIndex: number, isStepFree: boolean, estimateMeters: Heuristic): void {
    const { graph, frontier } = this;
    const { nodeOffsets, outgoingArcs } = graph.data;
    const nodeCost = frontier.getCost(nodeIndex);
    for (let offset = nodeOffsets[nodeIndex]!; offset < nodeOffsets[nodeIndex + 1]!; offset++) {
      const arcIndex = outgoingArcs[offset]!;
      if (isStepFree && this.data.stepEdges[graph.getEdge(arcIndex)]) continue;
      const headNode = graph.getHeadNode(arcIndex);
      const cost = nodeCost + graph.getLengthMeters(arcIndex);
      if (cost < frontier.getCost(headNode)) {
        frontier.pushState(headNode, cost, arcIndex, estimateMeters(arcIndex));
      }
    }
  }

  private tracePath(originLinks: Map<number, Link>, endLink: Link, cost: number): GraphPath {
    const arcIndexes = [endLink.arcIndex];
    let { nodeIndex } = endLink;
    while (this.frontier.getParent(nodeIndex) !== NO_PARENT) {
      const arcIndex = this.frontier.getParent(nodeIndex);
      arcIndexes.push(arcIndex);
      nodeIndex = this.graph.getTailNode(arcIndex);
    }
    const startLink = originLinks.get(nodeIndex)!;
    arcIndexes.push(startLink.arcIndex);
    return { cost, start: startLink.snap, end: endLink.snap, arcIndexes: arcIndexes.reverse() };
  }
}
