import { formatLineName, type Arrival } from '@alight/core';
import { View } from 'react-native';

import { removeRepeatedHeadways } from '../../components/arrivals/arrivalGroups';
import { describeArrival } from '../../components/arrivals/arrivalText';
import { ArrivalTime } from '../../components/arrivals/ArrivalTime';
import { joinDetails } from '../../components/joinParts';
import { LineBar } from '../../components/LineBar';
import { useArrivals } from '../../queries/useArrivals';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing, useIsLargeText } from '../../theme';
import { Banner, RowGroup, Skeleton, SkeletonGroup, StaleBanner, Text, WrapRow } from '../../ui';
import { findNoDeparturesNote } from './findNoDeparturesNote';

interface NextDeparturesProps {
  stationId: string;
  rowCount: number;
  /** The closure warning then explains an empty list. */
  isStationClosed: boolean;
}

export function NextDepartures({ stationId, rowCount, isStationClosed }: NextDeparturesProps) {
  const state = useArrivals(stationId);
  const { query, updatedAt, isOnline, isStale, isLive } = state;
  const arrivals = removeRepeatedHeadways(state.arrivals).slice(0, rowCount);

  if (arrivals.length === 0) {
    if (isStationClosed) return null;
    const note = findNoDeparturesNote(state);
    if (!note) return <DeparturesSkeleton rowCount={rowCount} />;
    const retryAction = { label: 'Try again', onPress: () => void query.refetch() };
    return (
      <Banner
        {...note}
        action={isOnline && query.isError ? retryAction : undefined}
        isAnnounced={query.isError}
      />
    );
  }

  return (
    <>
      {isStale && updatedAt ? <StaleBanner updatedAt={updatedAt} isOffline={!isOnline} /> : null}
      <RowGroup>
        {arrivals.map((arrival, index) => (
          <DepartureRow key={index} arrival={arrival} isAmongLive={isLive} />
        ))}
      </RowGroup>
    </>
  );
}

function DepartureRow({ arrival, isAmongLive }: { arrival: Arrival; isAmongLive: boolean }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { lineId, destination, isLive } = arrival;
  const time = <ArrivalTime arrival={arrival} />;
  const caption = (
    <Text variant="caption">
      {joinDetails([formatLineName(lineId), isAmongLive && !isLive && 'Scheduled'])}
    </Text>
  );

  return (
    <View accessible accessibilityLabel={describeArrival(arrival)} style={styles.row}>
      <LineBar lineId={lineId} />
      <View style={styles.names}>
        <Text variant="rowTitle">{destination}</Text>
        {isLargeText ? (
          <WrapRow style={styles.captionAndTime}>
            {caption}
            {time}
          </WrapRow>
        ) : (
          caption
        )}
      </View>
      {!isLargeText && time}
    </View>
  );
}

function DeparturesSkeleton({ rowCount }: { rowCount: number }) {
  const styles = useStyles();
  return (
    <SkeletonGroup accessibilityLabel="Loading departures">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width="55%" height={15} />
            <Skeleton width={44} height={15} />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ isNarrow }) => ({
  row: {
    minHeight: isNarrow ? MIN_TOUCH_TARGET + spacing.md : MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  captionAndTime: { width: '100%', justifyContent: 'space-between' },
  names: isNarrow
    ? { flex: 1 }
    : { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
}));
