import { MS_PER_MINUTE } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { LIFT_ICON } from '../../../components/accessIcons';
import { joinSpokenParts } from '../../../components/joinParts';
import { useNow } from '../../../queries/useNow';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { spacing } from '../../../theme';
import { Card, Icon, Text, WrapRow } from '../../../ui';
import { listBlockingDisruptions, listDisruptions, needsLiftStatus } from '../journey/disruptions';
import { findAccessPill, findDisruptionPill, type JourneyPill } from '../journey/journeyPills';
import { describeLegs, formatJourneyTitle } from '../journey/journeyText';
import { LegBadges } from '../journey/LegBadges';
import { PillRow } from '../journey/PillRow';
import { retimePastJourney } from '../journey/retimeJourney';
import { useLiveJourney, type LiveJourney } from '../journey/useLiveJourney';
import { useOpenJourney } from '../journey/useOpenJourney';

function findUnknownStatusPill(live: LiveJourney): JourneyPill | undefined {
  if (live.isStale || live.isServiceStatusMissing)
    return { label: 'Status unavailable', icon: 'help-circle' };
  const isLiftStatusMissing = needsLiftStatus(live.journey) && !live.isLiftStatusAvailable;
  return isLiftStatusMissing ? { label: 'Lift status not available', icon: LIFT_ICON } : undefined;
}

export function StoredJourneyCard({ stored }: { stored: PlannedJourney }) {
  const openJourney = useOpenJourney();
  const planned = retimePastJourney(stored, useNow(MS_PER_MINUTE));
  const live = useLiveJourney(planned);
  const { journey } = live;
  const isBlocked = listBlockingDisruptions(journey.legs).length > 0;
  const pills = [
    isBlocked ? undefined : findAccessPill(journey),
    findDisruptionPill(listDisruptions(journey.legs)) ?? findUnknownStatusPill(live),
  ].filter((pill) => pill !== undefined);
  const title = formatJourneyTitle(planned);

  return (
    <Card
      accessibilityLabel={joinSpokenParts([
        title,
        describeLegs(journey.legs),
        ...pills.map((pill) => pill.label),
      ])}
      onPress={() => openJourney(planned)}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <Text variant="rowTitle" style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </View>
      <WrapRow style={styles.legsRow}>
        <LegBadges legs={journey.legs} />
        <PillRow pills={pills} style={styles.pills} />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  pills: { maxWidth: '100%' },
  legsRow: { justifyContent: 'space-between' },
});
