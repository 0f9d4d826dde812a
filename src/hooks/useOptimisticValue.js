import { useDispatch, useSelector } from 'react-redux';
import { showErrorToast } from '../overlays/toast';
import {
  saveLatestValue,
  selectPendingValue,
} from '../store/pendingValuesSlice';

/**
 * Returns `[value, setValue]` for a primitive that the server holds. A change shows at once
 * in every control with the same `key`, and reverts to `savedValue` when `saveValue` rejects.
 */
export function useOptimisticValue(key, savedValue, saveValue) {
  const dispatch = useDispatch();
  const pendingValue = useSelector(state => selectPendingValue(state, key));

  function setValue(value) {
    dispatch(saveLatestValue(key, value, saveValue)).catch(showErrorToast);
  }

  return [pendingValue ?? savedValue, setValue];
}
