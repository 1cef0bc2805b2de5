import {
  createSquare,
  getCenter,
  getDistance,
  getMidpoint,
  getNearestPoint,
  getNearestPointOnEdge,
  type Point,
  type Rect,
} from '../pan-zoom/geometry';
import { projectToFrame, type MapFrame } from '../pan-zoom/mapFrame';
import type { LayoutStation } from './layout';

/** The point on the centre line of the station's marker that is nearest to `point`. */
export function getNearestMarkerPoint({ shapes }: LayoutStation, point: Point): Point {
  return getNearestPoint(
    shapes.map((shape) => getNearestPointOnEdge(shape, point)),
    point,
  );
}

/** The centre of the part of the marker that is beside the station's name. */
export function getLabelledMarkerPoint({ shapes, label }: LayoutStation): Point {
  return getNearestPoint(shapes.map(getMidpoint), getCenter(label.box));
}

/** Squares inside the marker's round ends: a corner label may enter the square around them. */
export function listMarkerBoxes(station: LayoutStation, frame: MapFrame): Rect[] {
  return station.shapes
    .flatMap(({ start, end }) => (getDistance(start, end) === 0 ? [start] : [start, end]))
    .map((point) => createSquare(projectToFrame(point, frame), station.radius * frame.scale));
}
