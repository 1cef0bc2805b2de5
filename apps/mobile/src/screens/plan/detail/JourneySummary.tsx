import { MS_PER_MINUTE, type Journey } from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../components/formatCount';
import { joinDetails } from '../../../components/joinParts';
import { useNow } from '../../../queries/useNow';
import { spacing } from '../../../theme';
import { Pill, Text, WrapRow } from '../../../ui';
import { listBlockingDisruptions } from '../journey/disruptions';
import { ADJUSTED_PILL, findAccessPill } from '../journey/journeyPills';
import { formatArrival, formatFare, formatOtherDay } from '../journey/journeyText';

export function JourneySummary({
  journey,
  destinationName,
}: {
  journey: Journey;
  destinationName: string;
}) {
  const nowMs = useNow(MS_PER_MINUTE);
  const { durationMin, access, liftCount } = journey;
  const accessPill = findAccessPill(journey);
  const isBlocked = listBlockingDisruptions(journey.legs).length > 0;
  return (
    <View style={styles.summary}>
      <WrapRow style={styles.titleRow}>
        <Text
          role="heading"
          variant="figure"
          accessibilityLabel={`${formatCount(durationMin, 'minute')} to ${destinationName}`}
        >
          {durationMin} min
        </Text>
        {!isBlocked && (
          <WrapRow gap={6} style={styles.pills}>
            {accessPill && <Pill {...accessPill} />}
            {journey.isAdjustedForAccess && <Pill {...ADJUSTED_PILL} />}
          </WrapRow>
        )}
      </WrapRow>
      <Text variant="bodyStrong">To {destinationName}</Text>
      <Text variant="caption">
        {joinDetails([
          formatOtherDay(journey.departAt, nowMs),
          formatArrival(journey),
          formatFare(journey),
          access.length > 0 && liftCount > 0 && formatCount(liftCount, 'lift'),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  titleRow: { justifyContent: 'space-between' },
  pills: { maxWidth: '100%' },
});
