import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import {
  RowGroupItem,
  SectionHeading,
  useListContentStyle,
  useRefreshControl,
  useScrollDivider,
} from '../../ui';
import { StatusRow } from './StatusRow';
import type { StatusEntry, StatusSection } from './statusSections';

type ListItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'entry'; entry: StatusEntry; isFirst: boolean; isLast: boolean }
);

/** By default FlashList anchors its visible rows, which would insert a new disruption out of view. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface StatusListProps {
  sections: StatusSection[];
  header: ReactElement;
  emptyState: ReactElement | undefined;
  onRefresh: () => Promise<unknown>;
}

export function StatusList({ sections, header, emptyState, onRefresh }: StatusListProps) {
  const { divider, onScroll } = useScrollDivider();

  return (
    <>
      {divider}
      <FlashList
        data={sections.flatMap(listItems)}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={useListContentStyle()}
        refreshControl={useRefreshControl(onRefresh)}
        onScroll={onScroll}
      />
    </>
  );
}

function listItems({ title, entries }: StatusSection): ListItem[] {
  const entryItems = entries.map((entry, index): ListItem => {
    return {
      key: `${title} ${index}`,
      type: 'entry',
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    };
  });
  return [{ key: title, type: 'heading', title }, ...entryItems];
}

function renderItem({ item }: { item: ListItem }) {
  if (item.type === 'heading') return <SectionHeading title={item.title} style={styles.heading} />;
  return (
    <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <StatusRow {...item.entry} />
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
