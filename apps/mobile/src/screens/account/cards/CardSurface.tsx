import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import {
  brandColors,
  cardGradients,
  radius,
  spacing,
  useTheme,
  type CardGradientName,
} from '../../../theme';
import { Icon, Text, type IconName, type TextProps } from '../../../ui';

export const CARD_MIN_HEIGHTS = { compact: 150, regular: 176 };

interface CardSurfaceProps {
  gradient: CardGradientName;
  title: string;
  icon?: IconName;
  size?: keyof typeof CARD_MIN_HEIGHTS;
  children: ReactNode;
}

export function CardSurface({
  gradient,
  title,
  icon,
  size = 'regular',
  children,
}: CardSurfaceProps) {
  const { isNarrow } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = cardGradients[gradient];

  return (
    <View style={[styles.card, { minHeight: CARD_MIN_HEIGHTS[size], backgroundColor: endColor }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset={0} stopColor={startColor} />
              <Stop offset={1} stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
        {!isNarrow && (
          <Svg width={220} height={100} style={styles.artwork}>
            <G opacity={0.12} fill="none" stroke={brandColors.foreground} strokeWidth={14}>
              <Path d="M10 110L78 42Q88 32 102 32H138" />
              <Circle cx={160} cy={32} r={22} />
            </G>
          </Svg>
        )}
      </View>
      <View style={styles.header}>
        <CardText variant="rowTitle" style={styles.title}>
          {title}
        </CardText>
        {icon && <Icon name={icon} size={24} color={brandColors.foreground} />}
      </View>
      {children}
    </View>
  );
}

export function CardText({ style, ...textProps }: TextProps) {
  return <Text {...textProps} style={[styles.text, style]} />;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: 18,
    overflow: 'hidden',
    borderRadius: radius.paymentCard,
  },
  artwork: { position: 'absolute', right: 0, bottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  text: { color: brandColors.foreground },
});
