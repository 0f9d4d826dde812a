import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { useRemoveEntry } from '../../hooks/useRemoveEntry';
import { showErrorToast } from '../../overlays/toast';
import { moveEntry } from '../../store/lists';

function announceMove(position) {
  AccessibilityInfo.announceForAccessibility(`Moved to number ${position}`);
}

/** Returns `onMove(entry, position)` and `onRemove(entry)`, which are stable so that rows can be memoized. */
export function useEntryActions() {
  const dispatch = useDispatch();
  const onRemove = useRemoveEntry();
  const onMove = useCallback(
    (entry, position) =>
      dispatch(moveEntry(entry, position)).then(
        () => announceMove(position),
        showErrorToast,
      ),
    [dispatch],
  );
  return { onMove, onRemove };
}
