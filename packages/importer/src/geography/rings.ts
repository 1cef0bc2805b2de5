import { projectLatLon, type LatLon } from '@alight/routing';

import type { Polygon } from '../streets/readGeoJsonPolygons';

/** The shoelace formula. Positive for a ring that runs clockwise on the map. */
export function measureSignedSquareMeters(ring: LatLon[]): number {
  const points = ring.map(projectLatLon);
  return points.slice(1).reduce((total, end, index) => {
    const start = points[index]!;
    return total + (start.x * end.y - end.x * start.y) / 2;
  }, 0);
}

/** Outlines run clockwise and holes anticlockwise, so overlapping polygons can share one SVG path. */
export function orientRings(polygon: Polygon): LatLon[][] {
  return polygon.map((ring, index) => {
    const isClockwise = measureSignedSquareMeters(ring) > 0;
    return isClockwise === (index === 0) ? ring : [...ring].reverse();
  });
}
