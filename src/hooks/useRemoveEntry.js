import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { getEntryDisplay } from '../lib/entryDisplay';
import { LONG_DURATION_MS, showErrorToast, showToast } from '../overlays/toast';
import { removeEntry, restoreEntry } from '../store/lists';

function describeRemovals([latestEntry, ...earlierEntries]) {
  const message = `Removed ${getEntryDisplay(latestEntry).title}`;
  return earlierEntries.length > 0
    ? `${message} and ${earlierEntries.length} more`
    : message;
}

function createRemovalHandler(dispatch) {
  // Latest first, which is the order in which their positions are valid.
  let undoStack = [];
  let undoExpiresAt = 0;

  async function undoRemovals() {
    for (const entry of undoStack.splice(0)) {
      await dispatch(restoreEntry(entry)).catch(showErrorToast);
    }
  }

  function offerUndo(entry) {
    undoStack = Date.now() < undoExpiresAt ? [entry, ...undoStack] : [entry];
    undoExpiresAt = Date.now() + LONG_DURATION_MS;
    showToast(describeRemovals(undoStack), {
      label: 'Undo',
      onPress: undoRemovals,
    });
  }

  return entry =>
    dispatch(removeEntry(entry)).then(() => offerUndo(entry), showErrorToast);
}

/** Returns a stable function that removes a list entry. One Undo restores consecutive removals. */
export function useRemoveEntry() {
  const dispatch = useDispatch();
  return useMemo(() => createRemovalHandler(dispatch), [dispatch]);
}
