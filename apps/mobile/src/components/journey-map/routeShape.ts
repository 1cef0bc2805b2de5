import { getBoundingRect, type Point, type Rect } from '../pan-zoom/geometry';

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
