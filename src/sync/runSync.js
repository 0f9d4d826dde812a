import { syncEnded } from '../store/connectivitySlice';
import { pullChanges, pullRestoredDatabase } from './pull';
import { pushMutations } from './push';

function recoverFromPullError(error) {
  return async dispatch => {
    if (error.code !== 'unknown_cursor') {
      throw error;
    }
    await dispatch(pullRestoredDatabase());
    await dispatch(pushMutations());
    await dispatch(pullChanges());
  };
}

/** One sync attempt. The push and the pull never overlap, so an older row cannot replace a newer one. */
export function runSync() {
  return async dispatch => {
    try {
      await dispatch(pushMutations());
      await dispatch(pullChanges()).catch(error =>
        dispatch(recoverFromPullError(error)),
      );
      dispatch(syncEnded(null));
    } catch (error) {
      dispatch(syncEnded({ code: error.code }));
      throw error;
    }
  };
}
