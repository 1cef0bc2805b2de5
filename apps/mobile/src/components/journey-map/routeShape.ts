import { getBoundingRect, getDistance, type Point, type Rect } from '../pan-zoom/geometry';

export type RouteStroke = { path: string; points: Point[] } & (
  { kind: 'ride'; lineId: string } | { kind: 'walking' | 'cycle' | 'shuttle' }
);

export interface RouteStop {
  id: string;
  name: string;
  point: Point;
}

/** A journey in the units of the map that shows it. */
export interface RouteShape {
  strokes: RouteStroke[];
  /** Both ends of every leg, in travel order. */
  legEnds: RouteStop[];
  intermediateStops: RouteStop[];
}

export function getRouteBounds({ strokes }: RouteShape): Rect {
  return getBoundingRect(strokes.flatMap(({ points }) => points));
}

/** The origin, the destination, and then the transfers. */
export function listLegEndsByPriority({ legEnds }: RouteShape): RouteStop[] {
  return [...legEnds.slice(0, 1), ...legEnds.slice(-1), ...legEnds.slice(1, -1)];
}

/** A disc at `point`, or a capsule from it to `endPoint`. */
export interface RouteMarker {
  point: Point;
  endPoint?: Point;
}

/** Leg ends within `mergeDistance` of each other share a marker. The origin's is first. */
export function listLegEndMarkers(route: RouteShape, mergeDistance: number): RouteMarker[] {
  const markers: RouteMarker[] = [];
  for (const { point } of listLegEndsByPriority(route)) {
    const marker = markers.find((other) => getDistance(other.point, point) < mergeDistance);
    if (marker) marker.endPoint = point;
    else markers.push({ point });
  }
  return markers;
}
