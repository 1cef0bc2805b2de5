import { groupIndexesByKey } from '../timetable/rangeOffsets';
import { getPositionKey, measureLength, unprojectToLatLon } from './geometry';
import { StreetGraph } from './StreetGraph';
import type { WayAttributes, Ways } from './Ways';

/** Splits the ways that `isIncluded` accepts at their junctions with each other. */
export function buildStreetGraph(
  ways: Ways,
  isIncluded: (attributes: WayAttributes) => boolean,
): StreetGraph {
  const { polylines } = ways;
  const keysByWay = Array.from({ length: ways.count }, (_, wayIndex) =>
    isIncluded(ways.getAttributes(wayIndex))
      ? polylines.listPoints(wayIndex).map((point) => getPositionKey(unprojectToLatLon(point)))
      : [],
  );
  const nodeIndexesByKey = indexNodes(keysByWay);

  const arcHeadNodes: number[] = [];
  const arcHeadPoints: number[] = [];
  const edgeWays: number[] = [];
  const edgeLengthsMeters: number[] = [];
  const wayEdgeOffsets = new Uint32Array(ways.count + 1);
  keysByWay.forEach((keys, wayIndex) => {
    let tail: { nodeIndex: number; pointIndex: number } | undefined;
    keys.forEach((key, index) => {
      const nodeIndex = nodeIndexesByKey.get(key);
      if (nodeIndex === undefined) return;
      const pointIndex = polylines.getFirstPointIndex(wayIndex) + index;
      if (tail) {
        arcHeadNodes.push(nodeIndex, tail.nodeIndex);
        arcHeadPoints.push(pointIndex, tail.pointIndex);
        edgeWays.push(wayIndex);
        edgeLengthsMeters.push(
          measureLength(polylines.listPointsBetween(tail.pointIndex, pointIndex)),
        );
      }
      tail = { nodeIndex, pointIndex };
    });
    wayEdgeOffsets[wayIndex + 1] = edgeWays.length;
  });

  const incomingArcs = groupIndexesByKey(arcHeadNodes, nodeIndexesByKey.size);
  const data = {
    nodeOffsets: incomingArcs.offsets,
    // The reverse of an arc that enters a node leaves it.
    outgoingArcs: incomingArcs.indexes.map((arcIndex) => arcIndex ^ 1),
    arcHeadNodes: Uint32Array.from(arcHeadNodes),
    arcHeadPoints: Uint32Array.from(arcHeadPoints),
    edgeWays: Uint32Array.from(edgeWays),
    edgeLengthsMeters: Float32Array.from(edgeLengthsMeters),
    wayEdgeOffsets,
  };
  return new StreetGraph(data, ways);
}

/** Numbers the position keys that end a way or occur more than once. */
export function indexNodes(keysByWay: number[][]): Map<number, number> {
  const seenKeys = new Set<number>();
  const nodeIndexesByKey = new Map<number, number>();
  for (const keys of keysByWay) {
    keys.forEach((key, index) => {
      const isNode = index === 0 || index === keys.length - 1 || seenKeys.has(key);
      if (isNode && !nodeIndexesByKey.has(key)) nodeIndexesByKey.set(key, nodeIndexesByKey.size);
      seenKeys.add(key);
    });
  }
  return nodeIndexesByKey;
}
