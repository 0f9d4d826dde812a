import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {
  assignPositions,
  insertEntry,
  omitEntry,
  sortEntries,
} from '../../lib/listEntries';
import { defineRowMutations } from './defineRowMutations';

const rowMutations = defineRowMutations('lists', '/lists');

/** Returns `list` with the result of `getEntries(list.entries)`, or null when it is deleted. */
function updateEntries(list, { updatedAt }, getEntries) {
  if (!list) {
    return null;
  }
  return {
    ...list,
    entries: assignPositions(getEntries(list.entries)),
    updatedAt: updatedAt > list.updatedAt ? updatedAt : list.updatedAt,
  };
}

/** Two ids become equal when the server answers a new entry with an existing one. */
function getOrderedIds(mutation) {
  return uniq(mutation.values.entryIds);
}

/** The order of a list is its own subject, so that a reorder replaces only earlier reorders. */
export function getOrderSubjectId(listId) {
  return `${listId}:order`;
}

function getEntryUrl({ rowId, subjectId }) {
  return `/lists/${rowId}/entries/${subjectId}`;
}

/** `entries` can still contain deleted concerts, which `values.position` does not count. */
function getInsertPosition(entries, { previousEntryId, values }) {
  const previousEntry = entries.find(({ id }) => id === previousEntryId);
  return previousEntry ? previousEntry.position + 1 : values.position;
}

function applyEntryResponse(list, mutation, entry) {
  return updateEntries(list, mutation, entries =>
    entry
      ? insertEntry(entries, entry, entry.position)
      : omitEntry(entries, mutation.subjectId),
  );
}

export const listMutations = {
  ...rowMutations,
  create: {
    ...rowMutations.create,
    // Two refIds become equal when the server merges their items.
    applyToRow: (list, mutation) =>
      updateEntries(mutation.row, mutation, entries =>
        uniqBy(entries, 'refId'),
      ),
    buildRequest: mutation =>
      rowMutations.create.buildRequest({
        ...mutation,
        values: {
          ...mutation.values,
          entries: mutation.row.entries.map(entry =>
            pick(entry, 'id', 'refId'),
          ),
        },
      }),
  },
  update: {
    ...rowMutations.update,
    applyToRow: (list, { values, updatedAt }) =>
      list ? { ...list, ...values, updatedAt } : null,
  },
  reorder: {
    entity: 'lists',
    operation: 'replace',
    applyToRow: (list, mutation) =>
      updateEntries(list, mutation, entries =>
        sortEntries(entries, getOrderedIds(mutation)),
      ),
    buildRequest: mutation => ({
      method: 'put',
      url: `/lists/${mutation.rowId}/order`,
      data: {
        entryIds: getOrderedIds(mutation),
        updatedAt: mutation.updatedAt,
      },
    }),
  },
};

/** The row of these mutations is the list, and their subject is the entry. */
export const entryMutations = {
  create: {
    entity: 'lists',
    operation: 'create',
    applyToRow: (list, mutation) =>
      updateEntries(list, mutation, entries =>
        entries.some(entry => entry.refId === mutation.values.refId)
          ? entries
          : insertEntry(
              entries,
              mutation.row,
              getInsertPosition(entries, mutation),
            ),
      ),
    applyResponse: applyEntryResponse,
    buildRequest: ({ rowId, subjectId, values, updatedAt }) => ({
      method: 'post',
      url: `/lists/${rowId}/entries`,
      data: { ...values, id: subjectId, updatedAt },
    }),
  },
  update: {
    entity: 'lists',
    operation: 'update',
    applyToRow: (list, mutation) =>
      updateEntries(list, mutation, entries =>
        entries.map(entry =>
          entry.id === mutation.subjectId
            ? { ...entry, note: mutation.values.note }
            : entry,
        ),
      ),
    applyResponse: applyEntryResponse,
    buildRequest: mutation => ({
      ...rowMutations.update.buildRequest(mutation),
      url: getEntryUrl(mutation),
    }),
  },
  delete: {
    entity: 'lists',
    operation: 'delete',
    applyToRow: (list, mutation) => applyEntryResponse(list, mutation, null),
    applyResponse: applyEntryResponse,
    buildRequest: mutation => ({
      ...rowMutations.delete.buildRequest(mutation),
      url: getEntryUrl(mutation),
    }),
  },
};
