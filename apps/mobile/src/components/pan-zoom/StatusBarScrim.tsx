import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const FADE_HEIGHT = 20;

/** Fades the map out under the status bar, so that the clock stays legible. */
export function StatusBarScrim({ color, width }: { color: string; width: number }) {
  const gradientId = useId();
  const { top } = useSafeAreaInsets();
  const height = top + FADE_HEIGHT;
  return (
    <View style={styles.scrim}>
      <Svg width={Math.ceil(width)} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop
              offset={Math.max(0, top - FADE_HEIGHT / 2) / height}
              stopColor={color}
              stopOpacity={0.95}
            />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
