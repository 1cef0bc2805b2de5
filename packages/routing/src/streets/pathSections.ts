import type { LatLon, ProjectedPoint } from '@alight/core';

import { getPositionKey, measureDistance, measureLength, unprojectToLatLon } from './geometry';
import type { GraphPath } from './graphPath';
import { DETOUR_FACTOR, type Snap } from './snapping';
import type { StreetGraph } from './StreetGraph';
import type { WayAttributes } from './Ways';

/** The part of a route that lies on one edge, or a straight line off the graph. */
export interface PathSection {
  name: string;
  /** `null` off the graph. */
  attributes: WayAttributes | null;
  points: ProjectedPoint[];
  distanceMeters: number;
}

export function buildStraightSection(from: ProjectedPoint, to: ProjectedPoint): PathSection {
  const distanceMeters = measureDistance(from, to) * DETOUR_FACTOR;
  return { name: '', attributes: null, points: [from, to], distanceMeters };
}

export function listPathSections(
  graph: StreetGraph,
  { start, end, arcIndexes }: GraphPath,
  from: ProjectedPoint,
  to: ProjectedPoint,
): PathSection[] {
  const edgeSections = arcIndexes.map((arcIndex, index) => {
    let points = graph.listArcPoints(arcIndex);
    if (index === arcIndexes.length - 1) {
      points = [...points.slice(0, countPointsBefore(graph, arcIndex, end)), end.point];
    }
    if (index === 0) {
      points = [start.point, ...points.slice(countPointsBefore(graph, arcIndex, start))];
    }
    return {
      name: graph.ways.getName(graph.getWayIndex(arcIndex)),
      attributes: graph.getAttributes(arcIndex),
      points,
      distanceMeters: measureLength(points),
    };
  });
  return [
    buildStraightSection(from, start.point),
    ...edgeSections,
    buildStraightSection(end.point, to),
  ];
}

export function sumSectionMeters(sections: PathSection[]): number {
  return sections.reduce((total, { distanceMeters }) => total + distanceMeters, 0);
}

/** A loop, because `flatMap` is several times slower and this runs for each edge of a route. */
export function listSectionPoints(sections: PathSection[]): ProjectedPoint[] {
  const points: ProjectedPoint[] = [];
  for (const section of sections) {
    for (const point of section.points) points.push(point);
  }
  return points;
}

/** Joins the sections' points, without repeats. */
export function joinSectionPoints(sections: PathSection[]): LatLon[] {
  const path = listSectionPoints(sections).map(unprojectToLatLon);
  return path.filter(
    (position, index) =>
      index === 0 || getPositionKey(position) !== getPositionKey(path[index - 1]!),
  );
}

function countPointsBefore(graph: StreetGraph, arcIndex: number, snap: Snap): number {
  const tailPointIndex = graph.getTailPointIndex(arcIndex);
  return graph.isForwardArc(arcIndex)
    ? snap.previousPointIndex - tailPointIndex + 1
    : tailPointIndex - snap.previousPointIndex;
}
