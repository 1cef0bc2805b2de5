import type { ProjectedPoint } from '@alight/core';

import type { WayAttributes, Ways } from './Ways';

/**
 * A node is a junction or the end of a way. An edge is the part of a way between two nodes. Edge
 * `e` has two arcs: `2e` in the order of the way's points, and `2e + 1` against it.
 */
export interface StreetGraphData {
  /** The arcs that leave node `n` are `outgoingArcs` from `nodeOffsets[n]` up to `[n + 1]`. */
  nodeOffsets: Uint32Array;
  outgoingArcs: Uint32Array;
  /** The node at which each arc ends. */
  arcHeadNodes: Uint32Array;
  /** The index, in the ways' polylines, of the point at which each arc ends. */
  arcHeadPoints: Uint32Array;
  edgeWays: Uint32Array;
  edgeLengthsMeters: Float32Array;
  /** Way `w` has the edges from `wayEdgeOffsets[w]` up to `[w + 1]`. */
  wayEdgeOffsets: Uint32Array;
}

export class StreetGraph {
  readonly nodeCount: number;
  readonly edgeCount: number;
  readonly arcCount: number;

  constructor(
    readonly data: StreetGraphData,
    readonly ways: Ways,
  ) {
    this.nodeCount = data.nodeOffsets.length - 1;
    this.edgeCount = data.edgeWays.length;
    this.arcCount = data.arcHeadNodes.length;
  }

  getForwardArc(edgeIndex: number): number {
    return edgeIndex * 2;
  }

  getReverseArc(arcIndex: number): number {
    return arcIndex ^ 1;
  }

  isForwardArc(arcIndex: number): boolean {
    return arcIndex % 2 === 0;
  }

  getEdge(arcIndex: number): number {
    return arcIndex >> 1;
  }

  getHeadNode(arcIndex: number): number {
    return this.data.arcHeadNodes[arcIndex]!;
  }

  getTailNode(arcIndex: number): number {
    return this.getHeadNode(this.getReverseArc(arcIndex));
  }

  getHeadPointIndex(arcIndex: number): number {
    return this.data.arcHeadPoints[arcIndex]!;
  }

  getTailPointIndex(arcIndex: number): number {
    return this.getHeadPointIndex(this.getReverseArc(arcIndex));
  }

  getHeadPoint(arcIndex: number): ProjectedPoint {
    return this.ways.polylines.getPoint(this.getHeadPointIndex(arcIndex));
  }

  getLengthMeters(arcIndex: number): number {
    return this.data.edgeLengthsMeters[this.getEdge(arcIndex)]!;
  }

  getWayIndex(arcIndex: number): number {
    return this.data.edgeWays[this.getEdge(arcIndex)]!;
  }

  getAttributes(arcIndex: number): WayAttributes {
    return this.ways.getAttributes(this.getWayIndex(arcIndex));
  }

  /** Allocates a view, so a search's inner loop reads `data` instead. */
  listOutgoingArcs(nodeIndex: number): Uint32Array {
    const { outgoingArcs, nodeOffsets } = this.data;
    return outgoingArcs.subarray(nodeOffsets[nodeIndex], nodeOffsets[nodeIndex + 1]);
  }

  listArcPoints(arcIndex: number): ProjectedPoint[] {
    return this.ways.polylines.listPointsBetween(
      this.getTailPointIndex(arcIndex),
      this.getHeadPointIndex(arcIndex),
    );
  }
}
