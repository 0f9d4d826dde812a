import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useAddEntry } from '../../hooks/useAddEntry';
import { existingSubjectChosen } from '../../sync/queueSlice';
import { requestSync } from '../../sync/requestSync';

/** Returns the function that leaves the screen with the saved item or with a match from the catalog. */
export function useSelectItem({ listId, refusedItem }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const addContent = useAddEntry(listId);

  function replaceRefusedItem(item) {
    dispatch(
      existingSubjectChosen({
        subjectId: refusedItem.id,
        existingId: item.id,
      }),
    );
    dispatch(requestSync());
    navigation.goBack();
  }

  async function addToList(item) {
    await addContent({ item });
    navigation.popTo('ListEditor', { listId });
  }

  function openLogEditor(item) {
    navigation.replace('ItemDetail', { itemId: item.id, item });
    navigation.push('LogEditor', { item });
  }

  if (refusedItem) {
    return replaceRefusedItem;
  }
  return listId ? addToList : openLogEditor;
}
