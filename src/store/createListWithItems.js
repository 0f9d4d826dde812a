import { v4 as generateUuid } from 'uuid';
import { createTimestamp } from '../sync/enqueueMutation';
import {
  mutationsRolledBack as mutationsReplaced,
  selectMutations,
} from '../sync/queueSlice';
import { createList } from './lists';

function buildEntryMutation({ listId, item, position, updatedAt }) {
  const entry = {
    id: generateUuid(),
    listId,
    refId: item.id,
    position,
    note: null,
    item,
    venue: null,
    concert: null,
  };
  return {
    id: generateUuid(),
    type: 'listEntries/create',
    rowId: listId,
    subjectId: entry.id,
    dependencyIds: [listId, item.id],
    row: entry,
    values: { refId: item.id },
    updatedAt,
    failure: null,
  };
}

/**
 * Creates a list of the distinct catalog `items`, in their order. The entries are queued with
 * one action and one storage write, because addEntry rewrites the whole queue for each.
 */
export function createListWithItems({ id, values, items }) {
  return async (dispatch, getState, { flushQueue, syncScheduler }) => {
    await dispatch(createList({ id, values }));
    const updatedAt = dispatch(createTimestamp());
    const previousMutations = selectMutations(getState());
    const entryMutations = items.map((item, index) =>
      buildEntryMutation({ listId: id, item, position: index + 1, updatedAt }),
    );
    dispatch(mutationsReplaced([...previousMutations, ...entryMutations]));
    await flushQueue().catch(error => {
      dispatch(mutationsReplaced(previousMutations));
      throw error;
    });
    syncScheduler.requestRun();
  };
}
