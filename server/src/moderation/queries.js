import sql from 'sql-template-tag';
import { userSummaryJson } from '../users/queries.js';

const REDACTED_TEXT = 'Removed';

/** Each query selects `id`, `author_id` and the text that the author wrote. */
const CONTENT_QUERY_BY_TYPE = {
  log: sql`SELECT id, user_id, review FROM logs`,
  concert: sql`
    SELECT id, user_id, concat_ws(' | ', headliner_text, event_name, nullif(performers, '{}'), notes)
    FROM concerts
  `,
  list: sql`
    SELECT id, user_id, concat_ws(' | ', title, (SELECT string_agg(note, ' | ') FROM list_entries WHERE list_id = lists.id))
    FROM lists
  `,
  comment: sql`SELECT id, user_id, text FROM comments`,
  user: sql`SELECT id, id, ${userSummaryJson}::text FROM users`,
  venue: sql`SELECT id, created_by, concat_ws(' | ', name, city) FROM venues`,
  item: sql`SELECT id, created_by, concat_ws(' | ', title, artist_name) FROM catalog_items`,
};

/** Returns `{ authorId, author, content }`, or undefined when the target was deleted. */
export function findTargetContent(db, { targetType, targetId }) {
  return db.getRow(sql`
    SELECT targets.author_id, authors.handle AS author, targets.content
    FROM (${CONTENT_QUERY_BY_TYPE[targetType]}) AS targets (id, author_id, content)
    LEFT JOIN users AS authors ON authors.id = targets.author_id
    WHERE targets.id = ${targetId}
  `);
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
        artist_id = NULL,
        album_title = NULL,
        album_id = NULL,
        match_key = gen_random_uuid(),
        title_key = gen_random_uuid(),
        search_vector = ''
    WHERE id = ${itemId}
  `);
}

/** Replaces the names of the venue, and excludes it from search and matching. */
export function redactVenueRow(db, venueId) {
  return db.execute(sql`
    UPDATE venues
    SET name = ${REDACTED_TEXT},
        city = ${REDACTED_TEXT},
        match_key = gen_random_uuid(),
        sort_name = '',
        search_vector = ''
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
