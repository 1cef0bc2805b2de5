import Svg from 'react-native-svg';

import { StepFreeMarkers } from './schematic-map/StepFreeMarkers';

const RADIUS = 11;
const SIZE = 2 * RADIUS + 1;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const MARKERS = [{ shapes: [{ start: CENTER, end: CENTER }], radius: RADIUS }];

export function StepFreeSymbol({ level }: { level: 'full' | 'partial' }) {
  return (
    <Svg width={SIZE} height={SIZE} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <StepFreeMarkers level={level} markers={MARKERS} hasSymbol />
    </Svg>
  );
}
