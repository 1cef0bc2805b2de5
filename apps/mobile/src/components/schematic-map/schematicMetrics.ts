import { LAYOUT_STYLE, type LayoutStation } from './layout';

export const MAX_SCHEMATIC_SCALE = 2;
/** From this scale the layout's own labels are at least 11 pt, so all of them fit. */
export const FULL_DETAIL_SCALE = 0.85;
/** Below this scale, a symbol inside a marker would be too small to read. */
export const MIN_SYMBOL_SCALE = 0.55;

const MIN_LINE_WIDTH_POINTS = 1.9;
const STEP_FREE_SYMBOL_RADIUS = 11;
const STEP_FREE_DOT_RADIUS = 9;
const MIN_SCALES_BY_PRIORITY: Record<number, number> = { 1: 0, 2: 0.28, 3: 0.42 };

/** The factor by which strokes and markers are enlarged to stay visible when zoomed far out. */
export function getMagnification(scale: number): number {
  return Math.max(1, MIN_LINE_WIDTH_POINTS / (LAYOUT_STYLE.lineWidth * scale));
}

function getStepFreeRadius(scale: number): number {
  if (scale >= MIN_SYMBOL_SCALE) return STEP_FREE_SYMBOL_RADIUS;
  return STEP_FREE_DOT_RADIUS * getMagnification(scale);
}

/** In map units. */
export function getMarkerRadius(station: LayoutStation, scale: number, isStepFreeMode: boolean) {
  return isStepFreeMode ? Math.max(station.radius, getStepFreeRadius(scale)) : station.radius;
}

export function isProminentAtScale({ label }: LayoutStation, scale: number): boolean {
  return scale >= (MIN_SCALES_BY_PRIORITY[label.priority] ?? FULL_DETAIL_SCALE);
}
