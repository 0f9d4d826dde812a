import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { zListCreate } from '../../api/generated/schemas';
import { useForm } from '../../hooks/useForm';
import { suggestListTitle } from '../../lib/ratedItems';
import { useAccount } from '../../session/SessionContext';
import { selectRatedItems } from '../../store/history';
import { createList } from '../../store/lists';

const DEFAULT_ENTRY_COUNT = 25;

const MESSAGES = {
  title: `Keep the title to ${zListCreate.shape.title.maxLength} characters`,
};

function groupItemsByKind(summaries) {
  return groupBy(
    summaries.map(summary => summary.item),
    'kind',
  );
}

/** The form that creates a list from the RatingsView `view`. A blank title becomes `suggestedTitle`. */
export function useListFromRatings(view) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const summaries = useSelector(state => selectRatedItems(state, view));
  // A sync while the form is open must not change what the user confirms.
  const [itemsByKind] = useState(() => groupItemsByKind(summaries));
  const [listId] = useState(generateUuid);
  const kinds = orderBy(
    Object.keys(itemsByKind),
    key => itemsByKind[key].length,
    'desc',
  );

  async function saveList({ maxEntryCount, ...values }) {
    const items = itemsByKind[values.kind].slice(0, maxEntryCount);
    const contents = items.map(item => ({ item }));
    await dispatch(createList({ id: listId, values, contents }));
    navigation.replace('ListEditor', { listId });
  }

  const form = useForm({
    initialValues: {
      title: '',
      kind: kinds[0],
      maxEntryCount: DEFAULT_ENTRY_COUNT,
      visibility: useAccount().defaultVisibility,
    },
    schema: zListCreate,
    messages: MESSAGES,
    getPayload: values => ({
      ...values,
      title:
        values.title.trim() || suggestListTitle({ ...view, kind: values.kind }),
    }),
    onSubmit: saveList,
  });
  const { kind, maxEntryCount } = form.values;

  return {
    form,
    kinds,
    items: itemsByKind[kind],
    entryCount: Math.min(maxEntryCount, itemsByKind[kind].length),
    suggestedTitle: suggestListTitle({ ...view, kind }),
  };
}
