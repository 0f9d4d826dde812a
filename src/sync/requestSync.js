import { failuresCleared } from './queueSlice';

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

/** Enables syncing. The API refuses it until the account has a handle. */
export function startSync() {
  return (dispatch, getState, { syncScheduler }) =>
    syncScheduler.startScheduler();
}
