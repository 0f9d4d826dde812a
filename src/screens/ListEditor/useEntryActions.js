import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';
import { getEntryDisplay } from '../../lib/entryDisplay';
import { showErrorToast, showToast } from '../../overlays/toast';
import { moveEntry, removeEntry, restoreEntry } from '../../store/lists';

function bindEntryActions(dispatch) {
  function offerUndo(entry) {
    showToast(`Removed ${getEntryDisplay(entry).title}`, {
      label: 'Undo',
      onPress: () => dispatch(restoreEntry(entry)).catch(showErrorToast),
    });
  }

  return {
    onMove: (entry, position) =>
      dispatch(moveEntry(entry, position)).then(
        () =>
          AccessibilityInfo.announceForAccessibility(
            `Moved to number ${position}`,
          ),
        showErrorToast,
      ),
    onRemove: entry =>
      dispatch(removeEntry(entry)).then(() => offerUndo(entry), showErrorToast),
  };
}

/** Returns `onMove(entry, position)` and `onRemove(entry)`, which are stable so that rows can be memoized. */
export function useEntryActions() {
  const dispatch = useDispatch();
  return useMemo(() => bindEntryActions(dispatch), [dispatch]);
}
