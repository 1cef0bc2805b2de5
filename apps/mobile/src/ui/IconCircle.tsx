import { StyleSheet, View } from 'react-native';

import { radius, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

const GLYPH_RATIO = 0.45;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 44,
  shape = 'circle',
}: IconCircleProps) {
  const { foreground, background } = useTheme().tones[tone];
  const borderRadius = shape === 'circle' ? radius.full : radius.card;

  return (
    <View
      style={[
        styles.container,
        { width: size, height: size, borderRadius, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={size * GLYPH_RATIO} color={foreground} isScaledWithText={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
