import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { zListCreate } from '../../api/generated/schemas';
import { useAddEntry } from '../../hooks/useAddEntry';
import { useForm } from '../../hooks/useForm';
import { showSaveToast } from '../../overlays/toast';
import { useAccount } from '../../session/SessionContext';
import { createList, updateList } from '../../store/lists';

const MESSAGES = {
  title: `Enter a title of up to ${zListCreate.shape.title.maxLength} characters`,
};

/** Edits the details of `list`, or creates a list of `kind` that starts with `content`. */
export function useListForm({ list, kind = 'album', content }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { defaultVisibility } = useAccount();
  const [newListId] = useState(generateUuid);
  const addContent = useAddEntry(newListId);

  async function saveNewList(values) {
    await dispatch(createList({ id: newListId, values }));
    if (content) {
      await addContent(content);
    }
    navigation.replace('ListEditor', { listId: newListId });
  }

  async function saveDetails({ title, visibility }) {
    await dispatch(updateList(list, { title, visibility }));
    showSaveToast('List saved', list.id);
    navigation.goBack();
  }

  return useForm({
    initialValues: {
      title: list?.title ?? '',
      kind: list?.kind ?? kind,
      visibility: list?.visibility ?? defaultVisibility,
    },
    schema: zListCreate,
    messages: MESSAGES,
    getPayload: values => ({ ...values, title: values.title.trim() }),
    onSubmit: list ? saveDetails : saveNewList,
  });
}
