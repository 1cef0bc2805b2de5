import type { ProjectedPoint } from '@alight/core';
import { getBoundingBox, type Box } from '@alight/routing';
import { clipPolygon, clipPolyline, type ClipBox, type Position } from 'lineclip';
import simplify from 'simplify-js';

const TOLERANCE_PIXELS = 1;
/** The side of the smallest square that is worth filling. */
const MIN_AREA_SIDE_PIXELS = 10;

export interface Viewport {
  box: Box;
  metersPerPixel: number;
}

/** Clipping keeps each ring's direction, so holes stay holes under the nonzero fill rule. */
export function formatRings(rings: ProjectedPoint[][], { box, metersPerPixel }: Viewport): string {
  return rings
    .filter((ring) => measureBoxSide(getBoundingBox(ring)) >= MIN_AREA_SIDE_PIXELS * metersPerPixel)
    .map((ring) => clipPolygon(simplifyPoints(ring, metersPerPixel), convertBox(box)))
    .filter((ring) => ring.length > 2)
    .map((ring) => `${formatSubpath(ring)}z`)
    .join('');
}

export function formatLines(lines: ProjectedPoint[][], { box, metersPerPixel }: Viewport): string {
  return lines
    .flatMap((line) => clipPolyline(simplifyPoints(line, metersPerPixel), convertBox(box)))
    .map(formatSubpath)
    .join('');
}

/** The side of a square with the box's area. */
export function measureBoxSide({ minX, minY, maxX, maxY }: Box): number {
  return Math.sqrt((maxX - minX) * (maxY - minY));
}

function simplifyPoints(points: ProjectedPoint[], metersPerPixel: number): Position[] {
  return simplify(points, TOLERANCE_PIXELS * metersPerPixel).map(({ x, y }) => [x, y]);
}

function convertBox({ minX, minY, maxX, maxY }: Box): ClipBox {
  return [minX, minY, maxX, maxY];
}

/** Whole metres, each relative to the point before. */
function formatSubpath(positions: Position[]): string {
  const rounded = positions.map(([x, y]): Position => [Math.round(x), Math.round(y)]);
  const offsets = rounded.slice(1).map(([x, y], index) => {
    const [previousX, previousY] = rounded[index]!;
    return `${x - previousX} ${y - previousY}`;
  });
  return `M${rounded[0]!.join(' ')}l${offsets.join(' ')}`;
}
