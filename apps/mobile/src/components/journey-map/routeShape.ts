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

/** Omits each leg end that is within `minDistance` of one with a higher priority. */
export function listSeparateLegEnds(route: RouteShape, minDistance: number): RouteStop[] {
  return listLegEndsByPriority(route).filter(
    (stop, index, stops) =>
      !stops.slice(0, index).some(({ point }) => getDistance(point, stop.point) < minDistance),
  );
}
