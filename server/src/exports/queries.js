import sql from 'sql-template-tag';
import { formatTimestamp } from '../db/formatTimestamp.js';

function buildExportedItem(itemId) {
  return sql`(
    SELECT json_build_object(
      'id', item.id,
      'discogsId', CASE WHEN item.source = 'discogs' THEN item.source_id END,
      'kind', item.kind,
      'title', item.title,
      'artistName', item.artist_name,
      'albumTitle', coalesce(item.album_title, (SELECT title FROM catalog_items WHERE id = item.album_id)),
      'year', item.year
    )
    FROM catalog_items AS item
    WHERE item.id = ${itemId}
  )`;
}

function buildExportedVenue(venueId) {
  return sql`(SELECT json_build_object('name', name, 'city', city) FROM venues WHERE venues.id = ${venueId})`;
}

/** Makes every statement of the transaction read the same snapshot. It must be the first statement. */
export function beginSnapshot(db) {
  return db.execute(
    sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`,
  );
}

export function findProfile(db, userId) {
  return db.getRow(sql`
    SELECT handle, display_name, created_at
    FROM users
    WHERE id = ${userId}
  `);
}

export function findLogs(db, userId) {
  return db.getRows(sql`
    SELECT id, ${buildExportedItem(sql`logs.item_id`)} AS item,
           listened_on, rating, review, on_repeat, visibility,
           ${formatTimestamp(sql`created_at`)} AS created_at,
           ${formatTimestamp(sql`updated_at`)} AS updated_at
    FROM logs
    WHERE user_id = ${userId}
    ORDER BY logs.created_at, id
  `);
}

export function findConcerts(db, userId) {
  return db.getRows(sql`
    SELECT id, ${buildExportedItem(sql`concerts.headliner_item_id`)} AS headliner,
           headliner_text, performers, event_name, type, attended_on,
           ${buildExportedVenue(sql`concerts.venue_id`)} AS venue,
           experience_rating,
           (SELECT rating FROM venue_ratings WHERE concert_id = concerts.id) AS venue_rating,
           notes, visibility, created_at, updated_at
    FROM concerts
    WHERE user_id = ${userId}
    ORDER BY created_at, id
  `);
}

export function findLists(db, userId) {
  return db.getRows(sql`
    SELECT id, title, kind, visibility, created_at, updated_at,
           ARRAY(
             SELECT json_build_object(
               'item', ${buildExportedItem(sql`list_entries.item_id`)},
               'venue', ${buildExportedVenue(sql`list_entries.venue_id`)},
               'concert', (
                 SELECT json_build_object(
                   'id', id,
                   'attendedOn', attended_on,
                   'venue', ${buildExportedVenue(sql`concerts.venue_id`)}
                 )
                 FROM concerts
                 WHERE concerts.id = list_entries.concert_id
               ),
               'note', note
             )
             FROM list_entries
             WHERE list_id = lists.id
             ORDER BY position
           ) AS entries
    FROM lists
    WHERE user_id = ${userId}
    ORDER BY created_at, id
  `);
}

export function findBookmarks(db, userId) {
  return db.getRows(sql`
    SELECT ${buildExportedItem(sql`bookmarks.item_id`)} AS item, from_user_id, created_at
    FROM bookmarks
    WHERE user_id = ${userId}
    ORDER BY created_at, id
  `);
}

/** Returns the user's comments with nothing of their posts but the id and type, because a post can become private. */
export function findComments(db, userId) {
  return db.getRows(sql`
    SELECT activities.type AS post_type, activities.id AS post_id, text, comments.created_at
    FROM comments
    JOIN activities ON activities.id = comments.activity_id
    WHERE comments.user_id = ${userId}
    ORDER BY comments.created_at, comments.id
  `);
}
