import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '../queries/useIsOnline';
import { StaleBanner } from '../ui';
import { isOfflineError } from './describeError';

/** Shows the time of the query's data while the app is offline or the last refetch has failed. */
export function QueryStaleBanner({ query }: { query: UseQueryResult }) {
  const isOffline = !useIsOnline() || isOfflineError(query.error);
  const isStale = query.data !== undefined && (isOffline || query.isError);

  return isStale && <StaleBanner updatedAt={query.dataUpdatedAt} isOffline={isOffline} />;
}
