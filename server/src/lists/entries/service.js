import { randomUUID } from 'node:crypto';
import { mapConstraintErrors } from '../../db/errors.js';
import {
  createNotFoundProblem,
  createReferenceProblem,
  createWrongKindProblem,
  Problem,
} from '../../http/problems.js';
import { beginListWrite } from '../beginListWrite.js';
import {
  deleteEntryRow,
  findEntry,
  findEntryKeys,
  findRefKinds,
  hasTombstone,
  insertEntry,
  updateEntryNote,
} from './queries.js';
import { MAX_ENTRY_COUNT } from './schemas.js';

function createOwnershipProblem(entryId) {
  const detail = `entry id must not identify an entry of another list, received ${entryId}`;
  return new Problem('not_owner', detail);
}

/** Returns the entry or undefined. Throws when it belongs to another list. */
async function findEntryInList(db, list, entryId) {
  const entry = await findEntry(db, entryId, list.userId);
  if (entry && entry.listId !== list.id) {
    throw createOwnershipProblem(entryId);
  }
  return entry;
}

async function assertEntryNotDeleted(db, listId, entryId) {
  if (await hasTombstone(db, listId, entryId)) {
    throw new Problem('entry_deleted', `list entry ${entryId} was deleted`);
  }
}

async function assertRefKind(db, list, refId) {
  const kinds = await findRefKinds(db, refId, list.userId);
  if (kinds.length === 0) {
    throw createReferenceProblem('refId', refId);
  }
  if (!kinds.includes(list.kind)) {
    throw createWrongKindProblem('refId', list.kind, kinds[0]);
  }
}

function assertRefIsNew(entryKeys, refId) {
  const duplicate = entryKeys.find(entry => entry.refId === refId);
  if (duplicate) {
    const detail = `refId must not be in the list already, received ${refId}`;
    throw new Problem('duplicate_entry', detail, {
      extensions: { existingId: duplicate.id },
    });
  }
}

function assertListNotFull(listId, entryCount) {
  if (entryCount >= MAX_ENTRY_COUNT) {
    const detail = `list ${listId} already has the maximum of ${MAX_ENTRY_COUNT} entries`;
    throw new Problem('list_full', detail);
  }
}

export async function createEntry(db, user, listId, input) {
  const { id = randomUUID(), refId, note } = input;
  const { list, updatedAt } = await beginListWrite(db, user, listId, input);
  await assertEntryNotDeleted(db, listId, id);
  const storedEntry = await findEntryInList(db, list, id);
  if (storedEntry) {
    return storedEntry;
  }

  await assertRefKind(db, list, refId);
  const entryKeys = await findEntryKeys(db, listId);
  assertRefIsNew(entryKeys, refId);
  assertListNotFull(listId, entryKeys.length);

  const position = Math.min(input.position ?? Infinity, entryKeys.length + 1);
  await mapConstraintErrors(
    insertEntry(db, list, { id, refId, position, note, updatedAt }),
    { list_entries_pkey: () => createOwnershipProblem(id) },
  );
  return findEntry(db, id, user.id);
}

export async function updateEntry(db, user, { listId, entryId }, input) {
  const { list, updatedAt } = await beginListWrite(db, user, listId, input);
  await assertEntryNotDeleted(db, listId, entryId);
  const storedEntry = await findEntryInList(db, list, entryId);
  if (!storedEntry) {
    throw createNotFoundProblem('list entry', entryId);
  }
  await updateEntryNote(db, entryId, { note: input.note, updatedAt });
  return findEntry(db, entryId, user.id);
}

export async function deleteEntry(db, user, { listId, entryId }, input) {
  const { list, updatedAt } = await beginListWrite(db, user, listId, input);
  const storedEntry = await findEntryInList(db, list, entryId);
  const hasLaterWrite =
    storedEntry && new Date(storedEntry.updatedAt) > updatedAt;
  if (!hasLaterWrite) {
    await deleteEntryRow(db, listId, entryId);
  }
}
