import {
  DAYS_PER_WEEK,
  formatPence,
  getCapProgress,
  getLondonDate,
  type CapProgress,
  type Instant,
} from '@alight/core';
import { StyleSheet, View } from 'react-native';

import { getRecentRange, useCardHistory } from '../../../queries/account/useCardHistory';
import { spacing } from '../../../theme';
import { Banner, ProgressBar, RowGroup, Skeleton, SkeletonGroup, Text, WrapRow } from '../../../ui';

/** Sunday's service date runs into Monday, so a capping week touches eight calendar dates. */
const HISTORY_DAY_COUNT = DAYS_PER_WEEK + 1;

export function CapProgressCard({ cardId, now }: { cardId: string; now: Instant }) {
  const {
    data: history,
    isLoading,
    isError,
    refetch,
  } = useCardHistory(cardId, getRecentRange(HISTORY_DAY_COUNT, getLondonDate(now)));

  if (isLoading) {
    return (
      <SkeletonGroup accessibilityLabel="Loading caps">
        <RowGroup>
          <CapRowSkeleton />
          <CapRowSkeleton />
        </RowGroup>
      </SkeletonGroup>
    );
  }
  if (!history) {
    return (
      isError && (
        <Banner
          message="We couldn't load your fare caps."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )
    );
  }

  const { daily, weekly } = getCapProgress(history.taps, now);
  return (
    <RowGroup>
      <CapRow name="Today's cap" period="today" progress={daily} />
      <CapRow name="Weekly cap" period="the week" progress={weekly} />
    </RowGroup>
  );
}

function describeProgress(
  { spentPence, capPence, remainingPence }: CapProgress,
  period: string,
): string {
  if (remainingPence === 0) {
    return `Capped. The rest of ${period} is free.`;
  }
  if (remainingPence < capPence - spentPence) {
    return "You'll reach the weekly cap first.";
  }
  return spentPence === 0
    ? `After ${formatPence(capPence)}, the rest of ${period} is free.`
    : `${formatPence(remainingPence)} more and the rest of ${period} is free.`;
}

interface CapRowProps {
  name: string;
  period: string;
  progress: CapProgress;
}

function CapRow({ name, period, progress }: CapRowProps) {
  const { outerZone, spentPence, capPence, remainingPence } = progress;
  const isReached = remainingPence === 0;
  const title = `${name} · ${outerZone === null ? 'Bus and tram' : `Zones 1–${outerZone}`}`;
  const figures = `${formatPence(spentPence)} of ${formatPence(capPence)}`;
  const advice = describeProgress(progress, period);

  return (
    <View accessible accessibilityLabel={`${title}, ${figures}. ${advice}`} style={styles.row}>
      <WrapRow gap={spacing.xs} style={styles.heading}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption">{figures}</Text>
      </WrapRow>
      <ProgressBar
        fraction={isReached ? 1 : spentPence / capPence}
        tone={isReached ? 'success' : 'primary'}
      />
      <Text variant="caption">{advice}</Text>
    </View>
  );
}

function CapRowSkeleton() {
  return (
    <View style={[styles.row, styles.skeletonRow]}>
      <Skeleton width="50%" height={15} />
      <ProgressBar fraction={0} />
      <Skeleton width="70%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 13 },
  skeletonRow: { gap: 11, paddingVertical: spacing.lg },
  heading: { justifyContent: 'space-between' },
  // On a 320 pt screen the figures then wrap in both rows, whatever their length.
  title: { minWidth: 180 },
});
