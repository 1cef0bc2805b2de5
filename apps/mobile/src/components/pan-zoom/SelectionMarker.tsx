import { View } from 'react-native';

import { createThemedStyles, radius as cornerRadius } from '../../theme';
import { createSquare, type Point } from './geometry';
import { getBoxStyle, projectToFrame, type MapFrame } from './mapFrame';

interface SelectionMarkerProps {
  frame: MapFrame;
  /** In map units. */
  point: Point;
  /** In points. */
  radius: number;
}

const RING_WIDTH = 3;
const HALO_WIDTH = 9;
const HALO_ALPHA = '33';

export function SelectionMarker({ frame, point, radius }: SelectionMarkerProps) {
  const styles = useStyles();
  const box = createSquare(projectToFrame(point, frame), 2 * (radius + HALO_WIDTH) + RING_WIDTH);
  return (
    <View testID="map-selection" style={[styles.halo, getBoxStyle(box)]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    padding: HALO_WIDTH,
    borderRadius: cornerRadius.full,
    backgroundColor: colors.primary + HALO_ALPHA,
  },
  dot: {
    flex: 1,
    borderRadius: cornerRadius.full,
    borderWidth: RING_WIDTH,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
