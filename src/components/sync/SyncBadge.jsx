import Clock from 'lucide-react-native/icons/clock';
import { useCallback } from 'react';
import { Pressable } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { selectIsOnline } from '../../store/connectivitySlice';
import { retryChange } from '../../sync/requestSync';
import { selectSyncState } from '../../sync/selectors';
import { Tag } from '../ui/Tag';
import { useNestedAction } from '../ui/Touchable';

const PENDING_DELAY_MS = 1000;
const RETRY_HIT_SLOP = 12;

/** Online, it waits before showing, so that a normal save does not flicker. */
function PendingBadge() {
  const isOnline = useSelector(selectIsOnline);
  const hasDelayElapsed = useDebouncedValue(true, PENDING_DELAY_MS, false);
  return isOnline && !hasDelayElapsed ? null : (
    <Tag icon={Clock} label="Pending" color="warning" />
  );
}

/** It has no role because it is nested in a row's button. */
function RetryBadge({ rowId }) {
  const dispatch = useDispatch();
  const retryRow = useCallback(
    () => dispatch(retryChange(rowId)),
    [dispatch, rowId],
  );
  useNestedAction('Retry', retryRow);
  return (
    <Pressable hitSlop={RETRY_HIT_SLOP} onPress={retryRow}>
      <Tag label="Not saved · Retry" color="danger" />
    </Pressable>
  );
}

/** `rowId` identifies a row or a list entry. Renders nothing when that is synced. */
export function SyncBadge({ rowId }) {
  const syncState = useSelector(state => selectSyncState(state, rowId));
  if (syncState === 'synced') {
    return null;
  }
  return syncState === 'failed' ? (
    <RetryBadge rowId={rowId} />
  ) : (
    <PendingBadge />
  );
}
