import { countDaysBetween, formatPence, formatRelativeDay } from '@alight/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import {
  RowGroupItem,
  SectionHeading,
  Text,
  useListContentStyle,
  useRefreshControl,
  useScrollDivider,
} from '../../../ui';
import { formatLongDay } from '../formatCards';
import type { HistoryEntry } from './historyEntries';
import { listHistoryItems, type HistoryItem } from './historyItems';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  entries: HistoryEntry[];
  todayDate: string;
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function HistoryList({
  entries,
  todayDate,
  header,
  emptyState,
  onRefresh,
}: HistoryListProps) {
  const contentStyle = useListContentStyle();
  const { divider, onScroll } = useScrollDivider();
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(() => listHistoryItems(entries), [entries]);

  return (
    <>
      {divider}
      <FlashList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <HistoryListItem item={item} todayDate={todayDate} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        onScroll={onScroll}
      />
    </>
  );
}

function HistoryListItem({ item, todayDate }: { item: HistoryItem; todayDate: string }) {
  if (item.type === 'entry') {
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <HistoryRow entry={item.entry} />
      </RowGroupItem>
    );
  }

  const { date, faresPence } = item;
  return (
    <SectionHeading
      variant="rowTitle"
      title={
        countDaysBetween(date, todayDate) <= 1
          ? formatRelativeDay(date, todayDate)
          : formatLongDay(date)
      }
      style={styles.dayHeading}
      trailing={
        faresPence !== undefined && (
          <Text variant="caption" isTabular>
            Fares {formatPence(faresPence)}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: 18, paddingBottom: spacing.md },
});
