import type { ProjectedPoint } from '@alight/core';

import { getNearestSegmentPoint, measureDistance } from './geometry';
import { getBoundingBox } from './Polylines';
import type { River } from './River';
import type { StreetGraph } from './StreetGraph';

/** The distance along streets for each metre of a straight line that stands in for them. */
export const DETOUR_FACTOR = 1.3;
const MAX_STRAIGHT_LINE_METERS = 1500;
/** Wide enough to reach both pavements of a street. */
const RADIUS_MARGIN_METERS = 15;
const MAX_SNAP_COUNT = 32;
const INITIAL_SEARCH_RADIUS_METERS = 50;

/** Where a straight line from a location joins an edge. */
export interface EdgePosition {
  edgeIndex: number;
  /** The share of the edge's length that lies before the position, in the order of its points. */
  fraction: number;
  /** The length of the straight line, with `DETOUR_FACTOR` applied. */
  approachMeters: number;
}

export interface Snap extends EdgePosition {
  point: ProjectedPoint;
  /** The index, in the ways' polylines, of the last point before `point`. */
  previousPointIndex: number;
}

export interface SnappedPoint {
  point: ProjectedPoint;
  /** Several, because the nearest edge can lead the wrong way or lie behind a building. */
  snaps: Snap[];
  /** The longest straight line allowed from `point`. It grows where the graph is sparse. */
  radiusMeters: number;
}

export function snapPoint(
  graph: StreetGraph,
  snappableEdges: Uint8Array,
  river: River,
  point: ProjectedPoint,
  minRadiusMeters = 0,
): SnappedPoint {
  let searchRadiusMeters = INITIAL_SEARCH_RADIUS_METERS;
  for (;;) {
    const candidates = listSnapsWithin(graph, snappableEdges, point, searchRadiusMeters);
    const snaps = filterByRiver(candidates, river, point);
    const nearestMeters = snaps[0] ? measureDistance(point, snaps[0].point) : Infinity;
    const radiusMeters = Math.min(
      Math.max(2 * nearestMeters + RADIUS_MARGIN_METERS, minRadiusMeters),
      MAX_STRAIGHT_LINE_METERS,
    );
    if (radiusMeters <= searchRadiusMeters) {
      const nearSnaps = snaps.filter((snap) => measureDistance(point, snap.point) <= radiusMeters);
      return { point, snaps: nearSnaps.slice(0, MAX_SNAP_COUNT), radiusMeters };
    }
    searchRadiusMeters = Math.min(searchRadiusMeters * 3, radiusMeters);
  }
}

/** Only a point on a bridge or a pier may cross a bank, and then only one. */
function filterByRiver(snaps: Snap[], river: River, point: ProjectedPoint): Snap[] {
  return snaps.filter((snap) => {
    const crossingCount = river.countBankCrossings(point, snap.point);
    return crossingCount === 0 || (crossingCount === 1 && river.containsPoint(point));
  });
}

/** The nearest position on each way, nearest first. */
function listSnapsWithin(
  graph: StreetGraph,
  snappableEdges: Uint8Array,
  point: ProjectedPoint,
  radiusMeters: number,
): Snap[] {
  const { wayEdgeOffsets } = graph.data;
  const wayIndexes = graph.ways.polylines.listIndexesInBox(getBoundingBox([point], radiusMeters));
  const snaps: Snap[] = [];
  for (const wayIndex of wayIndexes) {
    let nearest: Snap | undefined;
    const endEdgeIndex = wayEdgeOffsets[wayIndex + 1]!;
    for (let edgeIndex = wayEdgeOffsets[wayIndex]!; edgeIndex < endEdgeIndex; edgeIndex++) {
      if (!snappableEdges[edgeIndex]) continue;
      const maxApproachMeters = nearest?.approachMeters ?? radiusMeters * DETOUR_FACTOR;
      nearest = findEdgeSnap(graph, edgeIndex, point, maxApproachMeters) ?? nearest;
    }
    if (nearest) snaps.push(nearest);
  }
  return snaps.sort((first, second) => first.approachMeters - second.approachMeters);
}

function findEdgeSnap(
  graph: StreetGraph,
  edgeIndex: number,
  origin: ProjectedPoint,
  maxApproachMeters: number,
): Snap | undefined {
  const arcIndex = graph.getForwardArc(edgeIndex);
  const headPointIndex = graph.getHeadPointIndex(arcIndex);
  let nearest: Snap | undefined;
  let offsetMeters = 0;
  for (let index = graph.getTailPointIndex(arcIndex); index < headPointIndex; index++) {
    const start = graph.ways.polylines.getPoint(index);
    const end = graph.ways.polylines.getPoint(index + 1);
    const point = getNearestSegmentPoint(origin, start, end);
    const approachMeters = measureDistance(origin, point) * DETOUR_FACTOR;
    if (approachMeters < (nearest?.approachMeters ?? maxApproachMeters)) {
      const alongMeters = offsetMeters + measureDistance(start, point);
      const fraction = Math.min(1, alongMeters / graph.getLengthMeters(arcIndex));
      nearest = { edgeIndex, fraction, approachMeters, point, previousPointIndex: index };
    }
    offsetMeters += measureDistance(start, end);
  }
  return nearest;
}
