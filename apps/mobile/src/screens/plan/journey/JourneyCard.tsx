import { formatDistance, isRideLeg, type Journey, type RideLeg } from '@alight/core';
import { View } from 'react-native';

import { formatCount } from '../../../components/formatCount';
import { joinDetails, joinSpokenParts } from '../../../components/joinParts';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { createThemedStyles, spacing } from '../../../theme';
import { Card, Figure, Text, WrapRow } from '../../../ui';
import { listJourneyPills } from './journeyPills';
import {
  describeLegs,
  formatChanges,
  formatClockTime,
  formatFare,
  formatHeadway,
  formatOtherDay,
  formatTimeRange,
} from './journeyText';
import { LegBadges } from './LegBadges';
import { PillRow } from './PillRow';

function formatStreetDistance({ legs }: Journey): string {
  return formatDistance(
    legs.reduce((sum, leg) => sum + (isRideLeg(leg) ? 0 : leg.distanceMeters), 0),
  );
}

/** It sets how often the whole journey can be made. A ride with no headway is infrequent. */
function findLeastFrequentRide({ legs }: Journey): RideLeg | undefined {
  const getHeadwayMin = (ride: RideLeg) => ride.headwayMin ?? Number.MAX_SAFE_INTEGER;
  return legs
    .filter(isRideLeg)
    .sort((first, second) => getHeadwayMin(second) - getHeadwayMin(first))[0];
}

export function JourneyCard({
  planned,
  onPress,
}: {
  planned: PlannedJourney;
  onPress: () => void;
}) {
  const styles = useStyles();
  const { journey, when, plannedAtMs } = planned;
  const headway = formatHeadway(findLeastFrequentRide(journey));
  const pills = listJourneyPills(journey);
  const changes = formatChanges(journey) ?? formatStreetDistance(journey);
  const fare = formatFare(journey) ?? 'Fare not known';
  // A chosen date is already shown on the form.
  const day = when ? undefined : formatOtherDay(journey.departAt, plannedAtMs);
  const accessibilityLabel = joinSpokenParts([
    formatCount(journey.durationMin, 'minute'),
    describeLegs(journey.legs),
    day,
    `leave ${formatClockTime(journey.departAt, journey.isApproximate)}`,
    `arrive ${formatClockTime(journey.arriveAt, journey.isApproximate)}`,
    headway,
    changes,
    fare,
    ...pills.map((pill) => pill.label),
  ]);

  return (
    <Card
      testID="journey-card"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.summary}>
        <LegBadges legs={journey.legs} />
        <View style={styles.duration}>
          <Figure value={journey.durationMin} unit="min" size="large" />
        </View>
      </View>
      <View style={styles.details}>
        <WrapRow gap={spacing.xxs} columnGap={spacing.sm} style={styles.times}>
          <Text variant="bodyStrong" isTabular>
            {joinDetails([day, formatTimeRange(journey)])}
          </Text>
          <Text variant={journey.farePence === null ? 'caption' : 'bodyStrong'} isTabular>
            {fare}
          </Text>
        </WrapRow>
        <Text variant="caption">{joinDetails([changes, headway])}</Text>
      </View>
      <PillRow pills={pills} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: { paddingVertical: 14 },
  summary: {
    flexDirection: isLargeText ? 'column-reverse' : 'row',
    alignItems: isLargeText ? 'stretch' : 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // The margin centres the figure on the first row of badges.
  duration: { flexShrink: 0, marginTop: -3 },
  details: { gap: spacing.xxs },
  times: { alignItems: 'baseline', justifyContent: 'space-between' },
}));
