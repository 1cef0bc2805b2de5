import { groupItems, type SeverityLevel } from '@alight/core';

import { isClearOf, type MapLabel } from '../map-labels/labelPlacement';
import {
  containsPoint,
  containsRect,
  createSquare,
  expandRect,
  getDistance,
  getMidpoint,
  getNearestPoint,
  listEdges,
  type Point,
  type Rect,
} from '../pan-zoom/geometry';
import { projectToFrame, type MapFrame } from '../pan-zoom/mapFrame';
import type { LayoutStation } from './layout';
import type { LineDisruption, StationBadgeKind } from './mapStatus';
import { getLabelledMarkerPoint, listMarkerBoxes } from './markerGeometry';
import {
  FULL_DETAIL_SCALE,
  getMarkerRadius,
  isProminentAtScale,
  MIN_SYMBOL_SCALE,
} from './schematicMetrics';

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
const MIN_LINE_BADGE_SPACING_POINTS = 240;
// Controls cover about this share of the viewport's height, at the top and at the bottom.
const COVERED_EDGE_RATIO = 0.2;
// Nearer than this to a marker, a line's badge would read as the station's.
const MARKER_CLEARANCE_RATIO = 1.2;
const CORNER_DIRECTIONS = [
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

function getBadgeSize(type: MapTarget['type'], { scale }: MapFrame): number {
  return scale < MIN_SYMBOL_SCALE ? BADGE_SIZES.zoomedOut : BADGE_SIZES[type];
}

/** At a free corner of the marker, or on the marker where no corner is free. */
function getStationBadgeBox(station: LayoutStation, options: BadgeOptions): Rect {
  const { frame, labels, isStepFreeMode } = options;
  const size = getBadgeSize('station', frame);
  const center = projectToFrame(getLabelledMarkerPoint(station), frame);
  const radius = getMarkerRadius(station, frame.scale, isStepFreeMode) * frame.scale;
  const offset = (radius + size / 4) * Math.SQRT1_2;
  const labelBoxes = labels.map(({ box }) => box);
  const cornerBoxes = CORNER_DIRECTIONS.map(({ x, y }) =>
    createSquare({ x: center.x + x * offset, y: center.y + y * offset }, size),
  );
  return cornerBoxes.find((box) => isClearOf(box, labelBoxes)) ?? createSquare(center, size);
}

function placeStationBadges(options: BadgeOptions): MapBadge[] {
  return options.stations.flatMap((station) => {
    const kind = options.stationBadgeKinds.get(station.id);
    if (!kind || (kind === 'information' && options.frame.scale < FULL_DETAIL_SCALE)) return [];
    const target = { type: 'station', id: station.id } as const;
    return [{ key: station.id, kind, target, box: getStationBadgeBox(station, options) }];
  });
}

/** The candidate nearest the centre of each grid cell, unless another cell's is too close to it. */
function selectGridPoints(candidates: Point[], scale: number): Point[] {
  const cellSize = LINE_BADGE_CELL_POINTS / scale;
  const getCellCenter = ({ x, y }: Point) => ({
    x: Math.round(x / cellSize) * cellSize,
    y: Math.round(y / cellSize) * cellSize,
  });
  const candidatesByCell = groupItems(candidates, (point) => JSON.stringify(getCellCenter(point)));

  const points: Point[] = [];
  for (const cellCandidates of candidatesByCell.values()) {
    const point = getNearestPoint(cellCandidates, getCellCenter(cellCandidates[0]));
    const hasNeighbour = points.some(
      (other) => getDistance(other, point) * scale < MIN_LINE_BADGE_SPACING_POINTS,
    );
    if (!hasNeighbour) points.push(point);
  }
  return points;
}

function placeLineBadges(
  { lineId, level, segments }: LineDisruption,
  frame: MapFrame,
  obstacles: Rect[],
): MapBadge[] {
  const getBox = (point: Point) =>
    createSquare(projectToFrame(point, frame), getBadgeSize('line', frame));
  const candidates = segments
    .flatMap(({ points }) => listEdges(points).map(getMidpoint))
    .filter((point) => containsPoint(frame.region, point) && isClearOf(getBox(point), obstacles));
  const points = selectGridPoints(candidates, frame.scale);

  // A disrupted line that crosses the middle of the screen must not look undisrupted there.
  const { viewportRect } = frame;
  const middleRect = expandRect(viewportRect, 0, -viewportRect.height * COVERED_EDGE_RATIO);
  const isInMiddle = (point: Point) => containsRect(middleRect, getBox(point));
  if (!points.some(isInMiddle)) points.push(...candidates.filter(isInMiddle).slice(0, 1));

  const target = { type: 'line', id: lineId } as const;
  return points.map((point) => ({
    key: `${point.x},${point.y}`,
    kind: level,
    target,
    box: getBox(point),
  }));
}

/** A line's badge covers a label or a prominent marker only if it has no other position. */
export function placeBadges(options: BadgeOptions): MapBadge[] {
  const { frame, labels, lineDisruptions } = options;
  const stations = options.stations.filter(({ position }) => containsPoint(frame.region, position));
  const markerBoxes = stations
    .filter((station) => isProminentAtScale(station, frame.scale))
    .flatMap((station) => listMarkerBoxes(station, frame))
    .map((box) => expandRect(box, box.width * MARKER_CLEARANCE_RATIO));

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
