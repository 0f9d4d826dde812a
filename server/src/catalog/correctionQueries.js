import sql from 'sql-template-tag';
import { computeMatchKey } from './keys.js';
import { catalogItemJson } from './queries.js';
import { unlistedItemAssignments } from './unusedRows.js';

/** Returns `{ item, albumTitle, createdBy }`, or undefined. The lock blocks new references to the item. */
export function lockItem(db, itemId) {
  return db.getRow(sql`
    SELECT ${catalogItemJson} AS item, album_title, created_by
    FROM catalog_items
    WHERE id = ${itemId}
    FOR UPDATE
  `);
}

/** Returns the condition that the operator or an account other than `userId` added or uses a row of `items`. */
function buildSharedCondition(userId) {
  return sql`(
    items.is_operator_supplied
    OR items.created_by IS DISTINCT FROM ${userId}
    OR EXISTS (SELECT FROM logs WHERE item_id = items.id AND user_id <> ${userId})
    OR EXISTS (SELECT FROM concerts WHERE headliner_item_id = items.id AND user_id <> ${userId})
    OR EXISTS (SELECT FROM bookmarks WHERE item_id = items.id AND user_id <> ${userId})
    OR EXISTS (
      SELECT
      FROM list_entries
      JOIN lists ON lists.id = list_entries.list_id
      WHERE item_id = items.id
        AND user_id <> ${userId}
    )
  )`;
}

/**
 * Returns whether only `creatorId` uses `item` and the items that link to it. An item
 * that moderation or an undone import unlisted has a random match key, and stays unlisted.
 */
export async function isItemCorrectable(db, item, creatorId) {
  const row = await db.getRow(sql`
    SELECT id
    FROM catalog_items
    WHERE id = ${item.id}
      AND source = 'manual'
      AND match_key = ${computeMatchKey(item)}
      AND NOT EXISTS (
        SELECT
        FROM catalog_items AS items
        WHERE ${item.id}::uuid IN (items.id, items.artist_id, items.album_id)
          AND ${buildSharedCondition(creatorId)}
      )
  `);
  return row !== undefined;
}

export function unlistItem(db, itemId) {
  return db.execute(sql`
    UPDATE catalog_items
    SET ${unlistedItemAssignments}
    WHERE id = ${itemId}
  `);
}
