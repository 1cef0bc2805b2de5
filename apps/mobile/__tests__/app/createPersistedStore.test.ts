import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import {
  createPersistedStore,
  createStoredListSchema,
  hydrateStores,
} from '../../src/stores/createPersistedStore';

const schema = z.object({ label: z.string(), stopIds: createStoredListSchema(z.string()) });
const initialState = { label: 'Home', stopIds: [] };

async function hydrateStore(name, storedText, options = {}) {
  await AsyncStorage.setItem(`alight.${name}`, storedText);
  const store = createPersistedStore({ name, version: 1, schema, initialState, ...options });
  await hydrateStores();
  return store;
}

function serializeState(state) {
  return JSON.stringify({ version: 1, state });
}

test('saves a change with the format version', async () => {
  const store = await hydrateStore('saved', serializeState(initialState));

  store.setState({ label: 'Work' });

  expect(JSON.parse(await AsyncStorage.getItem('alight.saved'))).toEqual({
    version: 1,
    state: { label: 'Work', stopIds: [] },
  });
});

test('resets only the invalid field', async () => {
  const store = await hydrateStore('field', serializeState({ label: 7, stopIds: ['A'] }));

  expect(store.getState()).toEqual({ label: 'Home', stopIds: ['A'] });
});

test('drops only the invalid list item', async () => {
  const store = await hydrateStore('list', serializeState({ stopIds: ['A', null, 'B'] }));

  expect(store.getState().stopIds).toEqual(['A', 'B']);
});

test('uses the initial state when the entry is not JSON', async () => {
  const store = await hydrateStore('truncated', '{"version":1,"sta');

  expect(store.getState()).toEqual(initialState);
});

test('migrates an older format version', async () => {
  const store = await hydrateStore('migrated', serializeState({ title: 'Gym' }), {
    version: 2,
    migrate: ({ title }) => ({ label: title }),
  });

  expect(store.getState().label).toBe('Gym');
});

test('reads the valid fields of a newer format version', async () => {
  const storedText = JSON.stringify({ version: 2, state: { label: {}, stopIds: ['A'] } });

  const store = await hydrateStore('downgraded', storedText);

  expect(store.getState()).toEqual({ label: 'Home', stopIds: ['A'] });
});

test('does not overwrite an entry that it failed to read', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  const store = createPersistedStore({ name: 'unread', version: 1, schema, initialState });
  await store.persist.rehydrate();

  await expect(store.setState({ label: 'Work' })).rejects.toThrow(
    'must be read before it is written',
  );
});
