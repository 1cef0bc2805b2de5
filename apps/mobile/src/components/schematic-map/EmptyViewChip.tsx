import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from '../../ui';
import { containsPoint, expandRect, getCenter, getDistance } from '../pan-zoom/geometry';
import { getViewportRegion, type MapFrame } from '../pan-zoom/mapFrame';
import type { LayoutStation } from './layout';

interface EmptyViewChipProps {
  frame: MapFrame;
  stations: LayoutStation[];
  onPress: (stationId: string) => void;
}

// A station this many points from the viewport's edge is cut off or under a control.
const EDGE_MARGIN = { horizontal: 16, vertical: 100 };

/** Offers the closest station when the camera rests on a part of the diagram that has none. */
export function EmptyViewChip({ frame, stations, onPress }: EmptyViewChipProps) {
  const region = expandRect(
    getViewportRegion(frame),
    -EDGE_MARGIN.horizontal / frame.scale,
    -EDGE_MARGIN.vertical / frame.scale,
  );
  if (stations.some(({ position }) => containsPoint(region, position))) return null;

  const center = getCenter(region);
  const { id, name } = stations.reduce((closest, station) =>
    getDistance(station.position, center) < getDistance(closest.position, center)
      ? station
      : closest,
  );
  return (
    <View style={styles.overlay}>
      <Chip variant="floating" icon="map-pin" label={`Show ${name}`} onPress={() => onPress(id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
