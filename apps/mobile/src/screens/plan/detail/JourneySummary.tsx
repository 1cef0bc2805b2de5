import { MS_PER_MINUTE, type Journey } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../components/formatCount';
import { joinDetails } from '../../../components/joinParts';
import { useNow } from '../../../queries/useNow';
import { spacing, useTheme } from '../../../theme';
import { Text, WrapRow } from '../../../ui';
import { listBlockingDisruptions } from '../journey/disruptions';
import { listAccessPills } from '../journey/journeyPills';
import { formatArrival, formatFare, formatOtherDay } from '../journey/journeyText';
import { PillRow } from '../journey/PillRow';

export function JourneySummary({
  journey,
  destinationName,
}: {
  journey: Journey;
  destinationName: string;
}) {
  const nowMs = useNow(MS_PER_MINUTE);
  const { fontScale } = useTheme();
  const { durationMin, access, liftCount } = journey;
  const isBlocked = listBlockingDisruptions(journey.legs).length > 0;
  const pills = isBlocked ? [] : listAccessPills(journey);

  return (
    <View style={styles.summary}>
      <WrapRow gap={0} columnGap={6 * fontScale} style={styles.titleRow}>
        <Text
          role="heading"
          variant="figure"
          accessibilityLabel={`${formatCount(durationMin, 'minute')} to ${destinationName}`}
        >
          {durationMin} min
        </Text>
        <Text
          aria-hidden
          variant="rowTitle"
          style={styles.destination}
        >{`to ${destinationName}`}</Text>
      </WrapRow>
      <Text variant="caption">
        {joinDetails([
          formatOtherDay(journey.departAt, nowMs),
          formatArrival(journey),
          formatFare(journey),
          access.length > 0 && liftCount > 0 && formatCount(liftCount, 'lift'),
        ])}
      </Text>
      <PillRow pills={pills} style={styles.pills} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  titleRow: { alignItems: 'baseline' },
  destination: { flexShrink: 1 },
  pills: { marginTop: 6 },
});
