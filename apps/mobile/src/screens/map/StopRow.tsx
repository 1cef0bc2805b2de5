import { formatLondonTime, type Arrival, type Location } from '@alight/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { listReachableArrivals } from '../../components/arrivals/arrivalGroups';
import { describeArrival } from '../../components/arrivals/arrivalText';
import { ArrivalTime } from '../../components/arrivals/ArrivalTime';
import { joinDetails, joinSpokenSentences } from '../../components/joinParts';
import { LineBadge } from '../../components/LineBadge';
import { useArrivals, type ArrivalsState } from '../../queries/useArrivals';
import { spacing, useIsLargeText } from '../../theme';
import { ListRow, Pill, Skeleton, Text, WrapRow, type ListRowProps } from '../../ui';
import { findNoDeparturesNote } from './findNoDeparturesNote';
import { useStopWarnings } from './useStopWarnings';

export type ListedStop = Pick<Location, 'id' | 'type' | 'name' | 'description'> & {
  walkMin?: number;
};

const DEPARTURE_COUNT = 2;

function findArrivalsNote(state: ArrivalsState): string | undefined {
  const { arrivals, updatedAt, isStale } = state;
  if (arrivals.length === 0) return findNoDeparturesNote(state)?.message;
  return isStale && updatedAt ? `Last updated ${formatLondonTime(updatedAt)}` : undefined;
}

function DepartureLine({ arrival }: { arrival: Arrival }) {
  const isLargeText = useIsLargeText();
  const destination = (
    <Text variant="callout" style={!isLargeText && styles.destination}>
      {arrival.destination}
      {!arrival.isLive && (
        <Text variant="caption" color="textSecondary">
          {' Scheduled'}
        </Text>
      )}
    </Text>
  );

  return isLargeText ? (
    <View style={styles.stackedDeparture}>
      <WrapRow style={styles.badgeAndTime}>
        <LineBadge lineId={arrival.lineId} />
        <ArrivalTime arrival={arrival} />
      </WrapRow>
      {destination}
    </View>
  ) : (
    <View style={styles.departure}>
      <View style={styles.badge}>
        <LineBadge lineId={arrival.lineId} />
      </View>
      {destination}
      <ArrivalTime arrival={arrival} />
    </View>
  );
}

function DeparturesSkeleton() {
  return Array.from({ length: DEPARTURE_COUNT }, (_, index) => (
    <View key={index} style={styles.departure}>
      <Skeleton width="100%" height={16} />
    </View>
  ));
}

function DeparturesRow({ stop, ...rowProps }: ListRowProps & { stop: ListedStop }) {
  const state = useArrivals(stop.id);
  const arrivals = listReachableArrivals(state.arrivals, stop.walkMin).slice(0, DEPARTURE_COUNT);
  const note = findArrivalsNote(state);
  const findStopWarning = useStopWarnings();
  const warning = findStopWarning(stop.id);
  const phrases = [
    rowProps.title,
    warning?.title,
    rowProps.subtitle,
    ...arrivals.map(describeArrival),
    note,
  ];

  return (
    <ListRow {...rowProps} accessibilityLabel={joinSpokenSentences(phrases)}>
      {warning && <Pill tone={warning.tone} icon={warning.icon} label={warning.title} />}
      {arrivals.length === 0 && !note && <DeparturesSkeleton />}
      {arrivals.map((arrival, index) => (
        <DepartureLine key={index} arrival={arrival} />
      ))}
      {note && <Text variant="caption">{note}</Text>}
    </ListRow>
  );
}

/** A station or bus stop and its next departures, which it polls only while `isVisible`. */
export function StopRow({ stop, isVisible }: { stop: ListedStop; isVisible: boolean }) {
  const navigation = useNavigation();
  const rowProps = {
    title: stop.name,
    subtitle: joinDetails([
      stop.walkMin !== undefined && `${stop.walkMin} min walk`,
      stop.description,
    ]),
    hasChevron: false,
    onPress: () =>
      stop.type === 'station'
        ? navigation.navigate('Station', { stationId: stop.id })
        : navigation.navigate('BusStop', { stopId: stop.id }),
  };

  if (isVisible) return <DeparturesRow stop={stop} {...rowProps} />;
  return <ListRow {...rowProps} />;
}

const styles = StyleSheet.create({
  departure: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Fits every bus route and most Tube lines, so that their destinations align.
  badge: { minWidth: 72 },
  destination: { flex: 1 },
  stackedDeparture: { gap: spacing.xxs, paddingTop: spacing.sm },
  badgeAndTime: { justifyContent: 'space-between' },
});
