import sql from 'sql-template-tag';
import { venueJson } from '../../venues/queries.js';

const itemJson = sql`json_build_object('kind', kind, 'title', title, 'artistName', artist_name, 'year', year)`;

/** An entry in the shape of a History, for a statement that reads `list_entries`. */
const entryJson = sql`
  json_build_object(
    'note', note,
    'item', (SELECT ${itemJson} FROM catalog_items WHERE id = item_id),
    'venue', (SELECT ${venueJson} FROM venues WHERE id = venue_id),
    'concert', (
      SELECT json_build_object('attendedOn', attended_on, 'venue', ${venueJson})
      FROM concerts
      JOIN venues ON venues.id = concerts.venue_id
      WHERE concerts.id = concert_id
    )
  )
`;

/** Returns the catalog items that have the id or the Discogs id of the exported `items`, each with its `key`. */
export function findExportedItems(db, items) {
  return db.getRows(sql`
    SELECT requested.key, id, catalog_items.kind, title, artist_name, year
    FROM unnest(
      ${items.map(item => item.key)}::text[],
      ${items.map(item => item.kind)}::item_kind[],
      ${items.map(item => item.id)}::uuid[],
      ${items.map(item => item.discogsId)}::text[]
    ) AS requested (key, kind, item_id, discogs_id)
    JOIN catalog_items ON id = coalesce(
      (SELECT id FROM catalog_items WHERE source = 'discogs' AND source_id = requested.discogs_id),
      requested.item_id
    )
    WHERE catalog_items.kind = requested.kind
  `);
}

export async function findStoredVenueKeys(db, venueKeys) {
  const rows = await db.getRows(sql`
    SELECT requested.key
    FROM unnest(${venueKeys}::text[]) AS requested (key)
    JOIN venues ON match_key = requested.key::uuid
  `);
  return rows.map(row => row.key);
}

export function findStoredLogs(db, userId) {
  return db.getRows(sql`
    SELECT logs.id, ${itemJson} AS item, listened_on, rating, review
    FROM logs
    JOIN catalog_items ON catalog_items.id = logs.item_id
    WHERE logs.user_id = ${userId}
    ORDER BY logs.created_at, logs.id
  `);
}

export function findStoredConcerts(db, userId) {
  return db.getRows(sql`
    SELECT concerts.id, attended_on, ${venueJson} AS venue,
           coalesce((SELECT title FROM catalog_items WHERE id = headliner_item_id), headliner_text) AS headliner_text,
           (SELECT rating FROM venue_ratings WHERE concert_id = concerts.id) AS venue_rating,
           performers, event_name, experience_rating, notes
    FROM concerts
    JOIN venues ON venues.id = concerts.venue_id
    WHERE concerts.user_id = ${userId}
    ORDER BY concerts.created_at, concerts.id
  `);
}

export function findStoredLists(db, userId) {
  return db.getRows(sql`
    SELECT id, kind, title,
           (SELECT coalesce(json_agg(${entryJson}), '[]') FROM list_entries WHERE list_id = lists.id) AS entries
    FROM lists
    WHERE user_id = ${userId}
    ORDER BY created_at, id
  `);
}

export function findStoredBookmarks(db, userId) {
  return db.getRows(sql`
    SELECT ${itemJson} AS item
    FROM bookmarks
    JOIN catalog_items ON catalog_items.id = bookmarks.item_id
    WHERE bookmarks.user_id = ${userId}
  `);
}

export function findStoredComments(db, userId) {
  return db.getRows(sql`
    SELECT id, activity_id AS post_id, text
    FROM comments
    WHERE user_id = ${userId}
  `);
}
