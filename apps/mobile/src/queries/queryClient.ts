import { HttpError } from '@alight/core';
import { QueryClient, type DefaultOptions } from '@tanstack/react-query';

import { PERSISTED_QUERY_SCHEMAS } from './queryPersistence';

const MAX_RETRY_COUNT = 1;

function shouldRetryQuery(retryCount: number, error: Error): boolean {
  const isClientError = error instanceof HttpError && error.status < 500;
  return !isClientError && retryCount < MAX_RETRY_COUNT;
}

export function createQueryClient(overrides: DefaultOptions = {}): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetryQuery, ...overrides.queries },
      // The default mode queues an offline write and sends it after its screen has closed.
      mutations: { networkMode: 'always', ...overrides.mutations },
    },
  });
  // A query that is garbage-collected also leaves the offline cache.
  for (const queryName of PERSISTED_QUERY_SCHEMAS.keys()) {
    queryClient.setQueryDefaults([queryName], { gcTime: Infinity });
  }
  return queryClient;
}
