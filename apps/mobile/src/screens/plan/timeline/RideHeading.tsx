import { formatLineName, type RouteRide } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { joinDetails, joinSpokenParts } from '../../../components/joinParts';
import { LineBadge } from '../../../components/LineBadge';
import { spacing } from '../../../theme';
import { Text, WrapRow } from '../../../ui';
import { listDepartureDetails } from '../journey/journeyText';

export function RideHeading({ ride, isApproximate }: { ride: RouteRide; isApproximate: boolean }) {
  const { lineId, towards } = ride;
  const direction = `towards ${towards}`;
  const details = listDepartureDetails(ride, isApproximate);
  return (
    <View
      accessible
      accessibilityLabel={joinSpokenParts([`${formatLineName(lineId)} ${direction}`, ...details])}
      style={styles.heading}
    >
      <WrapRow gap={spacing.xs} style={styles.line}>
        <LineBadge lineId={lineId} />
        <Text style={styles.direction}>{direction}</Text>
      </WrapRow>
      <Text variant="caption">{joinDetails(details)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  line: { columnGap: spacing.sm },
  direction: { flexShrink: 1 },
});
