import { useDispatch } from 'react-redux';
import { showErrorToast, showToast } from '../overlays/toast';
import { setLogOnRepeat } from '../store/logs';

/** Returns a function that clears `onRepeat` on the latest log of an item and offers Undo. */
export function useClearOnRepeat() {
  const dispatch = useDispatch();

  function offerUndo(log) {
    showToast(`Took ${log.item.title} off repeat`, {
      label: 'Undo',
      onPress: () =>
        dispatch(setLogOnRepeat(log.id, true)).catch(showErrorToast),
    });
  }

  return log =>
    dispatch(setLogOnRepeat(log.id, false)).then(
      () => offerUndo(log),
      showErrorToast,
    );
}
