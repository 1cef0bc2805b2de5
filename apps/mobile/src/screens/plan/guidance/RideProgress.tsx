import { getEpochMs, type RideLeg } from '@alight/core';
import { View } from 'react-native';

import { createThemedStyles, getLineStrokeColor, radius, spacing, useTheme } from '../../../theme';
import { Text } from '../../../ui';

const MARKER_SIZE = 14;
const TRACK_WIDTH = 4;

/** The stops of a ride that are still ahead at `planTimeMs`; always includes the last one. */
export function listRemainingStops({ stops }: RideLeg, planTimeMs: number): RideLeg['stops'] {
  return stops.slice(1).filter((stop) => stop === stops.at(-1) || getEpochMs(stop.at) > planTimeMs);
}

export function RideProgress({ lineId, stops }: Pick<RideLeg, 'lineId' | 'stops'>) {
  const styles = useStyles();
  const color = getLineStrokeColor(lineId, useTheme().isDark);
  return (
    <View accessible accessibilityLabel={`Calling at ${stops.map((stop) => stop.name).join(', ')}`}>
      {stops.map(({ id, name, at }, stopIndex) => {
        const isLast = stopIndex === stops.length - 1;
        return (
          <View key={`${id} ${at}`} style={styles.stop}>
            <View style={[styles.track, { backgroundColor: color }, isLast && styles.lastTrack]} />
            <View
              style={[styles.marker, { borderColor: color }, isLast && { backgroundColor: color }]}
            />
            <Text variant={isLast ? 'bodyStrong' : 'body'} style={styles.name}>
              {name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: (MARKER_SIZE - TRACK_WIDTH) / 2,
    width: TRACK_WIDTH,
  },
  lastTrack: { bottom: '50%' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.full,
    borderWidth: 3,
    backgroundColor: colors.surface,
  },
  name: { flex: 1 },
}));
