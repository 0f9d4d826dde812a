import sql from 'sql-template-tag';
import { buildItemJson } from '../catalog/queries.js';
import { findRowsByIds } from '../sync/rowQueries.js';
import { buildProfileCondition, userSummaryJson } from '../users/queries.js';

const bookmarkColumns = sql`
  bookmarks.id,
  bookmarks.user_id,
  bookmarks.item_id,
  ${buildItemJson(sql`bookmarks.item_id`)} AS item,
  bookmarks.from_user_id,
  (
    SELECT ${userSummaryJson}
    FROM users
    WHERE users.id = bookmarks.from_user_id
      AND ${buildProfileCondition(sql`bookmarks.user_id`)}
  ) AS from_user,
  bookmarks.created_at,
  bookmarks.updated_at
`;

export function findBookmarksByIds(db, bookmarkIds) {
  const table = { name: 'bookmarks', columns: bookmarkColumns };
  return findRowsByIds(db, table, bookmarkIds);
}

export function findItemBookmark(db, { userId, itemId }) {
  return db.getRow(sql`
    SELECT ${bookmarkColumns}
    FROM bookmarks
    WHERE user_id = ${userId}
      AND item_id = ${itemId}
  `);
}

/** Inserts `bookmark`, or advances the timestamp of the user's bookmark of the item. Returns the stored id. */
export async function upsertBookmark(db, bookmark) {
  const { userId, itemId, fromUserId, updatedAt } = bookmark;
  const visibleFriendId = sql`(
    SELECT users.id
    FROM users
    WHERE users.id = ${fromUserId}
      AND users.id <> ${userId}
      AND ${buildProfileCondition(userId)}
    FOR KEY SHARE
  )`;
  const { id } = await db.getRow(sql`
    INSERT INTO bookmarks (id, user_id, item_id, from_user_id, created_at, updated_at)
    VALUES (${bookmark.id}, ${userId}, ${itemId}, ${visibleFriendId}, ${updatedAt}, ${updatedAt})
    ON CONFLICT (user_id, item_id) DO UPDATE
    SET updated_at = greatest(bookmarks.updated_at, excluded.updated_at)
    RETURNING id
  `);
  return id;
}

/** Returns the id of the user's bookmark of the item when they have logged the item since. */
export async function findLoggedBookmarkId(db, { userId, itemId }) {
  const row = await db.getRow(sql`
    SELECT bookmarks.id
    FROM bookmarks
    JOIN logs USING (user_id, item_id)
    WHERE user_id = ${userId}
      AND item_id = ${itemId}
      AND logs.created_at >= bookmarks.updated_at
      AND NOT logs.is_imported
  `);
  return row?.id;
}

export function deleteBookmarkRow(db, bookmarkId) {
  return db.execute(sql`DELETE FROM bookmarks WHERE id = ${bookmarkId}`);
}

/** Returns `{ rowId, userId }` for each changed bookmark. Without `ownerId`, it changes those of every user. */
export function clearFromUser(db, { friendId, ownerId }) {
  return db.getRows(sql`
    UPDATE bookmarks
    SET from_user_id = NULL
    WHERE from_user_id = ${friendId}
      AND user_id = coalesce(${ownerId}, user_id)
    RETURNING id AS row_id, user_id
  `);
}

/** Returns `{ rowId, userId }` for each bookmark that came from `friendId`. */
export function findBookmarksFromUser(db, friendId) {
  return db.getRows(sql`
    SELECT id AS row_id, user_id
    FROM bookmarks
    WHERE from_user_id = ${friendId}
  `);
}
