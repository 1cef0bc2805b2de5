import type { Location } from '@alight/core';

import { isOfflineError } from '../../components/describeError';
import { formatCount } from '../../components/formatCount';
import { RequestErrorState } from '../../components/RequestErrorState';
import { useLocationSearch } from '../../queries/useLocationSearch';
import {
  Banner,
  EmptyState,
  OfflineState,
  RowGroup,
  SkeletonRows,
  useAnnouncement,
} from '../../ui';
import { LocationRow } from './LocationRow';
import { LEADING_ICON_SIZE } from './SearchRow';

export function SearchResults({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (location: Location) => void;
}) {
  const { locations, isSearching, error, refetch, ...search } = useLocationSearch(query);
  const isOffline = search.isOffline || isOfflineError(error);
  useAnnouncement(isSearching ? undefined : formatCount(locations.length, 'result'));

  if (locations.length === 0) {
    if (isSearching)
      return (
        <SkeletonRows
          iconSize={LEADING_ICON_SIZE}
          hasTrailing={false}
          accessibilityLabel="Searching"
        />
      );
    if (isOffline)
      return (
        <OfflineState
          isCompact
          message="No station has that name. Bus stops, places and postcodes need a connection."
        />
      );
    if (error)
      return (
        <RequestErrorState isCompact title="Search isn't working" error={error} onRetry={refetch} />
      );
    return (
      <EmptyState
        isCompact
        icon="search"
        title="Nothing found"
        message="Check the spelling, or try a postcode or a station nearby."
      />
    );
  }

  return (
    <>
      {isOffline && (
        <Banner icon="wifi-off" title="You're offline." message="Showing stations only." />
      )}
      {!isOffline && error && (
        <Banner
          message="We couldn't search bus stops and places. Showing stations only."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      <RowGroup>
        {locations.map((location) => (
          <LocationRow key={location.id} location={location} onPress={() => onSelect(location)} />
        ))}
      </RowGroup>
    </>
  );
}
