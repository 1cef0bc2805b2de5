import { groupIndexesByKey, NO_SERVICE_SECONDS } from '../timetable';
import { NO_INDEX } from './StopLabels';

export interface Edge {
  from: number;
  to: number;
  seconds: number;
}

/** Node `n` owns the edges from `firstEdgeByNode[n]` up to `firstEdgeByNode[n + 1]`. */
export interface DurationGraph {
  firstEdgeByNode: Uint32Array;
  toNodes: Uint16Array;
  /** At most `NO_SERVICE_SECONDS`. */
  edgesSeconds: Uint16Array;
}

export function reverseEdge({ from, to, seconds }: Edge): Edge {
  return { from: to, to: from, seconds };
}

/** Keeps only the quickest of parallel edges. */
export function buildDurationGraph(nodeCount: number, edges: Edge[]): DurationGraph {
  const { offsets, indexes } = groupIndexesByKey(
    edges.map(({ from }) => from),
    nodeCount,
  );
  const firstEdgeByNode = new Uint32Array(nodeCount + 1);
  const toNodes = new Uint16Array(edges.length);
  const edgesSeconds = new Uint16Array(edges.length).fill(NO_SERVICE_SECONDS);
  const lastEdgeByToNode = new Int32Array(nodeCount).fill(NO_INDEX);

  let edgeCount = 0;
  for (let node = 0; node < nodeCount; node++) {
    for (let offset = offsets[node]!; offset < offsets[node + 1]!; offset++) {
      const { to, seconds } = edges[indexes[offset]!]!;
      if (lastEdgeByToNode[to]! < firstEdgeByNode[node]!) lastEdgeByToNode[to] = edgeCount++;
      const edgeIndex = lastEdgeByToNode[to]!;
      toNodes[edgeIndex] = to;
      edgesSeconds[edgeIndex] = Math.min(edgesSeconds[edgeIndex]!, seconds);
    }
    firstEdgeByNode[node + 1] = edgeCount;
  }
  return {
    firstEdgeByNode,
    toNodes: toNodes.slice(0, edgeCount),
    edgesSeconds: edgesSeconds.slice(0, edgeCount),
  };
}

export function listEdges({ firstEdgeByNode, toNodes, edgesSeconds }: DurationGraph): Edge[] {
  const edges: Edge[] = [];
  for (let from = 0; from < firstEdgeByNode.length - 1; from++) {
    for (let index = firstEdgeByNode[from]!; index < firstEdgeByNode[from + 1]!; index++) {
      edges.push({ from, to: toNodes[index]!, seconds: edgesSeconds[index]! });
    }
  }
  return edges;
}

/** Returns `NO_INDEX` if the graph has no such edge. */
export function findEdgeIndex(graph: DurationGraph, from: number, to: number): number {
  const { firstEdgeByNode, toNodes } = graph;
  for (let index = firstEdgeByNode[from]!; index < firstEdgeByNode[from + 1]!; index++) {
    if (toNodes[index] === to) return index;
  }
  return NO_INDEX;
}
