import { groupIndexesByKey, NO_SERVICE_SECONDS } from '../timetable';
import { orderByDirection, type Direction } from './direction';
import { NO_INDEX } from './StopLabels';

/** Typed arrays, because an object for each edge would add a quarter to the cold start. */
export class EdgeList {
  readonly fromNodes: Uint16Array;
  readonly toNodes: Uint16Array;
  readonly edgesSeconds: Uint16Array;
  edgeCount = 0;

  constructor(maxEdgeCount: number) {
    this.fromNodes = new Uint16Array(maxEdgeCount);
    this.toNodes = new Uint16Array(maxEdgeCount);
    this.edgesSeconds = new Uint16Array(maxEdgeCount);
  }

  /** `seconds` must be at most `NO_SERVICE_SECONDS`. */
  addEdge(from: number, to: number, seconds: number): void {
    const index = this.edgeCount++;
    this.fromNodes[index] = from;
    this.toNodes[index] = to;
    this.edgesSeconds[index] = seconds;
  }
}

/** Node `n` owns the edges from `firstEdgeByNode[n]` up to `firstEdgeByNode[n + 1]`. */
export interface DurationGraph {
  firstEdgeByNode: Uint32Array;
  toNodes: Uint16Array;
  edgesSeconds: Uint16Array;
}

/** Keeps only the quickest of parallel edges. `BACKWARD` reverses every edge. */
export function buildDurationGraph(
  nodeCount: number,
  edges: EdgeList,
  direction: Direction,
): DurationGraph {
  const [tailNodes, headNodes] = orderByDirection([edges.fromNodes, edges.toNodes], direction);
  const { offsets, indexes } = groupIndexesByKey(
    tailNodes!.subarray(0, edges.edgeCount),
    nodeCount,
  );
  const firstEdgeByNode = new Uint32Array(nodeCount + 1);
  const toNodes = new Uint16Array(edges.edgeCount);
  const edgesSeconds = new Uint16Array(edges.edgeCount).fill(NO_SERVICE_SECONDS);
  const lastEdgeByToNode = new Int32Array(nodeCount).fill(NO_INDEX);

  let edgeCount = 0;
  for (let node = 0; node < nodeCount; node++) {
    for (let offset = offsets[node]!; offset < offsets[node + 1]!; offset++) {
      const to = headNodes![indexes[offset]!]!;
      const seconds = edges.edgesSeconds[indexes[offset]!]!;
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

export function visitEdges(
  { firstEdgeByNode, toNodes, edgesSeconds }: DurationGraph,
  from: number,
  visitEdge: (to: number, seconds: number) => void,
): void {
  for (let index = firstEdgeByNode[from]!; index < firstEdgeByNode[from + 1]!; index++) {
    visitEdge(toNodes[index]!, edgesSeconds[index]!);
  }
}

/** Returns `NO_INDEX` if the graph has no such edge. */
export function findEdgeIndex(graph: DurationGraph, from: number, to: number): number {
  const { firstEdgeByNode, toNodes } = graph;
  for (let index = firstEdgeByNode[from]!; index < firstEdgeByNode[from + 1]!; index++) {
    if (toNodes[index] === to) return index;
  }
  return NO_INDEX;
}
