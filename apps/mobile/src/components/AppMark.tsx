import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { brandColors } from '../theme';

export function AppMark({ size = 56 }: { size?: number }) {
  const { background, accent, foreground } = brandColors;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={background} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={10}>
        <Path d="M34 61H66" stroke={accent} />
        <Path d="M25 78L45.5 29Q50 19 54.5 29L75 78" stroke={foreground} />
      </G>
      <Circle cx={68} cy={61} r={8.5} fill={background} stroke={foreground} strokeWidth={6} />
    </Svg>
  );
}
