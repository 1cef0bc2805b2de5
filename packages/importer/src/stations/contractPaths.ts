import { searchStationPaths, type PathEdge, type PathType } from '@alight/routing';

import type { NamedEdge } from './topologyEdges';

const LEVEL_TYPES: PathType[] = ['level', 'unverifiedLevel'];

/**
 * Keeps `terminalNodes`, numbered in order, and the ends of lifts, stairs and escalators. The level
 * walks between them become single edges. No fastest path changes, under any profile or lift fault.
 */
export function contractPaths(edges: NamedEdge[], terminalNodes: string[]): PathEdge[] {
  const verticalEdges = edges.filter(({ type }) => !LEVEL_TYPES.includes(type));
  const keptNodes = [
    ...new Set([
      ...terminalNodes,
      ...verticalEdges.flatMap(({ fromNode, toNode }) => [fromNode, toNode]),
    ]),
  ];
  const levelEdges = LEVEL_TYPES.flatMap((type) => listLevelWalks(edges, keptNodes, type));

  return removeRedundantEdges([...levelEdges, ...verticalEdges]).map((edge) => ({
    ...edge,
    fromNode: keptNodes.indexOf(edge.fromNode),
    toNode: keptNodes.indexOf(edge.toNode),
  }));
}

/** True if every traveller who can use `edge` can also use `substitute`. */
function canSubstitute(substitute: NamedEdge, edge: Pick<NamedEdge, 'type' | 'liftId'>): boolean {
  return (
    substitute.type === 'level' ||
    (substitute.type === edge.type && substitute.liftId === edge.liftId)
  );
}

function listLevelWalks(edges: NamedEdge[], nodes: string[], type: PathType): NamedEdge[] {
  const walkableEdges = edges.filter((edge) => canSubstitute(edge, { type, liftId: null }));
  return nodes.flatMap((fromNode) =>
    [...searchStationPaths(walkableEdges, fromNode)]
      .filter(([toNode]) => nodes.includes(toNode))
      .map(([toNode, { durationSeconds }]) => ({
        fromNode,
        toNode,
        type,
        durationSeconds,
        liftId: null,
      })),
  );
}

function removeRedundantEdges(edges: NamedEdge[]): NamedEdge[] {
  // An edge and its reverse are tried in succession, so that both or neither usually remain.
  const getPairKey = ({ fromNode, toNode }: NamedEdge) => [fromNode, toNode].sort().join();
  const sortedEdges = [...edges].sort((first, second) =>
    getPairKey(first).localeCompare(getPairKey(second)),
  );

  const keptEdges = new Set(sortedEdges);
  for (const edge of sortedEdges) {
    const substitutes = [...keptEdges].filter(
      (other) => other !== edge && canSubstitute(other, edge),
    );
    const detour = searchStationPaths(substitutes, edge.fromNode).get(edge.toNode);
    if (detour && detour.durationSeconds <= edge.durationSeconds) keptEdges.delete(edge);
  }
  return [...keptEdges];
}
