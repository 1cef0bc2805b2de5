import {
  isClearOf,
  listLabelAlternatives,
  MIN_LABEL_FONT_SIZE,
  placeLabels,
  type MapLabel,
} from '../map-labels/labelPlacement';
import {
  containsPoint,
  expandRect,
  getCenter,
  getDistance,
  interpolatePoint,
  intersectsEdge,
  listEdges,
  type Edge,
  type Point,
  type Rect,
} from '../pan-zoom/geometry';
import { projectToFrame, type MapFrame } from '../pan-zoom/mapFrame';
import { LAYOUT_LINES, LAYOUT_STYLE, listDrawnSegments, type LayoutStation } from './layout';
import { getLabelledMarkerPoint, getNearestMarkerPoint, listMarkerBoxes } from './markerGeometry';
import { getMagnification, getMarkerRadius, isProminentAtScale } from './schematicMetrics';

interface LabelOptions {
  frame: MapFrame;
  minFontSize: number;
  isStepFreeMode: boolean;
  selectedStationId?: string;
}

/** In points from the frame's top left. */
interface Obstacles {
  trackEdges: Edge[];
  markers: { stationId: string; isProminent: boolean; boxes: Rect[] }[];
}

const TRACK_EDGES = LAYOUT_LINES.flatMap(listDrawnSegments).flatMap(({ points }) =>
  listEdges(points),
);
// Zooming in enlarges a label up to this multiple of `minFontSize`.
const MAX_FONT_SIZE_RATIO = 1.75;
// An enlarged label keeps this multiple of its font size from other labels and stations.
const GAP_RATIO = 0.4;
const MARKER_GAP_POINTS = 3;
const LABEL_SHIFTS_POINTS = [0, 3, 6];
// A hub orients the reader, so it is named even where its label must cross a line.
const MIN_HUB_LINE_COUNT = 4;
const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 };
// A label whose middle is within this many map units of its marker's is level with the marker.
const LEVEL_TOLERANCE = 4;

function getLabelFontSize(scale: number, minFontSize: number): number {
  const maxFontSize = minFontSize * MAX_FONT_SIZE_RATIO;
  return Math.max(minFontSize, Math.min(maxFontSize, LAYOUT_STYLE.fontSize * scale));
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
    hasHalo: false,
    box: { x: anchor.x - width * fractionX, y: anchor.y - height * fractionY, width, height },
  };
}

function isHub({ label, lineIds }: LayoutStation): boolean {
  return label.priority === 1 && lineIds.length >= MIN_HUB_LINE_COUNT;
}

function getObstacles(
  stations: LayoutStation[],
  frame: MapFrame,
  relativeScale: number,
): Obstacles {
  return {
    trackEdges: TRACK_EDGES.filter((edge) => intersectsEdge(frame.region, edge)).map(
      ({ start, end }) => ({
        start: projectToFrame(start, frame),
        end: projectToFrame(end, frame),
      }),
    ),
    markers: stations.map((station) => ({
      stationId: station.id,
      isProminent: isProminentAtScale(station, relativeScale),
      boxes: listMarkerBoxes(station, frame),
    })),
  };
}

/** Moves `label` vertically, `shiftPoints` further from `point`. */
function shiftLabelOutwards(label: MapLabel, point: Point, shiftPoints: number): MapLabel {
  const offsetY = Math.sign(getCenter(label.box).y - point.y) * shiftPoints;
  return { ...label, box: { ...label.box, y: label.box.y + offsetY } };
}

/**
 * The positions at which an enlarged label covers no track, the layout's own first. Those within
 * `MARKER_GAP_POINTS` of another station's marker are last.
 */
function listClearLabels(
  station: LayoutStation,
  options: LabelOptions,
  { trackEdges, markers }: Obstacles,
): MapLabel[] {
  const { frame, isStepFreeMode } = options;
  const label = createStationLabel(station, options);
  const point = projectToFrame(getLabelledMarkerPoint(station), frame);
  const offset =
    getMarkerRadius(station, frame.scale, isStepFreeMode) * frame.scale + MARKER_GAP_POINTS;

  const searchRect = expandRect(
    label.box,
    label.box.width + 4 * offset,
    label.box.height + 4 * offset,
  );
  const nearbyEdges = trackEdges.filter((edge) => intersectsEdge(searchRect, edge));
  const nearbyMarkers = markers.filter(
    ({ stationId, boxes }) => stationId !== station.id && !isClearOf(searchRect, boxes),
  );
  const prominentMarkerBoxes = nearbyMarkers
    .filter(({ isProminent }) => isProminent)
    .flatMap(({ boxes }) => boxes);

  const trackRadius = (LAYOUT_STYLE.lineWidth / 2) * frame.scale * getMagnification(frame.scale);
  const candidates = [label, ...listLabelAlternatives(label, point, offset)].flatMap((candidate) =>
    LABEL_SHIFTS_POINTS.map((points) => shiftLabelOutwards(candidate, point, points)),
  );
  const clearLabels = candidates.filter(({ box, fontSize }) => {
    const paddedBox = expandRect(box, trackRadius);
    return (
      !nearbyEdges.some((edge) => intersectsEdge(paddedBox, edge)) &&
      isClearOf(expandRect(box, fontSize * GAP_RATIO, 0), prominentMarkerBoxes)
    );
  });

  // A marker box is half as wide as its marker.
  const paddedMarkerBoxes = nearbyMarkers
    .flatMap(({ boxes }) => boxes)
    .map((box) => expandRect(box, box.width / 2 + MARKER_GAP_POINTS));
  const hasMarkerGap = ({ box }: MapLabel) => isClearOf(box, paddedMarkerBoxes);
  return [
    ...clearLabels.filter(hasMarkerGap),
    ...clearLabels.filter((candidate) => !hasMarkerGap(candidate)),
  ];
}

/**
 * `stations` must be ordered most important first. The layout has room for every label at its own
 * size. A label that `minFontSize` enlarges moves to where it fits. If it fits nowhere, it is omitted,
 * except for a hub and the selected station.
 */
export function placeStationLabels(stations: LayoutStation[], options: LabelOptions): MapLabel[] {
  const { frame, minFontSize, selectedStationId } = options;
  const stationsInFrame = stations.filter(({ position }) => containsPoint(frame.region, position));
  if (minFontSize <= LAYOUT_STYLE.fontSize * frame.scale)
    return stationsInFrame.map((station) => createStationLabel(station, options));

  const relativeScale = (frame.scale * MIN_LABEL_FONT_SIZE) / minFontSize;
  const prominentStations = stationsInFrame.filter((station) =>
    isProminentAtScale(station, relativeScale),
  );
  const obstacles = getObstacles(stationsInFrame, frame, relativeScale);
  const isSelected = ({ id }: LayoutStation) => id === selectedStationId;
  const candidates = [
    ...stationsInFrame.filter(isSelected),
    ...prominentStations.filter((station) => !isSelected(station)),
  ].map((station) => {
    const clearLabels = listClearLabels(station, options, obstacles);
    const isRequired = isSelected(station) || isHub(station);
    return isRequired
      ? [...clearLabels, { ...createStationLabel(station, options), hasHalo: true }]
      : clearLabels;
  });
  return placeLabels(candidates, minFontSize * GAP_RATIO);
}
