import layoutJson from '../../../../../data/layout.json';
import type { MapLabel } from '../map-labels/labelPlacement';
import type { Edge, Point, Rect } from '../pan-zoom/geometry';

/** A capsule around the line from `start` to `end`; a circle if they are equal. */
export type MarkerShape = Edge;

export interface LayoutStation {
  id: string;
  name: string;
  lineIds: string[];
  position: Point;
  isInterchange: boolean;
  radius: number;
  shapes: MarkerShape[];
  connectors: Point[][];
  /** `priority` 1 is the most important. */
  label: Pick<MapLabel, 'lines' | 'box' | 'textAlign'> & { priority: number };
}

export interface LayoutSegment {
  fromStationId: string;
  toStationId: string;
  points: Point[];
  path: string;
  /** Overlays track that other segments draw, so only a journey shows it. */
  isHighlightOnly: boolean;
}

export interface LayoutLine {
  id: string;
  strokeStyle: string;
  segments: LayoutSegment[];
  directionArrows: Point[][];
}

interface JsonShape {
  center?: number[];
  start?: number[];
  end?: number[];
}

const TEXT_ALIGNS: Record<string, MapLabel['textAlign']> = { start: 'left', end: 'right' };

function parsePoint([x = 0, y = 0]: number[] = []): Point {
  return { x, y };
}

function parseRect([x = 0, y = 0, width = 0, height = 0]: number[]): Rect {
  return { x, y, width, height };
}

function parseShape({ center, start = center, end = center }: JsonShape): MarkerShape {
  return { start: parsePoint(start), end: parsePoint(end) };
}

export const LAYOUT_BOUNDS: Rect = layoutJson.bounds;
export const LAYOUT_STYLE = layoutJson.style;
export const RIVER = {
  ...layoutJson.river,
  labelPosition: parsePoint(layoutJson.river.label.position),
};

export const WALKING_CONNECTORS = layoutJson.walkingConnectors.map((connector) => ({
  ...connector,
  points: connector.points.map(parsePoint),
}));

/** In drawing order. */
export const LAYOUT_LINES: LayoutLine[] = layoutJson.lines.map(({ id, strokeStyle }) => ({
  id,
  strokeStyle,
  segments: layoutJson.segments
    .filter(({ lineId }) => lineId === id)
    .map(({ fromStationId, toStationId, points, path, isHighlightOnly = false }) => ({
      fromStationId,
      toStationId,
      points: points.map(parsePoint),
      path,
      isHighlightOnly,
    })),
  directionArrows: layoutJson.directionArrows
    .filter(({ lineId }) => lineId === id)
    .map(({ points }) => points.map(parsePoint)),
}));

/** Most important first: by label priority, then by the number of lines. */
export const LAYOUT_STATIONS: LayoutStation[] = layoutJson.stations
  .map(({ id, name, lineIds, position, marker, label }) => ({
    id,
    name,
    lineIds,
    position: parsePoint(position),
    isInterchange: marker.type === 'interchange',
    radius: marker.radius,
    shapes: marker.shapes.map(parseShape),
    connectors: marker.connectors.map((points) => points.map(parsePoint)),
    label: {
      lines: label.lines,
      box: parseRect(label.boundingBox),
      textAlign: TEXT_ALIGNS[label.textAnchor] ?? 'center',
      priority: label.priority,
    },
  }))
  .sort(
    (first, second) =>
      first.label.priority - second.label.priority || second.lineIds.length - first.lineIds.length,
  );

const stationsById = new Map(LAYOUT_STATIONS.map((station) => [station.id, station]));

export function findLayoutStation(stationId: string): LayoutStation | undefined {
  return stationsById.get(stationId);
}

/** The segments that the network map draws. */
export function listDrawnSegments({ segments }: LayoutLine): LayoutSegment[] {
  return segments.filter(({ isHighlightOnly }) => !isHighlightOnly);
}

export function findLayoutLine(lineId: string): LayoutLine | undefined {
  return LAYOUT_LINES.find(({ id }) => id === lineId);
}
