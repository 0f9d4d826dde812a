import { blockingFailuresCleared, failuresCleared } from './queueSlice';

/** Pushes and pulls now. Resolves when the attempt ends, whether or not it succeeded. */
export function requestSync() {
  return (dispatch, getState, { syncScheduler }) => syncScheduler.requestRun();
}

export function retryFailedMutations() {
  return dispatch => {
    dispatch(failuresCleared());
    return dispatch(requestSync());
  };
}

/** Resends the failed mutations of one row or list entry, and the failed ones that they depend on. */
export function retryChange(id) {
  return dispatch => {
    dispatch(blockingFailuresCleared(id));
    return dispatch(requestSync());
  };
}

/** Enables syncing. The API refuses it until the account has a handle. */
export function startSync() {
  return (dispatch, getState, { syncScheduler }) =>
    syncScheduler.startScheduler();
}
