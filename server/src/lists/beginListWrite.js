import { createDeletedProblem, recordUpdate } from '../sync/writes.js';
import { advanceListTimestamp } from './queries.js';

/**
 * Starts a write to the details, the order or an entry of one of the user's lists.
 * Other writes to the list wait until the commit, and the next pull sends it.
 * Returns `{ list, updatedAt }`, where `updatedAt` is the clamped time of the write.
 */
export async function beginListWrite(db, user, listId, input) {
  const write = {
    entity: 'lists',
    rowId: listId,
    userId: user.id,
    updatedAt: input.updatedAt,
  };
  const { updatedAt } = await recordUpdate(db, write);
  const list = await advanceListTimestamp(db, listId, updatedAt);
  if (!list) {
    // No update contains a whole list, so even a later write cannot recreate one.
    // The rollback restores the tombstone that recordUpdate cleared.
    throw createDeletedProblem(write);
  }
  return { list, updatedAt };
}
