import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { listReachableArrivals } from '../../components/arrivals/arrivalGroups';
import { describeArrival } from '../../components/arrivals/arrivalText';
import { ArrivalTime } from '../../components/arrivals/ArrivalTime';
import { joinDetails, joinSpokenSentences } from '../../components/joinParts';
import { LineBadge } from '../../components/LineBadge';
import { useArrivals } from '../../queries/useArrivals';
import { useCurrentLocation } from '../../queries/useCurrentLocation';
import { useNearbyLocations } from '../../queries/useNearbyLocations';
import { useFavouritesStore } from '../../stores/favouritesStore';
import { MIN_TOUCH_TARGET, spacing, useIsLargeText, useTheme } from '../../theme';
import { Icon, Pressable, Text, useAccessibilityFocus } from '../../ui';
import type { ListedStop } from './StopRow';
import { useStopWarnings } from './useStopWarnings';

interface NearbySheetHeaderProps {
  isExpanded: boolean;
  onPress: () => void;
}

interface FeaturedStopProps {
  ref: Ref<View>;
  stop: ListedStop;
  onPress: () => void;
}

const TITLE = 'Departures';

/** The collapsed sheet's one stop, with its next departure while that is current. */
function FeaturedStop({ ref, stop, onPress }: FeaturedStopProps) {
  const { arrivals, isStale } = useArrivals(stop.id);
  const arrival = isStale ? undefined : listReachableArrivals(arrivals, stop.walkMin)[0];
  const overline = stop.walkMin === undefined ? 'Favourite' : `${stop.walkMin} min walk`;
  const hasNearestPrefix = !useTheme().isNarrow && stop.walkMin !== undefined;

  return (
    <Pressable
      ref={ref}
      accessibilityLabel={joinSpokenSentences([
        TITLE,
        overline,
        stop.name,
        arrival && describeArrival(arrival),
      ])}
      aria-expanded={false}
      onPress={onPress}
      style={styles.header}
    >
      <View style={styles.text}>
        <Text variant="overline">{joinDetails([hasNearestPrefix && 'Nearest', overline])}</Text>
        <Text variant="rowTitle">{stop.name}</Text>
      </View>
      {arrival && (
        <View style={styles.departure}>
          <View style={styles.departureTime}>
            <View style={styles.badge}>
              <LineBadge lineId={arrival.lineId} />
            </View>
            <ArrivalTime arrival={arrival} />
          </View>
          <Text variant="caption" align="right">
            {arrival.isLive ? `to ${arrival.destination.replace(/ via .+/, '')}` : 'Scheduled'}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

export function NearbySheetHeader({ isExpanded, onPress }: NearbySheetHeaderProps) {
  const isLargeText = useIsLargeText();
  const { location, isAvailable } = useCurrentLocation();
  const { data: nearbyStops } = useNearbyLocations(location);
  const favourites = useFavouritesStore((state) => state.favourites);
  const findStopWarning = useStopWarnings();
  const usableStops = (nearbyStops ?? []).filter(({ id }) => !findStopWarning(id));
  const stop =
    usableStops.find(({ type }) => type === 'station') ??
    usableStops[0] ??
    favourites.find(({ id }) => !findStopWarning(id));
  const subtitle = isAvailable ? 'Nearby and favourite stops' : 'Your favourite stops';

  // Expanding and collapsing remove the control that has screen-reader focus, so the header takes it.
  const [hasExpanded, setHasExpanded] = useState(false);
  if (isExpanded && !hasExpanded) setHasExpanded(true);
  const ref = useAccessibilityFocus(hasExpanded ? Number(isExpanded) : undefined);

  if (stop && !isExpanded && !isLargeText)
    return <FeaturedStop ref={ref} stop={stop} onPress={onPress} />;
  return (
    <Pressable
      ref={ref}
      accessibilityLabel={`${TITLE}. ${subtitle}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.header}
    >
      <View style={styles.text}>
        <Text variant="section">{TITLE}</Text>
        {!isLargeText && <Text variant="caption">{subtitle}</Text>}
      </View>
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
  departure: { maxWidth: '48%', alignItems: 'flex-end', gap: spacing.xxs },
  departureTime: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badge: { flexShrink: 1 },
});
