import type { Coordinates } from '@alight/core';

import { RequestErrorState } from '../../components/RequestErrorState';
import { useCurrentLocation } from '../../queries/useCurrentLocation';
import { useNearbyLocations } from '../../queries/useNearbyLocations';
import { EmptyState, ListRow, OfflineState, RowGroup, Section, SkeletonRows } from '../../ui';
import { StopRow } from './StopRow';

const SKELETON_ROW_COUNT = 3;

function NearbyStops({ origin, isVisible }: { origin: Coordinates; isVisible: boolean }) {
  const { data: stops, error, isPaused, refetch } = useNearbyLocations(origin);

  if (stops?.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="map-pin"
        title="Nothing nearby"
        message="There's no station or bus stop within walking distance."
      />
    );
  }
  if (stops) {
    return (
      <RowGroup>
        {stops.map((stop) => (
          <StopRow key={stop.id} stop={stop} isVisible={isVisible} />
        ))}
      </RowGroup>
    );
  }
  const offlineMessage = "Nearby stops will appear when you're back online.";
  if (isPaused) return <OfflineState isCompact message={offlineMessage} />;
  if (error) {
    return (
      <RequestErrorState
        isCompact
        title="Couldn't load nearby stops"
        offlineMessage={offlineMessage}
        error={error}
        onRetry={refetch}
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
      <EmptyState
        isCompact
        icon="map-pin"
        title="No nearby stops"
        message={result.message}
        action={{ label: 'Try again', onPress: requestLocation }}
      />
    );
  }

  return <Section title="Nearby">{renderContent()}</Section>;
}
