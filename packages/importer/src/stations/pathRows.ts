import type { PathEdge } from '@alight/routing';

import type { PathRow } from './tables';

/** Stores an edge and its reverse as one row. */
export function convertEdgesToRows(stationId: string, edges: PathEdge[]): PathRow[] {
  const edgeKeys = new Set(edges.map(getEdgeKey));
  return edges
    .map((edge) => ({ ...edge, stationId, isTwoWay: edgeKeys.has(getEdgeKey(reverseEdge(edge))) }))
    .filter(({ isTwoWay, fromNode, toNode }) => !isTwoWay || fromNode < toNode)
    .sort((first, second) => first.fromNode - second.fromNode || first.toNode - second.toNode);
}

export function convertRowsToEdges(rows: PathRow[]): PathEdge[] {
  return rows.flatMap(({ fromNode, toNode, type, durationSeconds, liftId, isTwoWay }) => {
    const edge = { fromNode, toNode, type, durationSeconds, liftId };
    return isTwoWay ? [edge, reverseEdge(edge)] : [edge];
  });
}

function reverseEdge(edge: PathEdge): PathEdge {
  return { ...edge, fromNode: edge.toNode, toNode: edge.fromNode };
}

function getEdgeKey({ fromNode, toNode, type, durationSeconds, liftId }: PathEdge): string {
  return [fromNode, toNode, type, durationSeconds, liftId].join();
}
