import type { StreetGraph } from './StreetGraph';

type ArcPredicate = (arcIndex: number) => boolean;

/**
 * Flags the edges at which a route may start or end: those above ground in the largest strongly
 * connected component of the open arcs. A route therefore exists between any two of them.
 */
export function markSnappableEdges(graph: StreetGraph, isOpen: ArcPredicate): Uint8Array {
  const component = findLargestComponent(graph, isOpen);
  return new Uint8Array(graph.edgeCount).map((_, edgeIndex) => {
    const arcIndex = graph.getForwardArc(edgeIndex);
    return Number(
      isOpen(arcIndex) &&
        !graph.getAttributes(arcIndex).isTunnel &&
        component.has(graph.getTailNode(arcIndex)) &&
        component.has(graph.getHeadNode(arcIndex)),
    );
  });
}

function findLargestComponent(graph: StreetGraph, isOpen: ArcPredicate): Set<number> {
  const unassignedNodes = new Set(Array(graph.nodeCount).keys());
  let largest = new Set<number>();
  for (const seedNode of unassignedNodes) {
    if (largest.size >= unassignedNodes.size) break;
    const descendants = collectReachableNodes(graph, seedNode, unassignedNodes, isOpen);
    const component = collectReachableNodes(graph, seedNode, descendants, (arcIndex) =>
      isOpen(graph.getReverseArc(arcIndex)),
    );
    for (const nodeIndex of component) unassignedNodes.delete(nodeIndex);
    if (component.size > largest.size) largest = component;
  }
  return largest;
}

function collectReachableNodes(
  graph: StreetGraph,
  seedNode: number,
  allowedNodes: Set<number>,
  isOpen: ArcPredicate,
): Set<number> {
  const reachedNodes = new Set([seedNode]);
  // A Set's iterator also visits the entries that are added during the iteration.
  for (const nodeIndex of reachedNodes) {
    for (const arcIndex of graph.listOutgoingArcs(nodeIndex)) {
      const headNode = graph.getHeadNode(arcIndex);
      if (allowedNodes.has(headNode) && isOpen(arcIndex)) reachedNodes.add(headNode);
    }
  }
  return reachedNodes;
}
