import type { SeverityLevel } from '@alight/core';

import { isClearOf, type MapLabel } from '../map-labels/labelPlacement';
import {
  containsPoint,
  createSquare,
  getDistance,
  interpolatePoint,
  type Point,
  type Rect,
} from '../pan-zoom/geometry';
import { projectToFrame, type MapFrame } from '../pan-zoom/mapFrame';
import type { LayoutSegment, LayoutStation } from './layout';
import type { LineDisruption, StationBadgeKind } from './mapStatus';
import {
  FULL_DETAIL_SCALE,
  getMarkerRadius,
  isProminentAtScale,
  MIN_SYMBOL_SCALE,
} from './schematicMetrics';
import { getLabelledMarkerPoint, listMarkerBoxes } from './stationLabels';

export type MapTarget = { type: 'station' | 'line'; id: string };

export interface MapBadge {
  key: string;
  kind: SeverityLevel | StationBadgeKind;
  target: MapTarget;
  /** In points from the frame's top left. */
  box: Rect;
}

interface BadgeOptions {
  frame: MapFrame;
  stations: LayoutStation[];
  labels: MapLabel[];
  lineDisruptions: LineDisruption[];
  stationBadgeKinds: ReadonlyMap<string, StationBadgeKind>;
  isStepFreeMode: boolean;
}

const BADGE_SIZES = { line: 24, station: 20, zoomedOut: 16 };
// A disruption has at most one badge in each grid cell. The grid is fixed to the map, so panning
// does not move a badge.
const LINE_BADGE_CELL_POINTS = 320;
const MIN_LINE_BADGE_SPACING_POINTS = 160;
const CORNER_DIRECTIONS = [
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

function getBadgeSize(type: MapTarget['type'], { scale }: MapFrame): number {
  return scale < MIN_SYMBOL_SCALE ? BADGE_SIZES.zoomedOut : BADGE_SIZES[type];
}

/** At a free corner of the marker, or on the marker where no corner is free or zoomed out. */
function getStationBadgeBox(station: LayoutStation, options: BadgeOptions): Rect {
  const { frame, labels, isStepFreeMode } = options;
  const size = getBadgeSize('station', frame);
  const center = projectToFrame(getLabelledMarkerPoint(station), frame);
  const centeredBox = createSquare(center, size);
  if (frame.scale < MIN_SYMBOL_SCALE) return centeredBox;

  const radius = getMarkerRadius(station, frame.scale, isStepFreeMode) * frame.scale;
  const offset = (radius + size / 4) * Math.SQRT1_2;
  const labelBoxes = labels.map(({ box }) => box);
  const cornerBoxes = CORNER_DIRECTIONS.map(({ x, y }) =>
    createSquare({ x: center.x + x * offset, y: center.y + y * offset }, size),
  );
  return cornerBoxes.find((box) => isClearOf(box, labelBoxes)) ?? centeredBox;
}

function placeStationBadges(options: BadgeOptions): MapBadge[] {
  return options.stations.flatMap((station) => {
    const kind = options.stationBadgeKinds.get(station.id);
    if (!kind || (kind === 'information' && options.frame.scale < FULL_DETAIL_SCALE)) return [];
    const target = { type: 'station', id: station.id } as const;
    return [{ key: station.id, kind, target, box: getStationBadgeBox(station, options) }];
  });
}

function listStraightMidpoints({ points }: LayoutSegment): Point[] {
  return points.slice(1).map((end, index) => interpolatePoint(points[index] ?? end, end, 0.5));
}

/** The points where a disruption's badge may stand, those nearest the centre of their cell first. */
function listLineBadgeCandidates({ segments }: LineDisruption, frame: MapFrame) {
  const cellSize = LINE_BADGE_CELL_POINTS / frame.scale;
  return segments
    .flatMap(listStraightMidpoints)
    .filter((point) => containsPoint(frame.region, point))
    .map((point) => {
      const column = Math.round(point.x / cellSize);
      const row = Math.round(point.y / cellSize);
      const cellDistance = getDistance(point, { x: column * cellSize, y: row * cellSize });
      return { center: projectToFrame(point, frame), cellKey: `${column},${row}`, cellDistance };
    })
    .sort((first, second) => first.cellDistance - second.cellDistance);
}

function placeLineBadges(
  disruption: LineDisruption,
  frame: MapFrame,
  obstacles: Rect[],
): MapBadge[] {
  const badgesByCell = new Map<string, MapBadge>();
  for (const { center, cellKey } of listLineBadgeCandidates(disruption, frame)) {
    const box = createSquare(center, getBadgeSize('line', frame));
    const hasNeighbour = [...badgesByCell.values()].some(
      (badge) => getDistance(badge.box, box) < MIN_LINE_BADGE_SPACING_POINTS,
    );
    if (badgesByCell.has(cellKey) || hasNeighbour || !isClearOf(box, obstacles)) continue;
    const target = { type: 'line', id: disruption.lineId } as const;
    badgesByCell.set(cellKey, { key: `${box.x},${box.y}`, kind: disruption.level, target, box });
  }
  return [...badgesByCell.values()];
}

/** A line's badge covers a label or a prominent marker only if it has no other position. */
export function placeBadges(options: BadgeOptions): MapBadge[] {
  const { frame, labels, lineDisruptions } = options;
  const stations = options.stations.filter(({ position }) => containsPoint(frame.region, position));
  const markerBoxes = stations
    .filter((station) => isProminentAtScale(station, frame.scale))
    .flatMap((station) => listMarkerBoxes(station, frame));

  const badges = placeStationBadges({ ...options, stations });
  for (const disruption of lineDisruptions) {
    const badgeBoxes = badges.map(({ box }) => box);
    const obstacles = [...badgeBoxes, ...markerBoxes, ...labels.map(({ box }) => box)];
    const clearBadges = placeLineBadges(disruption, frame, obstacles);
    badges.push(
      ...(clearBadges.length > 0 ? clearBadges : placeLineBadges(disruption, frame, badgeBoxes)),
    );
  }
  return badges;
}
