import type { GraphPath, StreetGraph, Way } from '@alight/routing';

import { splitPath } from './paths';

/** The segments of the full network's ways that the built-in network keeps. */
export class SegmentSelection {
  private readonly flagsByWay: boolean[][];

  constructor(
    private readonly ways: Way[],
    isAlwaysKept: (way: Way) => boolean,
  ) {
    this.flagsByWay = ways.map((way) => way.path.slice(1).map(() => isAlwaysKept(way)));
  }

  /** `graph` must be built from the same ways. */
  addPath(graph: StreetGraph, path: GraphPath | undefined): void {
    for (const arcIndex of path?.arcIndexes ?? []) {
      const forwardArc = graph.getForwardArc(graph.getEdge(arcIndex));
      const wayIndex = graph.getWayIndex(arcIndex);
      const firstPointIndex = graph.ways.polylines.getFirstPointIndex(wayIndex);
      this.flagsByWay[wayIndex]!.fill(
        true,
        graph.getTailPointIndex(forwardArc) - firstPointIndex,
        graph.getHeadPointIndex(forwardArc) - firstPointIndex,
      );
    }
  }

  listWays(): Way[] {
    return this.ways.flatMap((way, wayIndex) =>
      splitPath(way.path, this.flagsByWay[wayIndex]!)
        .filter(({ label: isKept }) => isKept)
        .map(({ path }) => ({ ...way, path })),
    );
  }
}
