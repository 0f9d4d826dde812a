import { persistReducer, persistStore } from 'redux-persist';
import {
  readConfirmedCache,
  replayUncachedChanges,
  writeConfirmedCache,
} from './confirmedCache';
import { getUserKeys } from './keys';
import { createQueueConfig, createRecentSearchesConfig } from './persistConfig';
import { restoreResponseCache, writeResponseCache } from './responseCache';
import { watchCache } from './watchCache';

/**
 * Stores the state of one user. redux-persist writes the small slices on each change.
 * The two caches are large and can be fetched again, so they are written later.
 */
export function createPersistence(storage, userId) {
  const keys = getUserKeys(userId);
  let persistor;
  let cacheWatchers = [];
  let queueWriteError;

  const queueConfig = createQueueConfig(storage, keys, error => {
    queueWriteError = error;
  });

  function wrapReducers(reducers) {
    return {
      ...reducers,
      queue: persistReducer(queueConfig, reducers.queue),
      recentSearches: persistReducer(
        createRecentSearchesConfig(storage, keys),
        reducers.recentSearches,
      ),
    };
  }

  async function startPersistence(store) {
    await new Promise(resolve => {
      persistor = persistStore(store, null, resolve);
    });
    restoreResponseCache(storage, keys, store);
    cacheWatchers = [
      watchCache(
        store,
        state => state.confirmed,
        () => writeConfirmedCache(storage, keys, store),
      ),
      watchCache(
        store,
        state => state.api.queries,
        () => writeResponseCache(storage, keys, store),
      ),
    ];
    replayUncachedChanges(store);
  }

  async function flushQueue() {
    queueWriteError = undefined;
    await persistor.flush();
    if (queueWriteError) {
      const error = new Error(`cannot write ${keys.queue}`, {
        cause: queueWriteError,
      });
      throw Object.assign(error, { code: 'storage_unavailable' });
    }
  }

  function flushState() {
    cacheWatchers.forEach(watcher => watcher.flushWrite());
    persistor.flush();
  }

  /** Writes what is pending. Nothing is written after this returns. */
  function stopPersistence() {
    flushState();
    cacheWatchers.forEach(watcher => watcher.stopWatching());
    persistor.pause();
  }

  return {
    preloadedState: { confirmed: readConfirmedCache(storage, keys) },
    wrapReducers,
    startPersistence,
    flushQueue,
    flushState,
    stopPersistence,
  };
}
