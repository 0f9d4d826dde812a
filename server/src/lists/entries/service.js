import { randomUUID } from 'node:crypto';
import { mapConstraintErrors } from '../../db/errors.js';
import {
  createNotFoundProblem,
  createReferenceProblem,
  createWrongKindProblem,
  Problem,
} from '../../http/problems.js';
import { isRowDeleted } from '../../sync/rowQueries.js';
import { beginListWrite } from '../beginListWrite.js';
import {
  advanceEntryTimestamp,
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

function createDeletedEntryProblem(entryId) {
  return new Problem('entry_deleted', `list entry ${entryId} was deleted`);
}

async function assertEntryNotDeleted(db, listId, entryId) {
  if (await hasTombstone(db, listId, entryId)) {
    throw createDeletedEntryProblem(entryId);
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

function assertListNotFull(listId, entryCount) {
  if (entryCount >= MAX_ENTRY_COUNT) {
    const detail = `list ${listId} already has the maximum of ${MAX_ENTRY_COUNT} entries`;
    throw new Problem('list_full', detail);
  }
}

async function isDeletedConcert(db, { kind, userId }, rowId) {
  return (
    kind === 'concert' &&
    isRowDeleted(db, { entity: 'concerts', rowId, userId })
  );
}

/** Returns the list's entry for `input.refId`, new or existing, or undefined when that is a deleted concert. */
export async function findOrCreateEntry(db, user, listId, input) {
  const { id = randomUUID(), refId, note } = input;
  const { list, updatedAt } = await beginListWrite(db, user, listId, input);
  await assertEntryNotDeleted(db, listId, id);
  const storedEntry = await findEntryInList(db, list, id);
  if (storedEntry) {
    return storedEntry;
  }

  if (await isDeletedConcert(db, list, refId)) {
    // With the tombstone, later writes to `id` fail with entry_deleted instead of not_found.
    await deleteEntryRow(db, listId, id);
    return undefined;
  }

  await assertRefKind(db, list, refId);
  const entryKeys = await findEntryKeys(db, listId);
  const duplicate = entryKeys.find(entry => entry.refId === refId);
  if (duplicate) {
    // An older deletion must not undo this write.
    await advanceEntryTimestamp(db, duplicate.id, updatedAt);
    return findEntry(db, duplicate.id, user.id);
  }
  assertListNotFull(listId, entryKeys.length);

  const position = Math.min(input.position ?? Infinity, entryKeys.length + 1);
  await mapConstraintErrors(
    insertEntry(db, list, { id, refId, position, note, updatedAt }),
    { list_entries_pkey: () => createOwnershipProblem(id) },
  );
  return findEntry(db, id, user.id);
}

/** `db` must not be a transaction: what `findOrCreateEntry` wrote is committed before a refusal. */
export async function createEntry(db, user, listId, input) {
  const { id = randomUUID(), refId } = input;
  const entry = await db.runTransaction(transaction =>
    findOrCreateEntry(transaction, user, listId, { ...input, id }),
  );
  if (!entry) {
    throw createDeletedEntryProblem(id);
  }
  if (entry.id !== id) {
    const detail = `refId must not be in the list already, received ${refId}`;
    throw new Problem('duplicate_entry', detail, {
      extensions: { existingId: entry.id },
    });
  }
  return entry;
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
