import { getLineInfo } from '@alight/core';

import { getContrastingTextColor } from './contrast';

/** Replacements for the line colours that are invisible on the dark background. */
const DARK_STROKE_COLORS = new Map([
  ['northern', '#E4E4E7'],
  ['piccadilly', '#4666FF'],
  ['metropolitan', '#D1308A'],
]);

/** Shades of the mid-tone line colours, on which neither black nor white text is clear. */
const BADGE_COLORS = new Map([
  ['bakerloo', '#9C5400'],
  ['jubilee', '#A5ADB2'],
  ['windrush', '#CF1800'],
]);

/** Returns the colour of a line's strokes and bars. */
export function getLineStrokeColor(lineId: string, isDark: boolean): string {
  const { colour } = getLineInfo(lineId);
  return isDark ? (DARK_STROKE_COLORS.get(lineId) ?? colour) : colour;
}

/** A badge has the same colours in both themes. */
export function getLineBadgeColors(lineId: string) {
  const background = BADGE_COLORS.get(lineId) ?? getLineInfo(lineId).colour;
  return {
    background,
    foreground: getContrastingTextColor(background),
    isOutlinedInDark: DARK_STROKE_COLORS.has(lineId),
  };
}
