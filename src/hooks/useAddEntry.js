import { useDispatch } from 'react-redux';
import { showErrorToast } from '../overlays/toast';
import { useServices } from '../services/ServicesContext';
import { addEntry } from '../store/lists';

/** Returns a function that appends an EntryContent to the list, or says why it cannot. */
export function useAddEntry(listId) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  return content =>
    dispatch(addEntry(listId, content)).then(
      haptics.playSelection,
      showErrorToast,
    );
}
