import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../theme';

const DOT_SIZE = 4;
const DOT_INTERVAL = 7.5;
// The native renderers do not recompute a percentage on resize, so the view clips a longer line.
const LINE_LENGTH = 10_000;

/** A vertical dotted line that fills its parent. */
export function DottedTrack() {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Line
        x1="50%"
        x2="50%"
        y1={DOT_INTERVAL / 2}
        y2={LINE_LENGTH}
        stroke={useTheme().colors.outlineStrong}
        strokeWidth={DOT_SIZE}
        strokeLinecap="round"
        strokeDasharray={[0.1, DOT_INTERVAL]}
      />
    </Svg>
  );
}
