import { getLineInfo, isRailLine, type Arrival } from '@alight/core';
import { View } from 'react-native';

import { useArrivals } from '../../queries/useArrivals';
import { createThemedStyles, spacing } from '../../theme';
import { RowGroup, StaleBanner, Text } from '../../ui';
import { joinDetails } from '../joinParts';
import { LineBar } from '../LineBar';
import { removeRepeatedHeadways } from './arrivalGroups';
import { ArrivalsPlaceholder } from './ArrivalsPlaceholder';
import { describeArrival } from './arrivalText';
import { ArrivalTime } from './ArrivalTime';
import { RouteBadge } from './RouteBadge';

export function NextDepartures({ stopId, rowCount = 3 }: { stopId: string; rowCount?: number }) {
  const styles = useStyles();
  const state = useArrivals(stopId);
  const arrivals = removeRepeatedHeadways(state.arrivals).slice(0, rowCount);
  if (arrivals.length === 0) return <ArrivalsPlaceholder state={state} rowCount={rowCount} />;

  return (
    <View style={styles.list}>
      {state.isStale && state.updatedAt ? (
        <StaleBanner updatedAt={state.updatedAt} isOffline={!state.isOnline} />
      ) : null}
      <RowGroup>
        {arrivals.map((arrival, index) => (
          <DepartureRow key={index} arrival={arrival} isAmongLive={state.isLive} />
        ))}
      </RowGroup>
    </View>
  );
}

function DepartureRow({ arrival, isAmongLive }: { arrival: Arrival; isAmongLive: boolean }) {
  const styles = useStyles();
  const { lineId, destination, isLive } = arrival;
  const isRail = isRailLine(lineId);
  const caption = joinDetails([
    isRail && getLineInfo(lineId).name,
    isAmongLive && !isLive && 'Scheduled',
  ]);

  return (
    <View accessible accessibilityLabel={describeArrival(arrival)} style={styles.row}>
      {isRail ? <LineBar lineId={lineId} /> : <RouteBadge lineId={lineId} />}
      <View style={styles.content}>
        <View style={styles.names}>
          <Text variant="rowTitle">{destination}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        <ArrivalTime arrival={arrival} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  content: isLargeText
    ? { flex: 1, gap: spacing.xs }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: isLargeText
    ? {}
    : { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
}));
