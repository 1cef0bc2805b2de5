import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * React Query clears the error of a query that has no data whenever it fetches, so each poll would
 * replace an error state with a skeleton, drop screen-reader focus and announce the error again.
 * This returns the failed result until a poll succeeds or the user calls `refetch`.
 */
export function useRetainedError<Data>(query: UseQueryResult<Data>): UseQueryResult<Data> {
  const [failedQuery, setFailedQuery] = useState<UseQueryResult<Data>>();
  const [isRetrying, setIsRetrying] = useState(false);
  const isSameFailure =
    failedQuery?.errorUpdatedAt === query.errorUpdatedAt &&
    failedQuery.errorUpdateCount === query.errorUpdateCount;

  if (query.isLoadingError && !isSameFailure) {
    setFailedQuery({
      ...query,
      refetch: (options) => {
        setIsRetrying(true);
        return query.refetch(options);
      },
    });
    setIsRetrying(false);
  }

  const isRetained = isSameFailure && query.data === undefined && !query.isPaused && !isRetrying;
  return isRetained ? failedQuery : query;
}
