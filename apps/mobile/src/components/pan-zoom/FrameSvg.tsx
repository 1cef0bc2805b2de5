import type { ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

import type { MapFrame } from './mapFrame';

/** The drawing surface of a frame. Its children use map units. */
export function FrameSvg({ frame, children }: { frame: MapFrame; children: ReactNode }) {
  const { x, y, width, height } = frame.region;
  return (
    <Svg {...frame.size} viewBox={`${x} ${y} ${width} ${height}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}
