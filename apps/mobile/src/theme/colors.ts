export const lightColors = {
  primary: '#1D3FD8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8EDFF',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#F4F4F5',
  textPrimary: '#111111',
  textSecondary: '#5B6270',
  outline: '#E5E7EB',
  outlineStrong: '#8A909C',
  success: '#166534',
  successContainer: '#DCFCE7',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  inverseSurface: '#111111',
  onInverseSurface: '#FFFFFF',
  scrim: '#00000073',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#8FA6FF',
  onPrimary: '#0B0B0F',
  primaryContainer: '#1B2348',
  background: '#0B0B0F',
  surface: '#16171C',
  surfaceVariant: '#24262E',
  textPrimary: '#F5F5F7',
  textSecondary: '#A1A7B3',
  outline: '#30333C',
  outlineStrong: '#666B78',
  success: '#86EFAC',
  successContainer: '#0F2E1B',
  warning: '#FCD34D',
  warningContainer: '#3A2A08',
  error: '#FCA5A5',
  errorContainer: '#3D1414',
  inverseSurface: '#F5F5F7',
  onInverseSurface: '#0B0B0F',
  scrim: '#000000A6',
};

/** The app mark and the payment cards have the same colours in both themes. */
export const brandColors = { background: '#1D3FD8', accent: '#8FA6FF', foreground: '#FFFFFF' };

export const cardGradients = {
  blue: ['#2850F0', '#15279B'],
  teal: ['#0F766E', '#0B4A45'],
  plum: ['#7E2A9E', '#46165E'],
  azure: ['#0369A1', '#0B3F61'],
  graphite: ['#3A3C47', '#1C1D23'],
  grey: ['#666B78', '#464A54'],
} as const;

export type CardGradientName = keyof typeof cardGradients;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';
export type Tones = Record<Tone, { foreground: string; background: string }>;

export function buildTones(colors: Colors): Tones {
  return {
    neutral: { foreground: colors.textPrimary, background: colors.surfaceVariant },
    primary: { foreground: colors.primary, background: colors.primaryContainer },
    success: { foreground: colors.success, background: colors.successContainer },
    warning: { foreground: colors.warning, background: colors.warningContainer },
    error: { foreground: colors.error, background: colors.errorContainer },
  };
}

export function isColorName(color: string): color is ColorName {
  return color in lightColors;
}
