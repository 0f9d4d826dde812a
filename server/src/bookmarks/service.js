import { randomUUID } from 'node:crypto';
import { mapConstraintErrors } from '../db/errors.js';
import { createReferenceProblem } from '../http/problems.js';
import { deleteRow } from '../sync/rows.js';
import {
  createDeletedProblem,
  recordCreation,
  recordEmbeddedChange,
  recordUpdate,
} from '../sync/writes.js';
import {
  clearFromUser,
  deleteBookmarkRow,
  findBookmarksFromUser,
  findItemBookmark,
  findLoggedBookmarkId,
  upsertBookmark,
} from './queries.js';

const ENTITY = 'bookmarks';

export function deleteBookmark(db, user, bookmarkId, input) {
  const repository = { entity: ENTITY, deleteRow: deleteBookmarkRow };
  return deleteRow(db, repository, { user, rowId: bookmarkId, input });
}

/** Deletes the user's bookmark of the item unless it is newer than all their logs of the item. */
export async function clearLoggedBookmark(db, user, itemId) {
  const bookmarkId = await findLoggedBookmarkId(db, {
    userId: user.id,
    itemId,
  });
  if (bookmarkId) {
    await deleteBookmark(db, user, bookmarkId, {});
  }
}

async function storeBookmark(db, write, values) {
  const storedId = await mapConstraintErrors(upsertBookmark(db, values), {
    bookmarks_item_id_fkey: () =>
      createReferenceProblem('itemId', values.itemId),
  });
  if (storedId !== write.rowId) {
    await recordUpdate(db, { ...write, rowId: storedId });
  }
}

/** Returns the user's bookmark of the item, which has another id when it existed already. */
export async function createBookmark(db, user, input) {
  const { id = randomUUID(), itemId } = input;
  const userId = user.id;
  const write = {
    entity: ENTITY,
    rowId: id,
    userId,
    updatedAt: input.updatedAt,
  };
  const { isNew, updatedAt } = await recordCreation(db, write);
  if (isNew) {
    await storeBookmark(db, write, { ...input, id, userId, updatedAt });
  }
  const bookmark = await findItemBookmark(db, { userId, itemId });
  if (!bookmark) {
    throw createDeletedProblem(write);
  }
  // Another device can have logged the item while this write was queued.
  await clearLoggedBookmark(db, user, itemId);
  return bookmark;
}

async function recordEmbeddedChanges(db, changes) {
  for (const change of changes) {
    await recordEmbeddedChange(db, { entity: ENTITY, ...change });
  }
}

/** Removes `friendId` from the bookmarks of `ownerId`, or of every user, and makes the next pull send them. */
export async function clearBookmarkSources(db, { friendId, ownerId }) {
  await recordEmbeddedChanges(
    db,
    await clearFromUser(db, { friendId, ownerId }),
  );
}

/** Makes the next pull send the bookmarks that embed the profile of `friendId`. */
export async function recordBookmarkSourceChange(db, friendId) {
  await recordEmbeddedChanges(db, await findBookmarksFromUser(db, friendId));
}
