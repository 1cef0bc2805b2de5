import { DAYS_PER_WEEK, getLondonDate, MAX_HISTORY_DAYS, MS_PER_MINUTE } from '@alight/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryStaleBanner } from '../../../components/QueryStaleBanner';
import type { ScreenProps } from '../../../navigation/types';
import { getRecentRange, useCardHistory } from '../../../queries/account/useCardHistory';
import { useNow } from '../../../queries/useNow';
import { useServices } from '../../../services/Services';
import { spacing } from '../../../theme';
import { EmptyState, IconButton, Screen, Skeleton, SkeletonRows, useToast } from '../../../ui';
import { AccountQueryFallback, findVisibleData } from '../AccountQueryFallback';
import { CardLoader, type LoadedCardProps } from '../cards/CardLoader';
import { formatCardName } from '../formatCards';
import { formatHistoryCsv } from './formatHistoryCsv';
import { listHistoryEntries } from './historyEntries';
import { HistoryList } from './HistoryList';
import { ROW_ICON_SIZE } from './HistoryRow';
import { IncompleteJourneysBanner } from './IncompleteJourneysBanner';
import { RangeFilter } from './RangeFilter';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  return <CardLoader cardId={route.params.cardId} title="History" component={CardHistory} />;
}

function CardHistory({ card }: LoadedCardProps) {
  const { fileExport } = useServices();
  const { showToast } = useToast();
  const todayDate = getLondonDate(useNow(MS_PER_MINUTE));
  const [range, setRange] = useState(getRecentRange(DAYS_PER_WEEK, todayDate));
  const historyQuery = useCardHistory(card.id, range);
  const history = findVisibleData(historyQuery);
  const entries = useMemo(() => (history ? listHistoryEntries(history) : []), [history]);

  const exportMutation = useMutation({
    mutationFn: () =>
      fileExport.shareCsvFile(
        `alight-${card.last4}-${range.fromDate}-to-${range.toDate}.csv`,
        formatHistoryCsv(entries, card.label),
      ),
    onError: () =>
      showToast({
        icon: 'alert-circle',
        message: "We couldn't export your history. Please try again.",
      }),
  });

  const longestRange = getRecentRange(MAX_HISTORY_DAYS, todayDate);
  const emptyState = history ? (
    <EmptyState
      icon="list"
      title="Nothing on these dates"
      message="Journeys and payments made with this card appear here."
      action={
        range.fromDate === longestRange.fromDate
          ? undefined
          : { label: 'Show 8 weeks', onPress: () => setRange(longestRange) }
      }
    />
  ) : (
    <AccountQueryFallback
      query={historyQuery}
      errorTitle="We couldn't load your history"
      skeleton={<HistorySkeleton />}
    />
  );

  return (
    <Screen
      title="History"
      subtitle={formatCardName(card)}
      isScrollable={false}
      headerTrailing={
        <IconButton
          icon="share"
          accessibilityLabel="Export as CSV"
          isDisabled={entries.length === 0 || exportMutation.isPending}
          onPress={exportMutation.mutate}
        />
      }
    >
      <HistoryList
        entries={entries}
        todayDate={todayDate}
        emptyState={emptyState}
        onRefresh={historyQuery.refetch}
        header={
          <View style={styles.header}>
            <RangeFilter range={range} todayDate={todayDate} onChange={setRange} />
            {history && <QueryStaleBanner query={historyQuery} />}
            {history && <IncompleteJourneysBanner taps={history.taps} />}
          </View>
        }
      />
    </Screen>
  );
}

function HistorySkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={96} />
      <SkeletonRows rowCount={5} iconSize={ROW_ICON_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  skeleton: { gap: 15, paddingTop: 20 },
});
