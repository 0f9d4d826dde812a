import { difference, intersection } from 'lodash-es';
import { createFieldProblem } from '../http/problems.js';
import { beginListWrite } from './beginListWrite.js';
import {
  findEntryKeys,
  findForeignEntryId,
  updateEntryPositions,
} from './entries/queries.js';
import { findList, updateOrderTimestamp } from './queries.js';

async function assertNoForeignEntry(db, listId, entryIds) {
  const foreignId = await findForeignEntryId(db, listId, entryIds);
  if (foreignId) {
    const message = `entryIds must not contain an entry of another list, received ${foreignId}`;
    throw createFieldProblem('foreign_entry', 'entryIds', message);
  }
}

/** Returns the requested ids that still exist, then the stored ids that were not requested. */
function mergeOrder(requestedIds, storedIds) {
  return [
    ...intersection(requestedIds, storedIds),
    ...difference(storedIds, requestedIds),
  ];
}

export async function reorderList(db, user, listId, input) {
  const { list, updatedAt } = await beginListWrite(db, user, listId, input);
  const storedIds = (await findEntryKeys(db, listId)).map(entry => entry.id);
  await assertNoForeignEntry(db, listId, difference(input.entryIds, storedIds));
  // An equal timestamp is a repeated request, which must not move entries that were inserted since.
  if (list.orderUpdatedAt === null || updatedAt > list.orderUpdatedAt) {
    await updateEntryPositions(db, mergeOrder(input.entryIds, storedIds));
    await updateOrderTimestamp(db, listId, updatedAt);
  }
  return findList(db, listId, user.id);
}
