import { formatLineName, type RouteRide } from '@alight/core';
import { View } from 'react-native';

import { joinDetails, joinSpokenParts } from '../../../components/joinParts';
import { LineBadge } from '../../../components/LineBadge';
import { createThemedStyles, spacing } from '../../../theme';
import { Text, WrapRow } from '../../../ui';
import { listDepartureDetails } from '../journey/journeyText';

export function RideHeading({ ride, isApproximate }: { ride: RouteRide; isApproximate: boolean }) {
  const { lineId, towards } = ride;
  const direction = `towards ${towards}`;
  const details = listDepartureDetails(ride, isApproximate);
  const styles = useStyles();

  return (
    <View
      accessible
      accessibilityLabel={joinSpokenParts([`${formatLineName(lineId)} ${direction}`, ...details])}
      style={styles.heading}
    >
      <WrapRow gap={spacing.xs} columnGap={spacing.sm} style={styles.line}>
        <LineBadge lineId={lineId} />
        <Text style={styles.direction}>{direction}</Text>
      </WrapRow>
      <Text variant="caption">{joinDetails(details)}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  heading: { gap: spacing.xs },
  line: { alignItems: 'flex-start' },
  // With less width than this beside the badge, it moves below the badge.
  direction: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * fontScale },
}));
