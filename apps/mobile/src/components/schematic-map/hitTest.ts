import type { MapLabel } from '../map-labels/labelPlacement';
import { getCenter, getDistance, type Point, type Rect } from '../pan-zoom/geometry';
import { projectToFrame, type MapFrame } from '../pan-zoom/mapFrame';
import type { MapBadge, MapTarget } from './badgePlacement';
import type { LayoutStation } from './layout';
import { getNearestMarkerPoint } from './markerGeometry';

// Half of a 44 pt touch target.
const TAP_RADIUS_POINTS = 22;

interface HitTestScene {
  frame: MapFrame;
  stations: LayoutStation[];
  labels: MapLabel[];
  badges: MapBadge[];
}

function getDistanceToRect({ x, y }: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.width),
    Math.max(rect.y - y, 0, y - rect.y - rect.height),
  );
}

/** The station or line whose marker, label or badge is nearest to `mapPoint`. */
export function findTapTarget(
  mapPoint: Point,
  { frame, stations, labels, badges }: HitTestScene,
): MapTarget | undefined {
  const framePoint = projectToFrame(mapPoint, frame);
  const hits: { target: MapTarget; distance: number }[] = [
    ...stations.map((station) => ({
      target: { type: 'station', id: station.id } as const,
      distance: getDistance(mapPoint, getNearestMarkerPoint(station, mapPoint)) * frame.scale,
    })),
    ...labels.map(({ id, box }) => ({
      target: { type: 'station', id } as const,
      distance: getDistanceToRect(framePoint, box),
    })),
    ...badges.map(({ target, box }) => ({
      target,
      distance: getDistance(framePoint, getCenter(box)),
    })),
  ];
  return hits
    .filter(({ distance }) => distance <= TAP_RADIUS_POINTS)
    .sort((first, second) => first.distance - second.distance)[0]?.target;
}
