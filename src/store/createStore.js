import { configureStore } from '@reduxjs/toolkit';
import { baseApi, disposeQueries } from '../api/baseApi';
import { createApiClient } from '../api/client';
import { evictOnAccessError } from '../api/evictOnAccessError';
import { createPersistence } from '../storage/createPersistence';
import { confirmedReducer } from '../sync/confirmedRows';
import { queueSlice } from '../sync/queueSlice';
import { runSync } from '../sync/runSync';
import { createScheduler } from '../sync/scheduler';
import { connectivitySlice, updateConnectivity } from './connectivitySlice';
import { pendingValuesSlice } from './pendingValuesSlice';
import { recentSearchesSlice } from './recentSearchesSlice';

const reducers = {
  api: baseApi.reducer,
  confirmed: confirmedReducer,
  connectivity: connectivitySlice.reducer,
  pendingValues: pendingValuesSlice.reducer,
  queue: queueSlice.reducer,
  recentSearches: recentSearchesSlice.reducer,
};

function buildStore({ reducer, preloadedState, extraArgument }) {
  return configureStore({
    reducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks traverse the user's whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, evictOnAccessError),
  });
}

/** Returns the store of the sign-in screen, which stores and syncs nothing. */
export function createSignedOutStore(services) {
  const { sendRequest } = createApiClient({ services });
  return buildStore({
    reducer: { api: baseApi.reducer },
    extraArgument: { sendRequest },
  });
}

/**
 * Resolves with the store of one session once its stored state is loaded. Sessions
 * share nothing, so one account cannot see or send the data of another.
 */
export async function createSessionStore({
  services,
  token,
  userId,
  onAccountChange,
  onSessionError,
  getCurrentTime = () => Date.now(),
}) {
  const persistence = createPersistence(services.storage, userId);
  const { sendRequest, closeClient } = createApiClient({
    services,
    token,
    onSessionError,
    onConnectivityChange: isOnline =>
      store.dispatch(updateConnectivity(isOnline)),
  });
  const syncScheduler = createScheduler(() => store.dispatch(runSync()));
  const store = buildStore({
    reducer: persistence.wrapReducers(reducers),
    preloadedState: persistence.preloadedState,
    extraArgument: {
      flushQueue: persistence.flushQueue,
      flushState: persistence.flushState,
      getCurrentTime,
      onAccountChange,
      sendRequest,
      syncScheduler,
      userId,
    },
  });
  await persistence.startPersistence(store);

  return {
    ...store,
    flushState: persistence.flushState,
    /** Drops the responses in flight and ends syncing and writing. */
    closeStore() {
      syncScheduler.stopScheduler();
      closeClient();
      persistence.stopPersistence();
      store.dispatch(disposeQueries());
    },
  };
}
