import { z } from 'zod';
import { readJson } from './json';
import { getBackupKey } from './keys';

/** Increment this, and add a redux-persist `migrate`, when the shape of a persisted slice changes. */
const STORAGE_VERSION = 1;

const storedQueueSchema = z.object({
  mutations: z.array(
    z.object({ type: z.string(), dependencyIds: z.array(z.string()) }),
  ),
  uncachedChanges: z.array(z.object({ entity: z.string(), id: z.string() })),
});

const storedSearchesSchema = z.object({
  searches: z.array(z.object({ kind: z.string(), query: z.string() })),
});

function createStorageAdapter(storage, schema) {
  return {
    async getItem(key) {
      const text = storage.getItem(key);
      const value = readJson(storage, key, schema);
      // redux-persist overwrites a value that fails to load.
      if (text !== undefined && value === undefined) {
        storage.setItem(getBackupKey(key), text);
      }
      return value;
    },
    setItem: async (key, value) => storage.setItem(key, JSON.stringify(value)),
    removeItem: async key => storage.removeItem(key),
  };
}

/** Each slice has its own key, so that a corrupt slice cannot affect another. */
function createPersistConfig(storage, key, schema) {
  return {
    key,
    keyPrefix: '',
    version: STORAGE_VERSION,
    storage: createStorageAdapter(storage, schema),
    serialize: false,
    deserialize: false,
    // After a timeout, redux-persist would replace the stored value with the initial state.
    timeout: 0,
  };
}

export function createQueueConfig(storage, keys, onWriteError) {
  return {
    ...createPersistConfig(storage, keys.queue, storedQueueSchema),
    // Only screens that are open can hold a replaced id.
    blacklist: ['idAliases'],
    writeFailHandler: onWriteError,
  };
}

export function createRecentSearchesConfig(storage, keys) {
  return createPersistConfig(
    storage,
    keys.recentSearches,
    storedSearchesSchema,
  );
}
