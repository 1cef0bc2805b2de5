import { RAIL_LINES } from '@alight/core';

import { brandColors, cardGradients, darkColors, lightColors } from '../../src/theme/colors';
import { getContrastRatio } from '../../src/theme/contrast';
import { getLineBadgeColors, getLineStrokeColor } from '../../src/theme/lineColors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'primary', 'success', 'warning', 'error'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ...['primary', 'success', 'warning', 'error'].map((tone) => [tone, `${tone}Container`]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'success'],
  ['onPrimary', 'error'],
  ['onInverseSurface', 'inverseSurface'],
];

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
])('the contrast ratio of %s and %s is %d', (firstColor, secondColor, expectedRatio) => {
  expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5:1', (textColor, surface) => {
    expect(getContrastRatio(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('the outline of a field or switch reaches 3:1', () => {
    expect(getContrastRatio(colors.outlineStrong, colors.surface)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});

test.each(Object.values(cardGradients).flat())('card text on %s reaches 4.5:1', (color) => {
  expect(getContrastRatio(brandColors.foreground, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(RAIL_LINES)('badge text on the $id line reaches 4.5:1', ({ id }) => {
  const { foreground, background } = getLineBadgeColors(id);

  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(['bakerloo', 'windrush'])('the %s badge has white text', (lineId) => {
  expect(getLineBadgeColors(lineId).foreground).toBe('#FFFFFF');
});

test.each(['northern', 'piccadilly', 'metropolitan'])(
  'the %s line reaches 3:1 in the dark theme',
  (lineId) => {
    const strokeColor = getLineStrokeColor(lineId, true);

    expect(getContrastRatio(strokeColor, darkColors.background)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  },
);
