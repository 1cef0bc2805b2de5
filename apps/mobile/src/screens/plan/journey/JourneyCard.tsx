import { formatDistance, formatLondonTime, isRideLeg, type Journey } from '@alight/core';
import { View } from 'react-native';

import { formatCount } from '../../../components/formatCount';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { createThemedStyles, spacing } from '../../../theme';
import { Card, Figure, Pill, Text, WrapRow } from '../../../ui';
import { joinDetails, joinSpokenParts } from './joinParts';
import { listJourneyPills } from './journeyPills';
import {
  describeLegs,
  formatChanges,
  formatClockTime,
  formatFare,
  formatOtherDay,
  formatTimeRange,
} from './journeyText';
import { LegBadges } from './LegBadges';

function formatStreetDistance({ legs }: Journey): string {
  return formatDistance(
    legs.reduce((sum, leg) => sum + (isRideLeg(leg) ? 0 : leg.distanceMeters), 0),
  );
}

function formatHeadway({ legs }: Journey): string | undefined {
  const headwayMin = legs.find(isRideLeg)?.headwayMin;
  return headwayMin ? `Every ${headwayMin} min` : undefined;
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
  const headway = formatHeadway(journey);
  const pills = listJourneyPills(journey);
  const details = [formatChanges(journey) ?? formatStreetDistance(journey), formatFare(journey)];
  // A chosen date is already shown on the form.
  const day = when ? undefined : formatOtherDay(journey.departAt, plannedAtMs);
  const accessibilityLabel = joinSpokenParts([
    formatCount(journey.durationMin, 'minute'),
    describeLegs(journey.legs),
    day,
    `leave ${formatClockTime(journey.departAt, journey.isApproximate)}`,
    `arrive ${formatClockTime(journey.arriveAt, journey.isApproximate)}`,
    headway,
    ...details,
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
      <WrapRow gap={spacing.xs} style={styles.times}>
        <Text variant="bodyStrong" isTabular>
          {joinDetails([
            day,
            headway ? `Arrive ~${formatLondonTime(journey.arriveAt)}` : formatTimeRange(journey),
          ])}
          {headway && <Text variant="caption" color="textSecondary">{`  ${headway}`}</Text>}
        </Text>
        <Text variant="caption" isTabular>
          {joinDetails(details)}
        </Text>
      </WrapRow>
      {pills.length > 0 && (
        <WrapRow gap={6}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </WrapRow>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  card: { paddingVertical: 14 },
  summary: {
    flexDirection: isLargeText ? 'column-reverse' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  duration: { flexShrink: 0, alignSelf: 'flex-start' },
  times: { justifyContent: 'space-between' },
}));
