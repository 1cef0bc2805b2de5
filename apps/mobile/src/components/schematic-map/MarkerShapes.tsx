import { groupItems } from '@alight/core';
import { Path } from 'react-native-svg';

import { formatCapsulePath } from '../pan-zoom/svgPaths';
import type { MarkerShape } from './layout';

interface Marker {
  shapes: MarkerShape[];
  radius: number;
  color: string;
}

/** Native SVG nodes are costly, so markers of one colour and radius share a path. */
export function MarkerShapes({ markers }: { markers: Marker[] }) {
  const markersByStyle = groupItems(markers, ({ color, radius }) => `${color} ${radius}`);
  return [...markersByStyle].map(([key, group]) => {
    const { color, radius } = group[0];
    const path = group
      .flatMap(({ shapes }) => shapes.map(({ start, end }) => formatCapsulePath(start, end)))
      .join('');
    return <Path key={key} testID="map-markers" d={path} stroke={color} strokeWidth={2 * radius} />;
  });
}
