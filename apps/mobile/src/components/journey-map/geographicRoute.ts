import { isRideLeg, projectLatLon, type RouteLeg } from '@alight/core';

import { formatPolylinePath } from '../pan-zoom/svgPaths';
import type { RouteShape, RouteStop, RouteStroke } from './routeShape';

function createStroke(leg: RouteLeg): RouteStroke {
  const points = leg.path.map(projectLatLon);
  const geometry = { points, path: formatPolylinePath(points) };
  if (leg.isShuttle) return { ...geometry, kind: 'shuttle' };
  return isRideLeg(leg)
    ? { ...geometry, kind: 'ride', lineId: leg.lineId }
    : { ...geometry, kind: leg.mode };
}

function listLegEnds({ fromId, fromName, toId, toName, path }: RouteLeg): RouteStop[] {
  return [
    ...path
      .slice(0, 1)
      .map((start) => ({ id: fromId, name: fromName, point: projectLatLon(start) })),
    ...path.slice(-1).map((end) => ({ id: toId, name: toName, point: projectLatLon(end) })),
  ];
}

/** In the metres of `projectCoordinates`. */
export function buildGeographicRoute(legs: RouteLeg[]): RouteShape {
  return {
    strokes: legs.map(createStroke),
    legEnds: legs.flatMap(listLegEnds),
    intermediateStops: [],
  };
}
