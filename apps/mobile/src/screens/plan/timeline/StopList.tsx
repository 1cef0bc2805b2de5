import { formatLondonTime, type RouteRide } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Text } from '../../../ui';

/** The stops of `ride` after the one where it is boarded. */
export function StopList({ ride, isApproximate }: { ride: RouteRide; isApproximate: boolean }) {
  return (
    <View style={styles.list}>
      {ride.stops.slice(1).map(({ name, at }, stopIndex) => (
        <View accessible key={stopIndex} style={styles.stop}>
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
