import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isRegionError } from '../../components/describeError';
import { RequestErrorState } from '../../components/RequestErrorState';
import { OfflineState, SkeletonRows } from '../../ui';
import { RegionBlockedState } from './RegionBlockedState';

const OFFLINE_MESSAGE =
  "We'll load this as soon as you're back online. The map works without a signal.";

interface AccountQueryFallbackProps {
  query: UseQueryResult;
  errorTitle: string;
  skeleton?: ReactNode;
}

/** Returns the query's data, unless the region block forbids showing it. */
export function findVisibleData<Data>(query: UseQueryResult<Data>): Data | undefined {
  return isRegionError(query.error) ? undefined : query.data;
}

/** Explains why an account query has no visible data. */
export function AccountQueryFallback({
  query,
  errorTitle,
  skeleton = <SkeletonRows />,
}: AccountQueryFallbackProps) {
  const retryQuery = () => void query.refetch();

  if (isRegionError(query.error)) {
    return <RegionBlockedState onRetry={retryQuery} />;
  }
  if (query.isPaused) {
    return <OfflineState message={OFFLINE_MESSAGE} />;
  }
  if (query.isError) {
    return <RequestErrorState error={query.error} title={errorTitle} onRetry={retryQuery} />;
  }
  return skeleton;
}
