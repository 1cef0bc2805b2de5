import { useTheme } from '../../theme';
import { MIN_LABEL_FONT_SIZE } from './labelPlacement';

/** Above this font scale, labels and controls would hide the map. Zooming in enlarges labels more. */
export const MAX_MAP_FONT_SCALE = 1.5;

export function useMapFontScale(): number {
  return Math.min(MAX_MAP_FONT_SCALE, Math.max(1, useTheme().fontScale));
}

/** Placement needs the final size, so labels apply the user's text size themselves. */
export function useMinLabelFontSize(): number {
  return MIN_LABEL_FONT_SIZE * useMapFontScale();
}
