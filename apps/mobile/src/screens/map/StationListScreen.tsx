import { createStationSearch, type StationSummary } from '@alight/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../components/formatCount';
import { getStationBadgeKinds } from '../../components/schematic-map/mapStatus';
import { listVisibleStations } from '../../components/schematic-map/visibleStations';
import { listStations } from '../../data/stations';
import { useStatus } from '../../queries/useStatus';
import { useStepFreeModeStore } from '../../stores/stepFreeModeStore';
import { spacing, useIsLargeText } from '../../theme';
import {
  EmptyState,
  RowGroupItem,
  Screen,
  SearchField,
  SectionHeading,
  useAnnouncement,
  useListContentStyle,
  useScrollDivider,
} from '../../ui';
import { StationListRow } from './StationListRow';

/** A string is the heading of the stations that start with that letter. */
type ListItem = StationSummary | string;

function listMapStations(isStepFreeMode: boolean): StationSummary[] {
  const visibleIds = new Set(listVisibleStations(isStepFreeMode).map(({ id }) => id));
  return listStations().filter(({ id }) => visibleIds.has(id));
}

function insertLetterHeadings(stations: StationSummary[]): ListItem[] {
  return stations.flatMap((station, index): ListItem[] => {
    const letter = station.name.charAt(0);
    return stations[index - 1]?.name.startsWith(letter) ? [station] : [letter, station];
  });
}

/** The map's stations as a list, for screen readers and for browsing by name. */
export function StationListScreen() {
  const contentStyle = useListContentStyle();
  const isLargeText = useIsLargeText();
  const { data: status } = useStatus();
  const isStepFreeMode = useStepFreeModeStore((state) => state.isStepFreeMode);
  const [query, setQuery] = useState('');
  const { divider, onScroll } = useScrollDivider(query);

  const stations = useMemo(() => listMapStations(isStepFreeMode), [isStepFreeMode]);
  const searchStations = useMemo(() => createStationSearch(stations), [stations]);
  const items = useMemo<ListItem[]>(
    () => (query.trim() === '' ? insertLetterHeadings(stations) : searchStations(query)),
    [query, stations, searchStations],
  );
  const badgeKinds = getStationBadgeKinds(status, isStepFreeMode);
  const stationKind = isStepFreeMode ? 'step-free stations' : 'stations';
  const shortSubtitle = isStepFreeMode ? 'Step-free' : undefined;
  useAnnouncement(query.trim() === '' ? undefined : formatCount(items.length, 'result'));

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    if (typeof item === 'string')
      return <SectionHeading title={item} variant="rowTitle" style={styles.heading} />;
    return (
      <RowGroupItem
        isFirst={typeof items[index - 1] !== 'object'}
        isLast={typeof items[index + 1] !== 'object'}
      >
        <StationListRow station={item} badgeKind={badgeKinds.get(item.id)} />
      </RowGroupItem>
    );
  }

  return (
    <Screen
      title="Stations A–Z"
      // At large text sizes, a wrapped subtitle and the keyboard would leave no room for results.
      subtitle={isLargeText ? shortSubtitle : `${stations.length} ${stationKind} on the map`}
      isScrollable={false}
    >
      <View style={styles.filter}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder="Station name"
          accessibilityLabel="Filter stations by name"
        />
      </View>
      {divider}
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        onScroll={onScroll}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search"
            title={`No ${stationKind} match`}
            message="Check the spelling, or try part of the name."
            action={{ label: 'Show all', onPress: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
