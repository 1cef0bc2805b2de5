import type { Point } from './geometry';

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function formatPolylinePath(points: readonly Point[]): string {
  return points.map((point, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(point)}`).join('');
}

/**
 * Stroked with round caps, this is a capsule as wide as the stroke, or a disc without `end`. One
 * path therefore serves every size of a marker.
 */
export function formatCapsulePath(start: Point, end: Point = start): string {
  // Renderers differ on whether a subpath of zero length has caps.
  return formatPolylinePath([start, { x: end.x + 0.1, y: end.y }]);
}
