import { createSlice } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    /** Whether the API answered the latest request. It never prevents a request. */
    isOnline: true,
    /** Why the latest sync attempt ended early, or null. */
    syncError: null,
  },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    syncEnded(state, { payload: error }) {
      state.syncError = error;
    },
  },
  selectors: {
    selectSyncError: state => state.syncError,
    selectIsOnline: state => state.isOnline,
  },
});

export const { syncEnded } = connectivitySlice.actions;
export const { selectIsOnline, selectSyncError } = connectivitySlice.selectors;

export function updateConnectivity(isOnline) {
  return (dispatch, getState, { syncScheduler }) => {
    if (isOnline === selectIsOnline(getState())) {
      return;
    }
    dispatch(connectivitySlice.actions.connectivityChanged(isOnline));
    if (isOnline) {
      dispatch(baseApi.internalActions.onOnline());
      syncScheduler.requestRun();
    } else {
      // The retries detect when the API is reachable again.
      syncScheduler.scheduleRetry();
    }
  };
}
