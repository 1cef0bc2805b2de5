import { unprojectPoint, type LatLon, type ProjectedPoint } from '@alight/core';

/** Rounds to five decimals, which is about one metre. */
export function unprojectToLatLon(point: ProjectedPoint): LatLon {
  const { lat, lon } = unprojectPoint(point);
  return [Math.round(lat * 1e5) / 1e5, Math.round(lon * 1e5) / 1e5];
}

/** Equal for two positions if and only if they agree to five decimals. */
export function getPositionKey([lat, lon]: LatLon): number {
  return Math.round(lat * 1e5) * 1e8 + Math.round(lon * 1e5);
}

export function measureDistance(from: ProjectedPoint, to: ProjectedPoint): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function measureLength(points: ProjectedPoint[]): number {
  let lengthMeters = 0;
  for (let index = 1; index < points.length; index++) {
    lengthMeters += measureDistance(points[index - 1]!, points[index]!);
  }
  return lengthMeters;
}

/** Clockwise from north, from 0 to 360. */
export function getBearingDegrees(from: ProjectedPoint, to: ProjectedPoint): number {
  return ((Math.atan2(to.x - from.x, from.y - to.y) * 180) / Math.PI + 360) % 360;
}

/** Long enough to ignore the kinks with which ways are drawn at a junction. */
const BEARING_BASELINE_METERS = 15;

export function getInitialBearingDegrees(points: ProjectedPoint[]): number {
  const start = points[0]!;
  const end = points.find((point) => measureDistance(start, point) >= BEARING_BASELINE_METERS);
  return getBearingDegrees(start, end ?? points.at(-1)!);
}

/** From -180 (left) to 180 (right). */
export function getTurnDegrees(fromBearingDegrees: number, toBearingDegrees: number): number {
  return ((toBearingDegrees - fromBearingDegrees + 540) % 360) - 180;
}

export function getNearestSegmentPoint(
  point: ProjectedPoint,
  start: ProjectedPoint,
  end: ProjectedPoint,
): ProjectedPoint {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  if (dotProduct <= 0) return start;
  const fraction = Math.min(1, dotProduct / (deltaX * deltaX + deltaY * deltaY));
  return { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY };
}
