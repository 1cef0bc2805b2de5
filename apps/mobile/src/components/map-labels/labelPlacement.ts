import { containsRect, intersectsRect, type Point, type Rect } from '../pan-zoom/geometry';

export const MIN_LABEL_FONT_SIZE = 11;
export const LABEL_LINE_HEIGHT_RATIO = 1.15;

/** Lengths are points, and `box` is relative to the top left of the label's frame. */
export interface MapLabel {
  id: string;
  lines: string[];
  fontSize: number;
  box: Rect;
  textAlign: 'left' | 'center' | 'right';
  emphasis: 'muted' | 'normal' | 'strong';
}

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

export interface PointLabel extends Pick<MapLabel, 'id' | 'fontSize' | 'emphasis'> {
  name: string;
  point: Point;
  /** The distance from `point` to the nearest edge of the text. */
  offset: number;
}

/** The label on each side of its point and then at each corner, in order of preference. */
export function listLabelAlternatives({ name, point, offset, ...label }: PointLabel): MapLabel[] {
  const lines = wrapName(name);
  const longestLength = Math.max(...lines.map((line) => line.length));
  const width = longestLength * label.fontSize * CHARACTER_WIDTH_RATIO;
  const height = lines.length * label.fontSize * LABEL_LINE_HEIGHT_RATIO;
  const cornerOffset = offset * Math.SQRT1_2;
  const createLabel = (offsetX: number, offsetY: number, textAlign: MapLabel['textAlign']) => ({
    ...label,
    lines,
    textAlign,
    box: { x: point.x + offsetX, y: point.y + offsetY, width, height },
  });
  return [
    createLabel(offset, -height / 2, 'left'),
    createLabel(-offset - width, -height / 2, 'right'),
    createLabel(-width / 2, -offset - height, 'center'),
    createLabel(-width / 2, offset, 'center'),
    createLabel(cornerOffset, -cornerOffset - height, 'left'),
    createLabel(-cornerOffset - width, -cornerOffset - height, 'right'),
    createLabel(cornerOffset, cornerOffset, 'left'),
    createLabel(-cornerOffset - width, cornerOffset, 'right'),
  ];
}

export function isClearOf(box: Rect, obstacles: readonly Rect[]): boolean {
  return !obstacles.some((obstacle) => intersectsRect(box, obstacle));
}

/** Orders alternatives by how few `obstacles` they cover; those outside `visibleRect` come last. */
export function sortByObstruction(
  alternatives: MapLabel[],
  obstacles: readonly Rect[],
  visibleRect: Rect,
): MapLabel[] {
  const getCost = ({ box }: MapLabel) =>
    obstacles.filter((obstacle) => intersectsRect(box, obstacle)).length +
    (containsRect(visibleRect, box) ? 0 : OFF_SCREEN_COST);
  return alternatives
    .map((label) => ({ label, cost: getCost(label) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ label }) => label);
}

/**
 * `candidates` holds each label's alternatives, most important label first. A label takes its first
 * alternative that overlaps no earlier label, and is dropped if it has none.
 */
export function placeLabels(candidates: MapLabel[][]): MapLabel[] {
  const labels: MapLabel[] = [];
  const occupiedBoxes: Rect[] = [];
  for (const alternatives of candidates) {
    const label = alternatives.find(({ box }) => isClearOf(box, occupiedBoxes));
    if (!label) continue;
    labels.push(label);
    occupiedBoxes.push(label.box);
  }
  return labels;
}
