import { createContext, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { maxFontScales, typography, useTheme, type ColorName, type TextVariant } from '../theme';
import { adjustLineBreaks } from './adjustLineBreaks';

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

/** Above this, words that are joined by no-break spaces can be wider than a line. */
const MAX_NO_BREAK_FONT_SCALE = 2;

const IsNestedContext = createContext(false);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  isTabular?: boolean;
}

/** A nested `Text` inherits the `variant` and `color` that it does not set. */
export function Text({
  variant,
  color,
  align,
  isTabular,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors, fontScale, textScale } = useTheme();
  const isNested = use(IsNestedContext);

  const ownVariant = variant ?? (isNested ? undefined : 'body');
  const ownColor = color ?? (isNested ? undefined : getDefaultColor(variant));
  const font = ownVariant && getScaledFont(ownVariant, textScale);

  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={font?.maxSystemScale}
        {...textProps}
        style={[
          font?.style,
          ownColor && { color: colors[ownColor] },
          align && { textAlign: align },
          (isTabular ?? variant === 'figure') && TABULAR_STYLE,
          style,
        ]}
      >
        {typeof children === 'string' && fontScale <= MAX_NO_BREAK_FONT_SCALE
          ? adjustLineBreaks(children)
          : children}
      </NativeText>
    </IsNestedContext>
  );
}

function getDefaultColor(variant: TextVariant | undefined): ColorName {
  return variant === 'caption' || variant === 'overline' ? 'textSecondary' : 'textPrimary';
}

function getScaledFont(variant: TextVariant, textScale: number) {
  const baseStyle = typography[variant];
  const maxScale = maxFontScales[variant];
  const scale = Math.min(textScale, maxScale ?? Infinity);
  return {
    style: {
      ...baseStyle,
      fontSize: baseStyle.fontSize * scale,
      lineHeight: baseStyle.lineHeight * scale,
    },
    maxSystemScale: maxScale && maxScale / scale,
  };
}
