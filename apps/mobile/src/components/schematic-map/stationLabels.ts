import { isClearOf, placeLabels, type MapLabel } from '../map-labels/labelPlacement';
import {
  containsPoint,
  createSquare,
  getCenter,
  getDistance,
  getNearestPoint,
  getNearestPointOnSegment,
  interpolatePoint,
  type Point,
  type Rect,
} from '../pan-zoom/geometry';
import { projectToFrame, type MapFrame } from '../pan-zoom/mapFrame';
import { LAYOUT_STYLE, type LayoutStation } from './layout';
import { getMarkerRadius, isProminentAtScale } from './schematicMetrics';

interface LabelOptions {
  frame: MapFrame;
  minFontSize: number;
  isStepFreeMode: boolean;
  selectedStationId?: string;
}

const MAX_LABEL_FONT_SIZE = 19;
const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 };
// A label whose middle is within this many map units of its marker's is level with the marker.
const LEVEL_TOLERANCE = 4;

function getLabelFontSize(scale: number, minFontSize: number): number {
  return Math.max(minFontSize, Math.min(MAX_LABEL_FONT_SIZE, LAYOUT_STYLE.fontSize * scale));
}

/** The point on the centre line of the station's marker that is nearest to `point`. */
export function getNearestMarkerPoint({ shapes }: LayoutStation, point: Point): Point {
  return getNearestPoint(
    shapes.map(({ start, end }) => getNearestPointOnSegment(point, start, end)),
    point,
  );
}

/** The centre of the part of the marker that is beside the station's name. */
export function getLabelledMarkerPoint(station: LayoutStation): Point {
  const labelCenter = getCenter(station.label.box);
  const shapeCenters = station.shapes.map(({ start, end }) => interpolatePoint(start, end, 0.5));
  return getNearestPoint(shapeCenters, labelCenter);
}

/** Resizes the layout's label about its edge nearest the marker, so that it grows outwards. */
function createStationLabel(station: LayoutStation, options: LabelOptions): MapLabel {
  const { frame, minFontSize, isStepFreeMode, selectedStationId } = options;
  const { lines, box, textAlign } = station.label;
  const isSelected = station.id === selectedStationId;

  const fractionX = ANCHOR_FRACTIONS[textAlign];
  const edgeMiddle = { x: box.x + box.width * fractionX, y: getCenter(box).y };
  const markerPoint = getNearestMarkerPoint(station, edgeMiddle);
  const offsetY = edgeMiddle.y - markerPoint.y;
  const fractionY = Math.abs(offsetY) < LEVEL_TOLERANCE ? 0.5 : Number(offsetY < 0);
  const layoutAnchor = { x: edgeMiddle.x, y: box.y + box.height * fractionY };

  const radius = getMarkerRadius(station, frame.scale, isStepFreeMode || isSelected);
  const extension = (radius - station.radius) / getDistance(markerPoint, layoutAnchor);
  const anchor = projectToFrame(interpolatePoint(markerPoint, layoutAnchor, 1 + extension), frame);

  const fontSize = getLabelFontSize(frame.scale, minFontSize);
  const width = (box.width * fontSize) / LAYOUT_STYLE.fontSize;
  const height = (box.height * fontSize) / LAYOUT_STYLE.fontSize;
  return {
    id: station.id,
    lines,
    fontSize,
    textAlign,
    emphasis: isSelected ? 'strong' : 'normal',
    box: { x: anchor.x - width * fractionX, y: anchor.y - height * fractionY, width, height },
  };
}

/** Squares inside the marker's round ends: a corner label may enter the square around them. */
export function listMarkerBoxes(station: LayoutStation, frame: MapFrame): Rect[] {
  return station.shapes
    .flatMap(({ start, end }) => (getDistance(start, end) === 0 ? [start] : [start, end]))
    .map((point) => createSquare(projectToFrame(point, frame), station.radius * frame.scale));
}

/**
 * `stations` must be ordered most important first. No label covers another or a prominent marker.
 */
export function placeStationLabels(stations: LayoutStation[], options: LabelOptions): MapLabel[] {
  const { frame, selectedStationId } = options;
  const stationsInFrame = stations.filter(({ position }) => containsPoint(frame.region, position));
  const prominentStations = stationsInFrame.filter((station) =>
    isProminentAtScale(station, frame.scale),
  );
  const markerBoxes = prominentStations.flatMap((station) => listMarkerBoxes(station, frame));

  const selectedLabels = stationsInFrame
    .filter(({ id }) => id === selectedStationId)
    .map((station) => createStationLabel(station, options));
  const otherLabels = prominentStations
    .filter(({ id }) => id !== selectedStationId)
    .map((station) => createStationLabel(station, options))
    .filter(({ box }) => isClearOf(box, markerBoxes));
  return placeLabels([...selectedLabels, ...otherLabels].map((label) => [label]));
}
