import { accountSchema, networkStatusSchema } from '@alight/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { createStoredListSchema } from '../stores/createPersistedStore';

const STORAGE_KEY = 'alight.queries';
const FORMAT_VERSION = '1';

/** The queries that are readable offline, by the first element of their key. */
export const PERSISTED_QUERY_SCHEMAS = new Map<unknown, z.ZodType>([
  ['status', networkStatusSchema],
  ['account', accountSchema],
]);

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()),
  state: z.object({ data: z.unknown(), dataUpdatedAt: z.number() }),
});
const storedClientSchema = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({ queries: createStoredListSchema(storedQuerySchema) }),
});

/** Restores the data and time of each valid query, and none of its stored error state. */
function parseStoredClient(json: string): PersistedClient {
  const { timestamp, buster, clientState } = storedClientSchema.parse(JSON.parse(json));
  const validQueries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const { queryKey, state } of clientState.queries) {
    const result = PERSISTED_QUERY_SCHEMAS.get(queryKey[0])?.safeParse(state.data);
    if (result?.success)
      validQueries.setQueryData(queryKey, result.data, { updatedAt: state.dataUpdatedAt });
  }
  return { timestamp, buster, clientState: dehydrate(validQueries) };
}

/** Removes every query, in memory and in storage. */
export function clearQueryCache(queryClient: QueryClient): Promise<void> {
  queryClient.clear();
  return AsyncStorage.removeItem(STORAGE_KEY);
}

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  // The library's own persister throttles by the wall clock: it would delay the removal of account
  // data after sign-out, and stop saving when the phone's clock is set back.
  persister: {
    persistClient: (client) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(client)),
    removeClient: () => AsyncStorage.removeItem(STORAGE_KEY),
    async restoreClient() {
      const json = await AsyncStorage.getItem(STORAGE_KEY);
      return json === null ? undefined : parseStoredClient(json);
    },
  },
  buster: FORMAT_VERSION,
  // Screens show the age of cached data, so it never expires.
  maxAge: Infinity,
  dehydrateOptions: {
    // A query whose refetch failed still holds its last data.
    shouldDehydrateQuery: ({ queryKey, state }) =>
      PERSISTED_QUERY_SCHEMAS.has(queryKey[0]) && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
