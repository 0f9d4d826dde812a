import { useDispatch, useSelector } from 'react-redux';
import { selectSyncError } from '../../store/connectivitySlice';
import { requestSync } from '../../sync/requestSync';
import { selectHasPulled } from '../../sync/selectors';
import { LoadError } from './LoadError';
import { RowsSkeleton } from './Skeleton';

/** Wraps the empty state of the user's own rows, which is true only after the first pull. */
export function OwnRowsFallback({ skeleton = <RowsSkeleton />, children }) {
  const dispatch = useDispatch();
  const hasPulled = useSelector(selectHasPulled);
  const syncError = useSelector(selectSyncError);
  if (hasPulled) {
    return children;
  }
  return syncError ? (
    <LoadError
      error={syncError}
      // The screen's OfflineNotice already reports the offline state.
      offlineTitle="Not on this phone yet"
      onRetry={() => dispatch(requestSync())}
    />
  ) : (
    skeleton
  );
}
