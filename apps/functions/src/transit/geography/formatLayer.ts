import type { Box, Polylines } from '@alight/routing';
import { clipPolygon, clipPolyline, type ClipBox, type Position } from 'lineclip';
import simplify from 'simplify-js';

const TOLERANCE_PIXELS = 1;
/** An area or a line that fits in a square of this side is not drawn. */
const MIN_AREA_PIXELS = 12;
const MIN_LINE_PIXELS = 2;

export interface Viewport {
  box: Box;
  metersPerPixel: number;
}

/** Clipping keeps each ring's direction, so holes stay holes under the nonzero fill rule. */
export function formatRings(rings: Polylines, { box, metersPerPixel }: Viewport): string {
  const clipBox = convertBox(box);
  let pathData = '';
  for (const index of rings.listLargeIndexesInBox(box, MIN_AREA_PIXELS * metersPerPixel)) {
    const ring = clipPolygon(simplifyPolyline(rings, index, metersPerPixel), clipBox);
    if (ring.length > 2) pathData += `${formatSubpath(ring)}z`;
  }
  return pathData;
}

export function formatLines(
  lines: Polylines,
  { box, metersPerPixel }: Viewport,
  isIncluded: (polylineIndex: number) => boolean = () => true,
): string {
  const clipBox = convertBox(box);
  let pathData = '';
  for (const index of lines.listLargeIndexesInBox(box, MIN_LINE_PIXELS * metersPerPixel)) {
    if (!isIncluded(index)) continue;
    for (const part of clipPolyline(simplifyPolyline(lines, index, metersPerPixel), clipBox)) {
      pathData += formatSubpath(part);
    }
  }
  return pathData;
}

function simplifyPolyline(polylines: Polylines, index: number, metersPerPixel: number): Position[] {
  const toleranceMeters = TOLERANCE_PIXELS * metersPerPixel;
  // `listSpacedPoints` replaces the library's radial pass, which needs an object for every point.
  const points = polylines.listSpacedPoints(index, toleranceMeters);
  return simplify(points, toleranceMeters, true).map(({ x, y }) => [x, y]);
}

function convertBox({ minX, minY, maxX, maxY }: Box): ClipBox {
  return [minX, minY, maxX, maxY];
}

/** Whole metres, each relative to the point before. */
function formatSubpath(positions: Position[]): string {
  const offsets: number[] = [];
  let previousX = 0;
  let previousY = 0;
  for (const position of positions) {
    const x = Math.round(position[0]);
    const y = Math.round(position[1]);
    offsets.push(x - previousX, y - previousY);
    previousX = x;
    previousY = y;
  }
  return `M${offsets[0]} ${offsets[1]}l${offsets.slice(2).join(' ')}`;
}
