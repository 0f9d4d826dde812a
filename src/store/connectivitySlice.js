import { createSlice } from '@reduxjs/toolkit';
import { refetchActiveQueries } from '../api/refetchActiveQueries';
import { NETWORK_ERROR } from '../api/errors';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    /** Whether the API is reachable. It never prevents a request. */
    isOnline: true,
    /** Why the latest sync attempt ended early, or null. */
    syncError: null,
  },
  reducers: {
    connectionRestored(state) {
      state.isOnline = true;
    },
    syncEnded(state, { payload: error }) {
      state.syncError = error;
      state.isOnline = error?.code !== NETWORK_ERROR.code;
    },
  },
  selectors: {
    selectSyncError: state => state.syncError,
    selectIsOnline: state => state.isOnline,
  },
});

export const { syncEnded } = connectivitySlice.actions;
export const { selectIsOnline, selectSyncError } = connectivitySlice.selectors;

/** `isReachable` is whether the API answered a request. After a failure, a sync attempt decides whether the app is offline. */
export function updateConnectivity(isReachable) {
  return (dispatch, getState, { syncScheduler }) => {
    if (isReachable === selectIsOnline(getState())) {
      return;
    }
    if (isReachable) {
      dispatch(connectivitySlice.actions.connectionRestored());
      dispatch(refetchActiveQueries());
    }
    syncScheduler.requestRun();
  };
}
