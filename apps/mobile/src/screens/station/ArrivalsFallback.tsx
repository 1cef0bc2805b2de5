import { RequestErrorState } from '../../components/RequestErrorState';
import type { ArrivalsState } from '../../queries/useArrivals';
import { EmptyState, OfflineState, SkeletonRows } from '../../ui';

/** The loading, error, offline and empty states of a list of departures. */
export function ArrivalsFallback({ state, rowCount }: { state: ArrivalsState; rowCount: number }) {
  const { query, isOnline, isStale } = state;
  const refetchArrivals = () => void query.refetch();
  const offlineMessage = "Departures will appear when you're back online.";

  const isFiltered = state.arrivals.length > 0;
  if (isFiltered) {
    return (
      <EmptyState
        isCompact
        icon="filter"
        title="None due on this route"
        message="Choose All to see the other departures."
      />
    );
  }
  if (!isOnline) return <OfflineState isCompact message={offlineMessage} />;
  if (query.isError) {
    return (
      <RequestErrorState
        isCompact
        title="Couldn't load departures"
        offlineMessage={offlineMessage}
        error={query.error}
        onRetry={refetchArrivals}
      />
    );
  }
  if (query.isPending || (isStale && query.isFetching)) {
    return <SkeletonRows rowCount={rowCount} accessibilityLabel="Loading departures" />;
  }
  return (
    <EmptyState
      isCompact
      icon="clock"
      title="No departures"
      message="Nothing is due to leave from here. Plan a journey to find another way."
    />
  );
}
