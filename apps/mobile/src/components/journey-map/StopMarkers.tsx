import { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import type { Point } from '../pan-zoom/geometry';
import { formatCapsulePath } from '../pan-zoom/svgPaths';

interface StopMarkersProps {
  stops: { point: Point }[];
  scale: number;
  /** In points, as is `ringWidth`. */
  radius: number;
  ringWidth: number;
  ringColor?: string;
  fillColor?: string;
}

export function StopMarkers({
  stops,
  scale,
  radius,
  ringWidth,
  ringColor,
  fillColor,
}: StopMarkersProps) {
  const { colors } = useTheme();
  if (stops.length === 0) return null;

  const path = stops.map(({ point }) => formatCapsulePath(point)).join('');
  return (
    <>
      <Path d={path} stroke={ringColor ?? colors.textPrimary} strokeWidth={(2 * radius) / scale} />
      <Path
        d={path}
        stroke={fillColor ?? colors.background}
        strokeWidth={(2 * (radius - ringWidth)) / scale}
      />
    </>
  );
}
