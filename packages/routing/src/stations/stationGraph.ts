import type { PathProfile } from '@alight/core';
import FlatQueue from 'flatqueue';

export const PATH_TYPES = [
  /** Level or ramped, according to the step-free topology. */
  'level',
  /** A lift whose faults the live feed reports. */
  'lift',
  /** No path data, at a station in National Rail's step-free category A. */
  'declaredStepFree',
  /** Level according to the stop structure alone, which is not enough to call it step-free. */
  'unverifiedLevel',
  /** A lift with no id, whose faults cannot be matched to it. */
  'unlistedLift',
  'stairs',
  'escalator',
  /** No path data, at a surface station. */
  'assumedStairs',
  'unknown',
] as const;
export type PathType = (typeof PATH_TYPES)[number];

const STEP_FREE_TYPES: PathType[] = ['level', 'lift', 'declaredStepFree'];
const UNVERIFIED_TYPES: PathType[] = ['unverifiedLevel', 'unlistedLift'];

const ALLOWED_TYPES: Record<PathProfile, ReadonlySet<PathType>> = {
  unrestricted: new Set(PATH_TYPES),
  noStairs: new Set([...STEP_FREE_TYPES, ...UNVERIFIED_TYPES, 'escalator']),
  noEscalators: new Set([...STEP_FREE_TYPES, ...UNVERIFIED_TYPES, 'stairs', 'assumedStairs']),
  stepFree: new Set(STEP_FREE_TYPES),
};

/** Every entrance. Platforms are the nodes from 1, in order; halls and landings follow them. */
export const STREET_NODE = 0;

export function getPlatformNode(platformIndex: number): number {
  return platformIndex + 1;
}

export interface PathEdge<Node = number> {
  fromNode: Node;
  toNode: Node;
  type: PathType;
  durationSeconds: number;
  liftId: string | null;
  /** The listed lifts that an unsurveyed edge may take. A fault in any of them closes it. */
  possibleLiftIds?: string[];
}

export interface PathConstraints {
  profile: PathProfile;
  brokenLiftIds?: ReadonlySet<string>;
}

export interface EdgePath<Node = number> {
  durationSeconds: number;
  edges: PathEdge<Node>[];
}

export function listEdgeLiftIds<Node>({ liftId, possibleLiftIds = [] }: PathEdge<Node>): string[] {
  return liftId === null ? possibleLiftIds : [liftId];
}

export function listUsableEdges<Node>(
  edges: readonly PathEdge<Node>[],
  { profile, brokenLiftIds }: PathConstraints,
): PathEdge<Node>[] {
  const usableEdges = edges.filter(
    (edge) =>
      ALLOWED_TYPES[profile].has(edge.type) &&
      !listEdgeLiftIds(edge).some((liftId) => brokenLiftIds?.has(liftId)),
  );
  // The first of two equally fast edges is taken, and most travellers take the escalator.
  return profile === 'unrestricted'
    ? usableEdges.sort(
        (first, second) => Number(first.type === 'lift') - Number(second.type === 'lift'),
      )
    : usableEdges;
}

/**
 * Dijkstra's algorithm: the fastest path from `sourceNode` to each node that it reaches. A station
 * has a few dozen edges, so they are scanned and not indexed.
 */
export function searchStationPaths<Node>(
  edges: readonly PathEdge<Node>[],
  sourceNode: Node,
): Map<Node, EdgePath<Node>> {
  const paths = new Map<Node, EdgePath<Node>>([[sourceNode, { durationSeconds: 0, edges: [] }]]);
  const queue = new FlatQueue<Node>();
  queue.push(sourceNode, 0);

  while (queue.length > 0) {
    const node = queue.pop()!;
    const path = paths.get(node)!;
    for (const edge of edges) {
      if (edge.fromNode !== node) continue;
      const durationSeconds = path.durationSeconds + edge.durationSeconds;
      if (durationSeconds >= (paths.get(edge.toNode)?.durationSeconds ?? Infinity)) continue;
      paths.set(edge.toNode, { durationSeconds, edges: [...path.edges, edge] });
      queue.push(edge.toNode, durationSeconds);
    }
  }
  return paths;
}
