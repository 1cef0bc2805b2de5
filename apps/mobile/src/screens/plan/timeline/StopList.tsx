import { formatLondonTime, type RouteRide } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Text } from '../../../ui';
import { TimelineStopMarker } from './TimelineItem';

/** The stops of `ride` between its ends. */
export function StopList({ ride, isApproximate }: { ride: RouteRide; isApproximate: boolean }) {
  return (
    <View style={styles.list}>
      {ride.stops.slice(1, -1).map(({ name, at }, stopIndex) => (
        <View accessible key={stopIndex} style={styles.stop}>
          <TimelineStopMarker />
          <Text variant="callout" style={styles.name}>
            {name}
          </Text>
          {!isApproximate && (
            <Text variant="caption" isTabular>
              {formatLondonTime(at)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingBottom: spacing.xs },
  stop: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
});
