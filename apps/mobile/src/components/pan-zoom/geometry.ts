export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface Edge {
  start: Point;
  end: Point;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** `items` must not be empty. Of equal items, returns the first. */
export function getNearest<Item>(
  items: readonly Item[],
  measureDistance: (item: Item) => number,
): Item {
  return items.reduce((nearest, item) =>
    measureDistance(item) < measureDistance(nearest) ? item : nearest,
  );
}

export function getNearestPoint(points: readonly Point[], target: Point): Point {
  return getNearest(points, (point) => getDistance(point, target));
}

export function getNearestPointOnEdge({ start, end }: Edge, point: Point): Point {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return start;
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}

export function listEdges(polyline: readonly Point[]): Edge[] {
  return polyline.slice(1).map((end, index) => ({ start: polyline[index] ?? end, end }));
}

export function getMidpoint({ start, end }: Edge): Point {
  return interpolatePoint(start, end, 0.5);
}

export function getCenter(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function createSquare(center: Point, side: number): Rect {
  return { x: center.x - side / 2, y: center.y - side / 2, width: side, height: side };
}

/** `points` must not be empty. */
export function getBoundingRect(points: readonly Point[]): Rect {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function expandRect(
  { x, y, width, height }: Rect,
  marginX: number,
  marginY = marginX,
): Rect {
  return {
    x: x - marginX,
    y: y - marginY,
    width: width + 2 * marginX,
    height: height + 2 * marginY,
  };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  const bottomRight = { x: inner.x + inner.width, y: inner.y + inner.height };
  return containsPoint(outer, inner) && containsPoint(outer, bottomRight);
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function intersectsEdge({ x, y, width, height }: Rect, { start, end }: Edge): boolean {
  if (Math.max(start.x, end.x) < x || Math.min(start.x, end.x) > x + width) return false;
  if (Math.max(start.y, end.y) < y || Math.min(start.y, end.y) > y + height) return false;

  // The edge's normal is the only other axis that can separate the two.
  const normal = { x: end.y - start.y, y: start.x - end.x };
  const centerOffset = (x + width / 2 - start.x) * normal.x + (y + height / 2 - start.y) * normal.y;
  return 2 * Math.abs(centerOffset) <= width * Math.abs(normal.x) + height * Math.abs(normal.y);
}
