import { useTheme } from '../../theme';
import { MIN_LABEL_FONT_SIZE } from './labelPlacement';

// Above this, labels would not fit between stations at the closest zoom.
const MAX_FONT_SCALE = 2;

/** Placement needs the final size, so labels apply the user's text size themselves. */
export function useMinLabelFontSize(): number {
  const { fontScale } = useTheme();
  return MIN_LABEL_FONT_SIZE * Math.min(MAX_FONT_SCALE, Math.max(1, fontScale));
}
