import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { MUTATION_TYPES } from '../sync/mutations/mutationTypes';
import { readJson, tryWriteText } from './json';
import { getBackupKey } from './keys';

/** Increment this, and add a redux-persist `migrate`, when the shape of a persisted slice changes. */
const STORAGE_VERSION = 1;

const mutationSchema = z.object({
  type: z.enum(Object.keys(MUTATION_TYPES)),
  dependencyIds: z.array(z.string()),
  updatedAt: z.iso.datetime({ offset: true }),
});

/** Drops each invalid part separately, so that the valid mutations still load. */
const storedQueueSchema = z.looseObject({
  mutations: z
    .array(z.unknown())
    .transform(mutations =>
      mutations.filter(mutation => mutationSchema.safeParse(mutation).success),
    ),
  uncachedChanges: z
    .array(z.looseObject({ entity: z.string(), id: z.string() }))
    .catch([]),
  clockOffsetMs: z.number().catch(0),
});

const storedSearchesSchema = z.looseObject({
  searches: z.array(z.object({ kind: z.string(), query: z.string() })),
});

function createStorageAdapter(storage, schema) {
  return {
    async getItem(key) {
      const text = storage.getItem(key);
      const value = readJson(storage, key, schema);
      const validValue = value && schema.parse(value);
      const isIntact = value !== undefined && isEqual(value, validValue);
      // redux-persist overwrites what fails to load.
      if (text !== undefined && !isIntact) {
        tryWriteText(storage, getBackupKey(key), text);
      }
      return validValue;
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
