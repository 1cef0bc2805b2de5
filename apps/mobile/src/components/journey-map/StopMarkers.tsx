import { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { formatCapsulePath } from '../pan-zoom/svgPaths';
import type { RouteMarker } from './routeShape';

interface StopMarkersProps {
  stops: RouteMarker[];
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

  const path = stops.map(({ point, endPoint }) => formatCapsulePath(point, endPoint)).join('');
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
