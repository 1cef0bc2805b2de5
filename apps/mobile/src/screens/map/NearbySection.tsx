import type { Coordinates } from '@alight/core';

import { isOfflineError } from '../../components/describeError';
import { useCurrentLocation } from '../../queries/useCurrentLocation';
import { useNearbyLocations } from '../../queries/useNearbyLocations';
import { Banner, ListRow, RowGroup, Section, SkeletonRows } from '../../ui';
import { StopRow } from './StopRow';

const SKELETON_ROW_COUNT = 3;

function NearbyStops({ origin, isVisible }: { origin: Coordinates; isVisible: boolean }) {
  const { data: stops, error, isPaused, refetch } = useNearbyLocations(origin);

  if (stops?.length === 0)
    return (
      <Banner icon="map-pin" message="There's no station or bus stop within walking distance." />
    );
  if (stops) {
    return (
      <RowGroup>
        {stops.map((stop) => (
          <StopRow key={stop.id} stop={stop} isVisible={isVisible} />
        ))}
      </RowGroup>
    );
  }
  if (isPaused || isOfflineError(error)) {
    return (
      <Banner
        icon="wifi-off"
        title="You're offline."
        message="Nearby stops will appear when you're back online."
      />
    );
  }
  if (error) {
    return (
      <Banner
        tone="error"
        title="Couldn't load nearby stops."
        action={{ label: 'Try again', onPress: () => void refetch() }}
        isAnnounced={isVisible}
      />
    );
  }
  return <SkeletonRows rowCount={SKELETON_ROW_COUNT} accessibilityLabel="Loading nearby stops" />;
}

export function NearbySection({ isVisible }: { isVisible: boolean }) {
  const { result, isLocating, requestLocation } = useCurrentLocation();
  if (result?.status === 'denied') return null;

  function renderContent() {
    if (!result || isLocating) {
      return (
        <SkeletonRows rowCount={SKELETON_ROW_COUNT} accessibilityLabel="Finding your location" />
      );
    }
    if (result.status === 'found')
      return <NearbyStops origin={result.location} isVisible={isVisible} />;
    if (result.status === 'undetermined') {
      return (
        <RowGroup>
          <ListRow
            icon="crosshair"
            iconColor="primary"
            title="Use my location"
            subtitle="See live times for the closest stations and bus stops."
            onPress={requestLocation}
          />
        </RowGroup>
      );
    }
    return (
      <Banner
        icon="map-pin"
        message={result.message}
        action={{ label: 'Try again', onPress: requestLocation }}
      />
    );
  }

  return <Section title="Nearby">{renderContent()}</Section>;
}
