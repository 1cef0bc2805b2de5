import type { Location } from '@alight/core';
import { StackActions, useNavigation } from '@react-navigation/native';

import { SHORTCUTS } from '../../components/shortcuts';
import { useCurrentLocation } from '../../queries/useCurrentLocation';
import { CURRENT_LOCATION, type Endpoint } from '../../stores/journeyEndpoint';
import { useSavedLocationsStore } from '../../stores/savedLocationsStore';
import { IconButton, RowGroup } from '../../ui';
import { CurrentLocationRow } from './CurrentLocationRow';
import { SearchRow } from './SearchRow';

/** Current location, Home and Work, as choices for an end of a journey. */
export function EndpointShortcuts({ onSelect }: { onSelect: (endpoint: Endpoint) => void }) {
  const navigation = useNavigation();
  const { isAvailable: isLocationAvailable } = useCurrentLocation();
  const { home, work } = useSavedLocationsStore();
  if (!isLocationAvailable && !home && !work) return null;

  function renderShortcut(kind: keyof typeof SHORTCUTS, location: Location) {
    const { label, icon } = SHORTCUTS[kind];
    const openEditor = () => navigation.dispatch(StackActions.push('Search', { purpose: kind }));
    return (
      <SearchRow
        icon={icon}
        tone="primary"
        title={label}
        subtitle={location.name}
        onPress={() => onSelect(location)}
        action={
          <IconButton
            variant="plain"
            icon="edit-2"
            color="textSecondary"
            accessibilityLabel={`Change ${label}`}
            onPress={openEditor}
          />
        }
      />
    );
  }

  return (
    <RowGroup>
      {isLocationAvailable && (
        <CurrentLocationRow
          title={CURRENT_LOCATION.name}
          onLocated={() => onSelect(CURRENT_LOCATION)}
        />
      )}
      {home && renderShortcut('home', home)}
      {work && renderShortcut('work', work)}
    </RowGroup>
  );
}
