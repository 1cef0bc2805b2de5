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
  const groups = new Map<string, { color: string; radius: number; path: string }>();
  for (const { shapes, radius, color } of markers) {
    const key = `${color} ${radius}`;
    const group = groups.get(key) ?? { color, radius, path: '' };
    group.path += shapes.map(({ start, end }) => formatCapsulePath(start, end)).join('');
    groups.set(key, group);
  }
  return [...groups].map(([key, { color, radius, path }]) => (
    <Path key={key} testID="map-markers" d={path} stroke={color} strokeWidth={2 * radius} />
  ));
}
