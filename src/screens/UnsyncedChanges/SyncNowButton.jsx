import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorText } from '../../components/form/ErrorText';
import { Button } from '../../components/ui/Button';
import { getErrorMessage } from '../../lib/errorMessages';
import { selectSyncError } from '../../store/connectivitySlice';
import { retryFailedMutations } from '../../sync/requestSync';

/** Sends every pending and failed change, and says why the latest attempt ended early. */
export function SyncNowButton() {
  const dispatch = useDispatch();
  const syncError = useSelector(selectSyncError);
  const [isSyncing, setIsSyncing] = useState(false);

  async function syncChanges() {
    setIsSyncing(true);
    await dispatch(retryFailedMutations());
    setIsSyncing(false);
  }

  return (
    <>
      <ErrorText
        align="center"
        message={syncError && getErrorMessage(syncError)}
      />
      <Button label="Sync now" isLoading={isSyncing} onPress={syncChanges} />
    </>
  );
}
