/** Replacements for the line colours that are invisible on the dark background. */
const DARK_STROKE_COLORS = new Map([
  ['northern', '#E4E4E7'],
  ['piccadilly', '#4666FF'],
  ['metropolitan', '#D1308A'],
]);

/** Returns the colour of a line's strokes and bars. A badge keeps `lineColor` in both themes. */
export function getLineStrokeColor(lineId: string, lineColor: string, isDark: boolean): string {
  return isDark ? (DARK_STROKE_COLORS.get(lineId) ?? lineColor) : lineColor;
}
