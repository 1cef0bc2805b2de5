import { expandRect, intersectsRect, type Point, type Rect } from '../pan-zoom/geometry';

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
  /** True where the label can cross a line. */
  hasHalo: boolean;
}

/**
 * Moves `label` to each side of `point` and then to each corner, in order of preference. `offset` is
 * the distance from `point` to the nearest edge of the text.
 */
export function listLabelAlternatives(label: MapLabel, point: Point, offset: number): MapLabel[] {
  const { width, height } = label.box;
  const cornerOffset = offset * Math.SQRT1_2;
  const createLabel = (offsetX: number, offsetY: number, textAlign: MapLabel['textAlign']) => ({
    ...label,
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

/**
 * `candidates` holds each label's alternatives, most important label first. A label takes its first
 * alternative that is at least `gap` points from every earlier label, and is dropped if it has none.
 */
export function placeLabels(candidates: MapLabel[][], gap: number): MapLabel[] {
  const labels: MapLabel[] = [];
  const occupiedBoxes: Rect[] = [];
  for (const alternatives of candidates) {
    const label = alternatives.find(({ box }) => isClearOf(box, occupiedBoxes));
    if (!label) continue;
    labels.push(label);
    occupiedBoxes.push(expandRect(label.box, gap));
  }
  return labels;
}
