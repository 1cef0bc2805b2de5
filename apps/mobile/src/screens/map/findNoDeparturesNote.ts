import type { ArrivalsState } from '../../queries/useArrivals';
import type { IconName } from '../../ui';

/** Why a stop has no departures to show, or `undefined` while they load. */
export function findNoDeparturesNote({
  query,
  isOnline,
  isStale,
}: ArrivalsState): { icon: IconName; message: string } | undefined {
  if (!isOnline) return { icon: 'wifi-off', message: "No departure times while you're offline" };
  if (query.isError) return { icon: 'alert-circle', message: "Couldn't load departures" };
  const isLoading = query.isPending || (isStale && query.isFetching);
  return isLoading ? undefined : { icon: 'clock', message: 'No departures' };
}
