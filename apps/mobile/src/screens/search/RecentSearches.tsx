import type { Location } from '@alight/core';

import { setLastOpenedJourney } from '../../stores/savedJourneysStore';
import { clearRecentLocations, useSavedLocationsStore } from '../../stores/savedLocationsStore';
import { EmptyState, HeaderButton, RowGroup, Section } from '../../ui';
import { LocationRow } from './LocationRow';

/** The last opened journey names the same locations, so it is cleared with them. */
function clearHistory() {
  clearRecentLocations();
  setLastOpenedJourney(null);
}

export function RecentSearches({ onSelect }: { onSelect: (location: Location) => void }) {
  const recentLocations = useSavedLocationsStore((state) => state.recentLocations);
  if (recentLocations.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="search"
        title="Search all of London"
        message="Find a station, place, street or postcode, or a bus stop by its name or code."
      />
    );
  }

  return (
    <Section
      title="Recent"
      trailing={
        <HeaderButton
          label="Clear"
          accessibilityLabel="Clear recent searches"
          onPress={clearHistory}
        />
      }
    >
      <RowGroup>
        {recentLocations.map((location) => (
          <LocationRow key={location.id} location={location} onPress={() => onSelect(location)} />
        ))}
      </RowGroup>
    </Section>
  );
}
