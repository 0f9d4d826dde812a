import { createSelector } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';
import { MAX_ENTRY_COUNT } from '../api/lists';
import {
  assignPositions,
  findEntryByRef,
  getContentKind,
  getRefId,
  insertEntry,
} from '../lib/listEntries';
import { createTimestamp, enqueueMutation } from '../sync/enqueueMutation';
import { getOrderSubjectId } from '../sync/mutations/listMutations';
import { omitUnchangedVisibility } from '../sync/omitUnchangedVisibility';
import { selectResolvedId } from '../sync/queueSlice';
import { createRowsSelector } from '../sync/selectors';
import { selectConcerts } from './concerts';

/** Replaces the concerts in `list` with their current versions and omits the deleted ones. */
function embedConcerts(list, concertsById) {
  const entries = list.entries
    .filter(entry => concertsById.has(entry.refId))
    .map(entry => ({ ...entry, concert: concertsById.get(entry.refId) }));
  return { ...list, entries: assignPositions(entries) };
}

/** Returns the user's lists with their entries, most recently changed first. */
export const selectLists = createSelector(
  [createRowsSelector('lists'), selectConcerts],
  (lists, concerts) => {
    const concertsById = new Map(
      concerts.map(concert => [concert.id, concert]),
    );
    return lists.map(list =>
      list.kind === 'concert' ? embedConcerts(list, concertsById) : list,
    );
  },
);

export function selectList(state, listId) {
  return selectLists(state).find(list => list.id === listId);
}

export const selectListsOfKind = createSelector(
  [selectLists, (state, kind) => kind],
  (lists, kind) => lists.filter(list => list.kind === kind),
);

/** `code` is the one with which the server would refuse the same write. */
function createWriteError(code, message) {
  return Object.assign(new Error(message), { code });
}

function requireList(state, listId) {
  const list = selectList(state, listId);
  if (!list) {
    throw createWriteError('not_found', `list ${listId} does not exist`);
  }
  return list;
}

function assertCanAdd(list, kind, refId) {
  if (kind !== list.kind) {
    const message = `content must be of kind ${list.kind}, received ${kind}`;
    throw createWriteError('wrong_kind', message);
  }
  if (findEntryByRef(list, refId)) {
    const message = `list ${list.id} already has refId ${refId}`;
    throw createWriteError('duplicate_entry', message);
  }
  if (list.entries.length >= MAX_ENTRY_COUNT) {
    const message = `list ${list.id} already has ${MAX_ENTRY_COUNT} entries`;
    throw createWriteError('list_full', message);
  }
}

function enqueueListWrite(listId, fields) {
  return async (dispatch, getState) => {
    const list = requireList(getState(), listId);
    const updatedAt = dispatch(createTimestamp(list.updatedAt));
    await dispatch(enqueueMutation({ ...fields, rowId: listId, updatedAt }));
  };
}

function enqueueEntryWrite({ id, listId, refId }, fields) {
  return enqueueListWrite(listId, {
    ...fields,
    subjectId: id,
    dependencyIds: [listId, refId],
  });
}

function buildEntry(listId, content, position) {
  const { item = null, venue = null, concert = null } = content;
  return {
    id: generateUuid(),
    listId,
    refId: getRefId(content),
    position,
    note: null,
    item,
    venue,
    concert,
  };
}

/** `values` are `title`, `kind` and `visibility`. Each EntryContent of `contents` becomes an entry. */
export function createList({ id, values, contents = [] }) {
  return (dispatch, getState, { userId }) => {
    const updatedAt = dispatch(createTimestamp());
    const row = {
      ...values,
      id,
      userId,
      // The server generates the slug.
      shareSlug: null,
      entries: contents.map((content, index) =>
        buildEntry(id, content, index + 1),
      ),
      createdAt: updatedAt,
      updatedAt,
    };
    return dispatch(
      enqueueMutation({
        type: 'lists/create',
        rowId: id,
        dependencyIds: contents.map(getRefId),
        row,
        values,
        updatedAt,
      }),
    );
  };
}

/** `list` is the version that the user edited. `values` are `title` and `visibility`. */
export function updateList(list, values) {
  return enqueueListWrite(list.id, {
    type: 'lists/update',
    values: omitUnchangedVisibility(values, list),
  });
}

export function deleteList(listId) {
  return enqueueListWrite(listId, { type: 'lists/delete' });
}

/**
 * Adds the EntryContent `content` at `position`, by default the end, and resolves with
 * the entry. Rejects with the code `wrong_kind`, `duplicate_entry` or `list_full`.
 */
export function addEntry(listId, content, position) {
  return async (dispatch, getState) => {
    const list = requireList(getState(), listId);
    const refId = selectResolvedId(getState(), getRefId(content));
    assertCanAdd(list, getContentKind(content), refId);
    const entry = {
      ...buildEntry(listId, content, position ?? list.entries.length + 1),
      refId,
    };
    await dispatch(
      enqueueEntryWrite(entry, {
        type: 'listEntries/create',
        row: entry,
        previousEntryId: position && list.entries[position - 2]?.id,
        values: { refId, position },
      }),
    );
    return entry;
  };
}

export function updateEntryNote(entry, note) {
  return enqueueEntryWrite(entry, {
    type: 'listEntries/update',
    values: { note },
  });
}

export function removeEntry(entry) {
  return enqueueEntryWrite(entry, { type: 'listEntries/delete' });
}

/**
 * Undoes removeEntry. The server refuses the id of a deleted entry, so this adds a new one.
 * The note is a separate write, so that it also applies after a `duplicate_entry` response.
 */
export function restoreEntry(entry) {
  return async dispatch => {
    const newEntry = await dispatch(
      addEntry(entry.listId, entry, entry.position),
    );
    if (entry.note) {
      await dispatch(updateEntryNote(newEntry, entry.note));
    }
  };
}

export function moveEntry({ id, listId }, position) {
  return async (dispatch, getState) => {
    const { entries } = requireList(getState(), listId);
    const movedEntry = { id: selectResolvedId(getState(), id) };
    const entryIds = insertEntry(entries, movedEntry, position).map(
      entry => entry.id,
    );
    await dispatch(
      enqueueListWrite(listId, {
        type: 'lists/reorder',
        subjectId: getOrderSubjectId(listId),
        dependencyIds: [listId],
        values: { entryIds },
      }),
    );
  };
}
