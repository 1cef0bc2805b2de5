import Svg from 'react-native-svg';

import { useMapFontScale } from './map-labels/mapFontScale';
import { StepFreeMarkers } from './schematic-map/StepFreeMarkers';

const RADIUS = 11;
const SIZE = 2 * RADIUS + 1;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const MARKERS = [{ shapes: [{ start: CENTER, end: CENTER }], radius: RADIUS }];

export function useStepFreeSymbolSize(): number {
  return Math.round(SIZE * useMapFontScale());
}

export function StepFreeSymbol({ level }: { level: 'full' | 'partial' }) {
  const size = useStepFreeSymbolSize();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${SIZE} ${SIZE}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <StepFreeMarkers level={level} markers={MARKERS} hasSymbol />
    </Svg>
  );
}
