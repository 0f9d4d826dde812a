import { useDispatch } from 'react-redux';
import { showErrorToast } from '../overlays/toast';
import { useServices } from '../services/ServicesContext';
import { addEntry } from '../store/lists';

/** Returns a function that appends an EntryContent to the list, shows any error and resolves with whether it was added. */
export function useAddEntry(listId) {
  const dispatch = useDispatch();
  const { haptics } = useServices();

  return async function addContent(content) {
    try {
      await dispatch(addEntry(listId, content));
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    haptics.playSelection();
    return true;
  };
}
