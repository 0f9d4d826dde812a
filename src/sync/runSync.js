import { syncEnded } from '../store/connectivitySlice';
import { pullChanges } from './pull';
import { pushMutations } from './push';

/** One sync attempt. The push and the pull never overlap, so an older row cannot replace a newer one. */
export function runSync() {
  return async dispatch => {
    try {
      await dispatch(pushMutations());
      await dispatch(pullChanges());
      dispatch(syncEnded(null));
    } catch (error) {
      dispatch(syncEnded({ code: error.code }));
      throw error;
    }
  };
}
