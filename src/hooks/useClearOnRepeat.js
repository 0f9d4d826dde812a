import { useDispatch, useStore } from 'react-redux';
import { findOnRepeatLogs } from '../lib/logs';
import { showErrorToast, showToast } from '../overlays/toast';
import { selectItemLogs, setLogOnRepeat } from '../store/logs';

/** Returns a function that takes an item off repeat and offers Undo. */
export function useClearOnRepeat() {
  const dispatch = useDispatch();
  const store = useStore();

  async function setOnRepeat(logs, onRepeat) {
    for (const log of logs) {
      await dispatch(setLogOnRepeat(log.id, onRepeat));
    }
  }

  function offerUndo(item, logs) {
    showToast(`Took ${item.title} off repeat`, {
      label: 'Undo',
      onPress: () => setOnRepeat(logs, true).catch(showErrorToast),
    });
  }

  return function clearOnRepeat(item) {
    const logs = findOnRepeatLogs(selectItemLogs(store.getState(), item.id));
    return setOnRepeat(logs, false).then(
      () => offerUndo(item, logs),
      showErrorToast,
    );
  };
}
