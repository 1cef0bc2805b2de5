import { StyleSheet, View } from 'react-native';

import { FontScaleLimit, spacing } from '../../theme';
import { Chip } from '../../ui';
import { MAX_MAP_FONT_SCALE } from '../map-labels/mapFontScale';
import {
  containsPoint,
  expandRect,
  getCenter,
  getDistance,
  getNearest,
} from '../pan-zoom/geometry';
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
  const { id, name } = getNearest(stations, ({ position }) => getDistance(position, center));
  return (
    <View style={styles.overlay}>
      <FontScaleLimit maxFontScale={MAX_MAP_FONT_SCALE}>
        <Chip
          variant="floating"
          icon="map-pin"
          label={`Show ${name}`}
          onPress={() => onPress(id)}
        />
      </FontScaleLimit>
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
