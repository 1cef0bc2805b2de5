import { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { getMidpoint } from '../pan-zoom/geometry';
import { formatPolylinePath } from '../pan-zoom/svgPaths';
import type { MarkerShape } from './layout';
import { MarkerShapes } from './MarkerShapes';

interface StepFreeMarkersProps {
  level: 'full' | 'partial';
  markers: { shapes: MarkerShape[]; radius: number }[];
  hasSymbol: boolean;
}

// The head, the body and the wheel, in commands relative to the marker's centre.
const WHEELCHAIR_PATH =
  'm-1.1 -5.2a.65 .65 0 1 1 .1 0m-.1 2.2l.4 4.2h4.1l1.9 3.9m-6.1 -6.4h3.4m-6 .2a3.9 3.9 0 1 0 5.6 4.7';
const SYMBOL_STROKE_WIDTH = 1.5;
const DOT_HOLE_RATIO = 0.55;

/** Solid markers where every platform is step-free, and hollow ones where some are. */
export function StepFreeMarkers({ level, markers, hasSymbol }: StepFreeMarkersProps) {
  const { colors } = useTheme();
  const symbolPath = markers
    .flatMap(({ shapes }) => shapes)
    .map((shape) => formatPolylinePath([getMidpoint(shape)]) + WHEELCHAIR_PATH)
    .join('');
  return (
    <>
      <MarkerShapes markers={markers.map((marker) => ({ ...marker, color: colors.primary }))} />
      {level === 'partial' && (
        <MarkerShapes
          markers={markers.map(({ shapes, radius }) => ({
            shapes,
            radius: hasSymbol ? radius - SYMBOL_STROKE_WIDTH : radius * DOT_HOLE_RATIO,
            color: colors.background,
          }))}
        />
      )}
      {hasSymbol && (
        <Path
          d={symbolPath}
          stroke={level === 'full' ? colors.onPrimary : colors.primary}
          strokeWidth={SYMBOL_STROKE_WIDTH}
        />
      )}
    </>
  );
}
