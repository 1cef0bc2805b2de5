import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, card: 12, paymentCard: 16, sheet: 20, full: 999 } as const;

export const motion = { shortMs: 150, longMs: 250 } as const;

export const MIN_TOUCH_TARGET = 44;
export const MIN_CONTROL_HEIGHT = 48;

/** Outlines a raised surface in the dark theme, where its shadow is invisible. */
const EDGE_HIGHLIGHT = '0 0 0 1px rgba(255, 255, 255, 0.16)';

export const shadows = {
  floating: { boxShadow: `0 2px 10px rgba(0, 0, 0, 0.16), ${EDGE_HIGHLIGHT}` },
  sheet: { boxShadow: `0 -2px 16px rgba(0, 0, 0, 0.14), ${EDGE_HIGHLIGHT}` },
} as const satisfies Record<string, ViewStyle>;

export const typography = {
  display: { fontSize: 56, lineHeight: 64, fontWeight: '800', letterSpacing: -1.5 },
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 29, fontWeight: '700', letterSpacing: -0.4 },
  figure: { fontSize: 22, lineHeight: 27, fontWeight: '800', letterSpacing: -0.3 },
  section: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.3 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  callout: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/**
 * Large variants scale less than body text, as in Dynamic Type and Android's non-linear scaling,
 * so that one long word of a title fits a 320 pt screen. The other variants have no limit.
 */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  largeTitle: 1.5,
  title: 1.6,
  figure: 1.8,
  section: 1.8,
};
