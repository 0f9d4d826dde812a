import sql, { raw } from 'sql-template-tag';
import {
  unlistedItemAssignments,
  unlistedVenueAssignments,
} from '../catalog/unusedRows.js';

const REDACTED_TEXT = 'Removed';

/** `refId` is the id of an item or a venue. */
export async function isOperatorSupplied(db, tableName, refId) {
  const row = await db.getRow(sql`
    SELECT is_operator_supplied
    FROM ${raw(tableName)}
    WHERE id = ${refId}
  `);
  return row.isOperatorSupplied;
}

export async function findUserId(db, handleOrEmail) {
  const row = await db.getRow(sql`
    SELECT id
    FROM users
    WHERE ${handleOrEmail} IN (handle, email)
  `);
  return row?.id;
}

export function insertSuspension(db, userId) {
  return db.execute(sql`
    WITH signed_out AS (
      DELETE FROM sessions WHERE user_id = ${userId}
    )
    INSERT INTO suspensions (user_id)
    VALUES (${userId})
    ON CONFLICT DO NOTHING
  `);
}

export function deleteSuspension(db, userId) {
  return db.execute(sql`DELETE FROM suspensions WHERE user_id = ${userId}`);
}

/** Replaces the names of the item, and excludes it from search, matching and the releases of its artist. */
export function redactItemRow(db, itemId) {
  return db.execute(sql`
    UPDATE catalog_items
    SET title = ${REDACTED_TEXT},
        artist_name = NULL,
        ${unlistedItemAssignments}
    WHERE id = ${itemId}
  `);
}

/** Replaces the names of the venue, and excludes it from search and matching. */
export function redactVenueRow(db, venueId) {
  return db.execute(sql`
    UPDATE venues
    SET name = ${REDACTED_TEXT},
        city = ${REDACTED_TEXT},
        ${unlistedVenueAssignments}
    WHERE id = ${venueId}
  `);
}

/** Returns `{ entity, rowId, userId }` for each synchronized row that embeds the item or venue `refId`. */
export function findEmbeddingRows(db, refId) {
  return db.getRows(sql`
    WITH embedding_concerts AS (
      SELECT id, user_id
      FROM concerts
      WHERE ${refId}::uuid IN (headliner_item_id, venue_id)
    )
    SELECT 'logs' AS entity, id AS row_id, user_id FROM logs WHERE item_id = ${refId}
    UNION
    SELECT entity, row_id, user_id FROM sync_records WHERE row_id = ${refId}
    UNION
    SELECT 'bookmarks', id, user_id FROM bookmarks WHERE item_id = ${refId}
    UNION
    SELECT 'concerts', id, user_id FROM embedding_concerts
    UNION
    SELECT 'lists', lists.id, lists.user_id
    FROM list_entries
    JOIN lists ON lists.id = list_entries.list_id
    WHERE ${refId}::uuid IN (item_id, venue_id)
       OR concert_id = ANY(ARRAY(SELECT id FROM embedding_concerts))
  `);
}
