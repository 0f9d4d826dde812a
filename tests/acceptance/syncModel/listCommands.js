import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import { v4 as generateUuid } from 'uuid';
import { selectConcerts } from '../../../src/store/concerts';
import * as lists from '../../../src/store/lists';
import { ABSENT } from './createOracle';
import { getContentKey, getEntryKey, getFieldKey } from './modelKeys';

const LIST_KINDS = ['album', 'concert', 'venue'];

function selectEntries(state) {
  return lists.selectLists(state).flatMap(list => list.entries);
}

/** Returns something that a list of `kind` can rank, or undefined when the phone has no concert. */
async function pickContent(context, kind) {
  if (kind === 'album') {
    return { item: await context.findOrCreateItem(kind) };
  }
  if (kind === 'venue') {
    return { venue: await context.findOrCreateVenue() };
  }
  const concert = context.pickValue(context.select(selectConcerts));
  return concert && { concert };
}

/** A write to a part of a list can prevent an earlier deletion of the list, but cannot undo one. */
function recordListWrite(context, listId, { key, value, ...options }) {
  context.recordWrite(listId, true, { isOptional: true });
  context.recordWrite(key, value, {
    ...options,
    requiredKeys: [listId, ...(options.requiredKeys ?? [])],
  });
}

function recordEntryWrite(context, entry, options) {
  recordListWrite(context, entry.listId, {
    key: getEntryKey(entry),
    copyId: entry.id,
    requiredKeys: [getContentKey(entry)],
    ...options,
  });
}

function recordDetails(context, { id, title, visibility }, editedList) {
  recordListWrite(context, id, { key: getFieldKey(id, 'title'), value: title });
  context.recordVisibility({ id, visibility }, editedList);
}

function recordOrder(context, listId, entries) {
  // An entry that was removed and added again has a new position.
  function hasSameOrder(actualKeys) {
    const expectedKeys = entries
      .filter(entry => !context.wasDeleted(getContentKey(entry)))
      .map(getEntryKey)
      .filter(key => !context.wasDeleted(key));
    return isEqual(intersection(actualKeys, expectedKeys), expectedKeys);
  }
  recordListWrite(context, listId, {
    key: getFieldKey(listId, 'order'),
    value: entries.map(getEntryKey),
    isMatch: hasSameOrder,
  });
}

async function createList(context) {
  const id = generateUuid();
  const kind = context.pickRow(LIST_KINDS);
  const values = { kind, title: context.text, visibility: context.visibility };
  const content = await pickContent(context, kind);
  await context.dispatch(
    lists.createList({ id, values, contents: content ? [content] : [] }),
  );
  context.recordWrite(id, true);
  recordDetails(context, { ...values, id });
  const { entries } = context.select(lists.selectList, id);
  recordOrder(context, id, entries);
  for (const entry of entries) {
    recordEntryWrite(context, entry, { value: true });
  }
}

async function updateList(context, list) {
  const values = { title: context.text, visibility: context.visibility };
  await context.dispatch(lists.updateList(list, values));
  recordDetails(context, { ...values, id: list.id }, list);
}

async function deleteList(context, list) {
  await context.dispatch(lists.deleteList(list.id));
  context.recordWrite(list.id, ABSENT);
}

async function addEntry(context, list) {
  const content = await pickContent(context, list.kind);
  const listedKeys = list.entries.map(getContentKey);
  if (content && !listedKeys.includes(getContentKey(content))) {
    const entry = await context.dispatch(lists.addEntry(list.id, content));
    recordEntryWrite(context, entry, { value: true });
  }
}

async function updateEntryNote(context, entry) {
  await context.dispatch(lists.updateEntryNote(entry, context.text));
  recordEntryWrite(context, entry, { value: true, isOptional: true });
  recordListWrite(context, entry.listId, {
    key: getFieldKey(getEntryKey(entry), 'note'),
    value: context.text,
    requiredKeys: [getEntryKey(entry), getContentKey(entry)],
  });
}

async function removeEntry(context, entry) {
  await context.dispatch(lists.removeEntry(entry));
  recordEntryWrite(context, entry, { value: ABSENT });
}

async function undoRemoval(context, entry) {
  await removeEntry(context, entry);
  await context.dispatch(lists.restoreEntry(entry));
  const restoredEntry = context
    .select(selectEntries)
    .find(listed => getEntryKey(listed) === getEntryKey(entry));
  recordEntryWrite(context, restoredEntry, { value: true });
}

async function moveEntry(context, entry) {
  const { entries } = context.select(lists.selectList, entry.listId);
  const { position } = context.pickValue(entries);
  await context.dispatch(lists.moveEntry(entry, position));
  const orderedEntries = entries.filter(({ id }) => id !== entry.id);
  orderedEntries.splice(position - 1, 0, entry);
  recordOrder(context, entry.listId, orderedEntries);
}

export const listCommands = {
  createList: { runCommand: createList },
  updateList: { runCommand: updateList, selectTargets: lists.selectLists },
  deleteList: { runCommand: deleteList, selectTargets: lists.selectLists },
  addEntry: { runCommand: addEntry, selectTargets: lists.selectLists },
  updateNote: { runCommand: updateEntryNote, selectTargets: selectEntries },
  removeEntry: { runCommand: removeEntry, selectTargets: selectEntries },
  undoRemoval: { runCommand: undoRemoval, selectTargets: selectEntries },
  moveEntry: { runCommand: moveEntry, selectTargets: selectEntries },
};
