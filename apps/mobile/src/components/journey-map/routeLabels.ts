import {
  LABEL_LINE_HEIGHT_RATIO,
  listLabelAlternatives,
  placeLabels,
  type MapLabel,
} from '../map-labels/labelPlacement';
import type { MapInsets } from '../pan-zoom/camera';
import {
  containsPoint,
  containsRect,
  expandRect,
  getDistance,
  intersectsEdge,
  intersectsRect,
  listEdges,
} from '../pan-zoom/geometry';
import { projectToFrame, type MapFrame } from '../pan-zoom/mapFrame';
import { listLegEndsByPriority, type RouteShape, type RouteStop } from './routeShape';

interface RouteLabelOptions {
  frame: MapFrame;
  insets: MapInsets;
  minFontSize: number;
  /** Labelled, in this order, where they cover neither the route nor another label. */
  secondaryStops: RouteStop[];
  /** The least distance in points from a labelled secondary stop to any other labelled stop. */
  secondarySpacing: number;
}

const LABEL_METRICS = {
  strong: { offset: 13, fontSizeIncrease: 2 },
  muted: { offset: 8, fontSizeIncrease: 0 },
};
const LEG_END_SPACING = 28;
const ROUTE_CLEARANCE = 4;
const MARKER_CLEARANCE = 9;
const LABEL_GAP = 2;
// An upper estimate for bold system fonts, as a ratio of the font size.
const CHARACTER_WIDTH_RATIO = 0.6;
const MAX_LINE_LENGTH = 14;
const OFF_SCREEN_COST = 1000;

/** Breaks a long name at the space nearest its middle. */
function wrapName(name: string): string[] {
  const spaceIndexes = [...name.matchAll(/ /g)].map(({ index }) => index);
  const getImbalance = (index: number) => Math.abs(index - name.length / 2);
  const [breakIndex] = spaceIndexes.sort(
    (first, second) => getImbalance(first) - getImbalance(second),
  );
  if (name.length <= MAX_LINE_LENGTH || breakIndex === undefined) return [name];
  return [name.slice(0, breakIndex), name.slice(breakIndex + 1)];
}

function listStopLabels(
  { id, name, point }: RouteStop,
  emphasis: keyof typeof LABEL_METRICS,
  minFontSize: number,
): MapLabel[] {
  const { offset, fontSizeIncrease } = LABEL_METRICS[emphasis];
  const fontSize = minFontSize + fontSizeIncrease;
  const lines = wrapName(name);
  const box = {
    ...point,
    width: Math.max(...lines.map(({ length }) => length)) * fontSize * CHARACTER_WIDTH_RATIO,
    height: lines.length * fontSize * LABEL_LINE_HEIGHT_RATIO,
  };
  const label: MapLabel = { id, lines, fontSize, emphasis, box, textAlign: 'left', hasHalo: true };
  return listLabelAlternatives(label, point, offset);
}

/** Selects stops with distinct names, at least `spacing` from each other and `labelledStops`. */
function selectSpacedStops(stops: RouteStop[], spacing: number, labelledStops: RouteStop[] = []) {
  const selectedStops = [...labelledStops];
  for (const stop of stops) {
    const isRedundant = selectedStops.some(
      ({ name, point }) => name === stop.name || getDistance(point, stop.point) < spacing,
    );
    if (!isRedundant) selectedStops.push(stop);
  }
  return selectedStops.slice(labelledStops.length);
}

function sortByCost(labels: MapLabel[], getCost: (label: MapLabel) => number): MapLabel[] {
  return labels
    .map((label) => ({ label, cost: getCost(label) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ label }) => label);
}

export function placeRouteLabels(route: RouteShape, options: RouteLabelOptions): MapLabel[] {
  const { frame, insets, minFontSize, secondaryStops, secondarySpacing } = options;
  const { region, viewportRect } = frame;
  const projectStops = (stops: RouteStop[]) =>
    stops
      .filter(({ point }) => containsPoint(region, point))
      .map((stop) => ({ ...stop, point: projectToFrame(stop.point, frame) }));

  const routeEdges = route.strokes.flatMap(({ points }) =>
    listEdges(points.map((point) => projectToFrame(point, frame))),
  );
  const visibleRect = {
    ...viewportRect,
    y: viewportRect.y + insets.top,
    height: viewportRect.height - insets.top - insets.bottom,
  };
  const isVisible = ({ box }: MapLabel) => containsRect(visibleRect, box);
  const clippingRect = expandRect(viewportRect, 2 * LABEL_METRICS.muted.offset);
  const isClipped = (label: MapLabel) =>
    !isVisible(label) && intersectsRect(clippingRect, label.box);

  function countCoveredEdges({ box }: MapLabel): number {
    const paddedBox = expandRect(box, ROUTE_CLEARANCE);
    return routeEdges.filter((edge) => intersectsEdge(paddedBox, edge)).length;
  }

  const markerStops = projectStops(route.legEnds);
  function countCoveredMarkers({ box }: MapLabel): number {
    const paddedBox = expandRect(box, MARKER_CLEARANCE);
    return markerStops.filter(({ point }) => containsPoint(paddedBox, point)).length;
  }

  const isClear = (label: MapLabel) => !isClipped(label) && countCoveredEdges(label) === 0;
  const getCost = (label: MapLabel) =>
    countCoveredEdges(label) +
    countCoveredMarkers(label) +
    (isVisible(label) ? 0 : OFF_SCREEN_COST);

  const endpointNames = [route.legEnds[0]?.name, route.legEnds.at(-1)?.name];
  const legEnds = selectSpacedStops(projectStops(listLegEndsByPriority(route)), LEG_END_SPACING);
  const legEndCandidates = legEnds.map((stop) => {
    const labels = listStopLabels(stop, 'strong', minFontSize);
    // The first two alternatives are beside the marker. An endpoint with room there is always named.
    const isRequired = endpointNames.includes(stop.name) && labels.slice(0, 2).some(isVisible);
    return isRequired ? sortByCost(labels, getCost) : labels.filter(isClear);
  });
  const spacedStops = selectSpacedStops(projectStops(secondaryStops), secondarySpacing, legEnds);
  const secondaryCandidates = spacedStops.map((stop) =>
    listStopLabels(stop, 'muted', minFontSize).filter(
      (label) => isClear(label) && (containsPoint(visibleRect, stop.point) || !isVisible(label)),
    ),
  );
  return placeLabels([...legEndCandidates, ...secondaryCandidates], LABEL_GAP);
}
