import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, createStore, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** The AsyncStorage key is `alight.<name>`. */
  name: string;
  /** The stored format's version. */
  version: number;
  schema: z.ZodType<State> & { shape: Record<string, z.ZodType> };
  initialState: NoInfer<State>;
  /** Converts the state of another version. By default, its valid fields are read unchanged. */
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
}

const storedStateSchema = z.record(z.string(), z.unknown()).catch({});
const persistedStores: { rehydrate(): Promise<void> | void }[] = [];
const writeErrorStore = createStore<{ error?: unknown }>(() => ({}));

/** A store whose read failed holds its initial state, which must not replace the stored one. */
const unreadKeys = new Set<string>();

const stateStorage: StateStorage = {
  async getItem(key) {
    unreadKeys.add(key);
    const json = await AsyncStorage.getItem(key);
    unreadKeys.delete(key);
    return json;
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
  async setItem(key, json) {
    try {
      if (unreadKeys.has(key)) throw new Error(`key "${key}" must be read before it is written`);
      await AsyncStorage.setItem(key, json);
    } catch (error) {
      writeErrorStore.setState({ error });
      throw error;
    }
  },
};

/**
 * Creates a store of plain data that is saved on every change. Each field is validated on read,
 * and an invalid one takes its initial value without affecting the others.
 */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  migrate = (storedState) => storedState,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  function parseStoredState(storedState: unknown): State {
    const storedFields = storedStateSchema.parse(storedState);
    const validFields = Object.entries(schema.shape).flatMap(([fieldName, fieldSchema]) => {
      const result = fieldSchema.safeParse(storedFields[fieldName]);
      return result.success ? [[fieldName, result.data] as const] : [];
    });
    return { ...initialState, ...Object.fromEntries(validFields) };
  }

  const useStore = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: `alight.${name}`,
      version,
      migrate,
      merge: parseStoredState,
      storage: createJSONStorage(() => stateStorage),
      skipHydration: true,
    }),
  );
  persistedStores.push(useStore.persist);
  return useStore;
}

/** Reads every store. The app renders no screen before it resolves, so no write precedes a read. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(persistedStores.map((store) => store.rehydrate()));
}

/** Calls `listener` when any store's write fails. Returns the function that removes it. */
export function addWriteErrorListener(listener: () => void): () => void {
  return writeErrorStore.subscribe(listener);
}

/** An array schema that drops invalid items and keeps the rest. */
export function createStoredListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
}
