import {
  isClearOf,
  listLabelAlternatives,
  placeLabels,
  sortByObstruction,
  type MapLabel,
} from '../map-labels/labelPlacement';
import type { MapInsets } from '../pan-zoom/camera';
import { containsPoint, createSquare, getDistance, samplePolyline } from '../pan-zoom/geometry';
import { projectToFrame, type MapFrame } from '../pan-zoom/mapFrame';
import type { RouteShape, RouteStop } from './routeShape';

interface RouteLabelOptions {
  frame: MapFrame;
  insets: MapInsets;
  minFontSize: number;
  /** Labelled, in this order, where they cover neither the route nor another label. */
  secondaryStops: RouteStop[];
  /** The least distance in points from a labelled secondary stop to any other labelled stop. */
  secondarySpacing: number;
}

const LEG_END = { offset: 13, spacing: 28, fontSizeIncrease: 2 };
const SECONDARY_OFFSET = 8;
const ROUTE_SAMPLE = { interval: 8, size: 8 };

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

export function placeRouteLabels(route: RouteShape, options: RouteLabelOptions): MapLabel[] {
  const { frame, insets, minFontSize, secondaryStops, secondarySpacing } = options;
  const { region, scale, viewportRect } = frame;
  const projectStops = (stops: RouteStop[]) =>
    stops
      .filter(({ point }) => containsPoint(region, point))
      .map((stop) => ({ ...stop, point: projectToFrame(stop.point, frame) }));

  const routeBoxes = route.strokes
    .flatMap(({ points }) => samplePolyline(points, ROUTE_SAMPLE.interval / scale))
    .filter((point) => containsPoint(region, point))
    .map((point) => createSquare(projectToFrame(point, frame), ROUTE_SAMPLE.size));
  const visibleRect = {
    ...viewportRect,
    y: viewportRect.y + insets.top,
    height: viewportRect.height - insets.top - insets.bottom,
  };

  // The destination moves to the front, so that it and the origin have priority over transfers.
  const legEnds = selectSpacedStops(
    projectStops([...route.legEnds.slice(-1), ...route.legEnds]),
    LEG_END.spacing,
  );
  const legEndCandidates = legEnds.map((stop) => {
    const fontSize = minFontSize + LEG_END.fontSizeIncrease;
    const alternatives = listLabelAlternatives({
      ...stop,
      fontSize,
      offset: LEG_END.offset,
      emphasis: 'strong',
    });
    return sortByObstruction(alternatives, routeBoxes, visibleRect);
  });
  const secondaryCandidates = selectSpacedStops(
    projectStops(secondaryStops),
    secondarySpacing,
    legEnds,
  ).map((stop) =>
    listLabelAlternatives({
      ...stop,
      fontSize: minFontSize,
      offset: SECONDARY_OFFSET,
      emphasis: 'muted',
    }).filter(({ box }) => isClearOf(box, routeBoxes)),
  );
  return placeLabels([...legEndCandidates, ...secondaryCandidates]);
}
