import { readdirSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { createQueryClient } from '../../src/queries/queryClient';
import { persistOptions } from '../../src/queries/queryPersistence';
import { getPurchaseId } from '../../src/stores/checkoutStore';
import { QUERY_CACHE, STATES_BY_STORAGE_KEY } from './version1Data';

const STORES_DIRECTORY = path.join(__dirname, '../../src/stores');

const storesByKey = new Map(
  readdirSync(STORES_DIRECTORY)
    .flatMap((fileName) => Object.values(jest.requireActual(path.join(STORES_DIRECTORY, fileName))))
    .filter((exportedValue) => exportedValue.persist)
    .map((store) => [store.persist.getOptions().name, store]),
);

test('every persisted store has version 1 data', () => {
  expect([...storesByKey.keys()].sort()).toEqual(Object.keys(STATES_BY_STORAGE_KEY));
});

test.each(Object.entries(STATES_BY_STORAGE_KEY))(
  'reads all of version 1 of %s',
  async (key, state) => {
    const store = storesByKey.get(key);
    await AsyncStorage.setItem(key, JSON.stringify({ version: 1, state }));

    await store.persist.rehydrate();

    expect(store.getState()).toMatchObject(state);
  },
);

test('reads all of version 1 of the query cache', async () => {
  const queryClient = createQueryClient();
  await AsyncStorage.setItem('alight.queries', JSON.stringify(QUERY_CACHE));

  await persistQueryClientRestore({ ...persistOptions, queryClient });

  expect(queryClient.getQueryCache().getAll()).toMatchObject(QUERY_CACHE.clientState.queries);
});

test.each([
  ['card-1:1000', null],
  ['card-1:1-2:d7:2027-06-08', { zones: '1-2', duration: 'd7', startDate: '2027-06-08' }],
])('an idempotency key is stored under the version 1 purchase id %s', (expectedId, travelcard) => {
  expect(getPurchaseId({ cardId: 'card-1', amountPence: 1000, travelcard })).toBe(expectedId);
});
