import { MAX_QUERY_LENGTH, type Location } from '@alight/core';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SHORTCUTS } from '../../components/shortcuts';
import { useOpenPlan } from '../../components/useOpenPlan';
import type { SearchPurpose } from '../../navigation/routes/plan';
import type { ScreenProps } from '../../navigation/types';
import type { Endpoint } from '../../stores/journeyEndpoint';
import { updatePlannerForm } from '../../stores/plannerFormStore';
import {
  addRecentLocation,
  setShortcutLocation,
  useSavedLocationsStore,
  type ShortcutKind,
} from '../../stores/savedLocationsStore';
import { spacing } from '../../theme';
import {
  ListRow,
  RowGroup,
  Screen,
  SearchField,
  useListContentStyle,
  useScrollDivider,
} from '../../ui';
import { EndpointShortcuts } from './EndpointShortcuts';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

const TITLES: Record<SearchPurpose, string> = {
  map: 'Search',
  from: 'Where from?',
  to: 'Where to?',
  home: 'Set Home',
  work: 'Set Work',
};

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>) {
  const { purpose } = route.params;
  const contentStyle = useListContentStyle();
  const { divider, onScroll } = useScrollDivider();
  const openPlan = useOpenPlan();
  const [text, setText] = useState('');
  const query = text.trim();
  const isForEndpoint = purpose === 'from' || purpose === 'to';
  const isForShortcut = purpose === 'home' || purpose === 'work';

  function selectEndpoint(endpoint: Endpoint) {
    // A location fix can arrive after the user has left the screen.
    if (!navigation.isFocused()) return;
    updatePlannerForm({ [purpose]: endpoint });
    navigation.goBack();
  }

  function openLocation(location: Location) {
    if (location.type === 'station') navigation.replace('Station', { stationId: location.id });
    else if (location.type === 'stop') navigation.replace('BusStop', { stopId: location.id });
    else openPlan({ to: location });
  }

  function selectLocation(location: Location) {
    if (isForShortcut) {
      setShortcutLocation(purpose, location);
      navigation.goBack();
      return;
    }
    addRecentLocation(location);
    if (isForEndpoint) selectEndpoint(location);
    else openLocation(location);
  }

  return (
    <Screen title={TITLES[purpose]} isScrollable={false}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          placeholder="Station, bus stop or place"
          accessibilityLabel="Station, bus stop, place or postcode"
        />
      </View>
      {divider}
      <ScrollView
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {query ? (
          <SearchResults query={query} onSelect={selectLocation} />
        ) : (
          <>
            {isForEndpoint && <EndpointShortcuts onSelect={selectEndpoint} />}
            {isForShortcut && <RemoveShortcutRow kind={purpose} onRemoved={navigation.goBack} />}
            <RecentSearches onSelect={selectLocation} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

function RemoveShortcutRow({ kind, onRemoved }: { kind: ShortcutKind; onRemoved: () => void }) {
  const location = useSavedLocationsStore((state) => state[kind]);
  if (!location) return null;

  function removeShortcut() {
    setShortcutLocation(kind, null);
    onRemoved();
  }

  return (
    <RowGroup>
      <ListRow
        isDestructive
        icon="trash-2"
        title={`Remove ${SHORTCUTS[kind].label}`}
        subtitle={location.name}
        hasChevron={false}
        onPress={removeShortcut}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md },
});
