import { MS_PER_MINUTE } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../queries/useNow';
import type { PlannedJourney } from '../../../stores/plannedJourney';
import { spacing } from '../../../theme';
import { Card, Icon, Pill, Text, WrapRow } from '../../../ui';
import { LIFT_ICON } from '../journey/accessIcons';
import { listDisruptions } from '../journey/disruptions';
import { joinSpokenParts } from '../journey/joinParts';
import { findDisruptionPill, type JourneyPill } from '../journey/journeyPills';
import { describeLegs, formatJourneyTitle } from '../journey/journeyText';
import { LegBadges } from '../journey/LegBadges';
import { retimePastJourney } from '../journey/retimeJourney';
import { useLiveJourney } from '../journey/useLiveJourney';
import { useOpenJourney } from '../journey/useOpenJourney';

const UNKNOWN_LIFTS_PILL: JourneyPill = { label: 'Lift status unavailable', icon: LIFT_ICON };

export function StoredJourneyCard({ stored }: { stored: PlannedJourney }) {
  const openJourney = useOpenJourney();
  const planned = retimePastJourney(stored, useNow(MS_PER_MINUTE));
  const { journey, isStale, isLiftStatusAvailable } = useLiveJourney(planned);
  const isLiftStatusUnknown = journey.access.length > 0 && (isStale || !isLiftStatusAvailable);
  const pill =
    findDisruptionPill(listDisruptions(journey.legs)) ??
    (isLiftStatusUnknown ? UNKNOWN_LIFTS_PILL : undefined);
  const title = formatJourneyTitle(planned);

  return (
    <Card
      accessibilityLabel={joinSpokenParts([title, describeLegs(journey.legs), pill?.label])}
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
        {pill && <Pill {...pill} />}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  legsRow: { justifyContent: 'space-between' },
});
