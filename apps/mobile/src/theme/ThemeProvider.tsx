import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, useColorScheme, useWindowDimensions } from 'react-native';

import { buildTones, darkColors, lightColors, type Colors, type Tones } from './colors';
import { MotionProvider } from './MotionProvider';

/** Rows stack when the window's width, divided by the font scale, is below this many points. */
const MIN_UNSTACKED_WIDTH = 290;
/** Layouts drop decoration when the same quotient is below this many points. */
const MIN_REGULAR_WIDTH = 340;

export interface Theme {
  colors: Colors;
  tones: Tones;
  isDark: boolean;
  /** The in-app multiplier. React Native applies the system's font scale on top of it. */
  textScale: number;
  /** The system's font scale multiplied by `textScale`. */
  fontScale: number;
  isLargeText: boolean;
  /** True on the smallest phones, and whenever `isLargeText` is. */
  isNarrow: boolean;
}

const ThemeContext = createContext<Theme | undefined>(undefined);

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ appearance, textScale, children }: ThemeProviderProps) {
  const systemColorScheme = useColorScheme();
  const { width, fontScale: systemFontScale } = useWindowDimensions();

  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const fontScale = systemFontScale * textScale;
  const isLargeText = width / fontScale < MIN_UNSTACKED_WIDTH;
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;

  // Pickers, share sheets and scroll indicators follow the native colour scheme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  const theme = useMemo(() => {
    const colors = isDark ? darkColors : lightColors;
    return {
      colors,
      tones: buildTones(colors),
      isDark,
      textScale,
      fontScale,
      isLargeText,
      isNarrow,
    };
  }, [isDark, textScale, fontScale, isLargeText, isNarrow]);

  return (
    <ThemeContext value={theme}>
      <MotionProvider>{children}</MotionProvider>
    </ThemeContext>
  );
}

/** Limits the theme's font scale for `children`, such as controls that would otherwise cover a map. */
export function FontScaleLimit({
  maxFontScale,
  children,
}: {
  maxFontScale: number;
  children: ReactNode;
}) {
  const theme = useTheme();
  const limitedTheme = useMemo(() => {
    const fontScale = Math.min(theme.fontScale, maxFontScale);
    return { ...theme, fontScale, textScale: (theme.textScale * fontScale) / theme.fontScale };
  }, [theme, maxFontScale]);

  return <ThemeContext value={limitedTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires a ThemeProvider ancestor');
  }
  return theme;
}

/** Returns true when text is too large for a row's parts to fit side by side. */
export function useIsLargeText(): boolean {
  return useTheme().isLargeText;
}
