import sql from 'sql-template-tag';
import { buildProfileCondition } from '../../users/queries.js';

export function insertLogs(db, userId, logs) {
  return db.execute(sql`
    INSERT INTO logs (
      id, user_id, item_id, listened_on, rating, review,
      on_repeat, visibility, is_imported, created_at, updated_at
    )
    SELECT id, ${userId}, "itemId", "listenedOn", rating, nullif(review, ''),
           "onRepeat", visibility, true, "createdAt", "updatedAt"
    FROM json_to_recordset(${JSON.stringify(logs)}) AS log (
      id uuid, "itemId" uuid, "listenedOn" date, rating smallint, review text,
      "onRepeat" boolean, visibility visibility, "createdAt" timestamptz, "updatedAt" timestamptz
    )
  `);
}

/** Inserts `concerts` and their venue ratings. The venue of each `venueKey` must exist. */
export function insertConcerts(db, userId, concerts) {
  return db.execute(sql`
    WITH imported AS (
      SELECT *, (SELECT id FROM venues WHERE match_key = "venueKey") AS venue_id
      FROM json_to_recordset(${JSON.stringify(concerts)}) AS concert (
        id uuid, "headlinerItemId" uuid, "headlinerText" text, performers text[], "eventName" text,
        type concert_type, "attendedOn" date, "venueKey" uuid, "experienceRating" smallint,
        "venueRating" smallint, notes text, visibility visibility,
        "createdAt" timestamptz, "updatedAt" timestamptz
      )
    ), inserted AS (
      INSERT INTO concerts (
        id, user_id, headliner_item_id, headliner_text, performers, event_name,
        type, attended_on, venue_id, experience_rating, notes, visibility,
        is_imported, created_at, updated_at
      )
      SELECT id, ${userId}, "headlinerItemId", nullif("headlinerText", ''), performers, nullif("eventName", ''),
             type, "attendedOn", venue_id, "experienceRating", nullif(notes, ''), visibility,
             true, "createdAt", "updatedAt"
      FROM imported
    )
    INSERT INTO venue_ratings (concert_id, venue_id, user_id, rating)
    SELECT id, venue_id, ${userId}, "venueRating"
    FROM imported
    WHERE "venueRating" IS NOT NULL
  `);
}

/** Inserts `list` and its entries. */
export function insertListWithEntries(db, userId, list) {
  return db.execute(sql`
    WITH inserted AS (
      INSERT INTO lists (
        id, user_id, title, kind, visibility,
        share_slug, created_at, updated_at, details_updated_at
      )
      VALUES (
        ${list.id}, ${userId}, ${list.title}, ${list.kind}, ${list.visibility},
        ${list.shareSlug}, ${list.createdAt}, ${list.updatedAt}, ${list.updatedAt}
      )
    )
    INSERT INTO list_entries (id, list_id, item_id, venue_id, concert_id, position, note, updated_at)
    SELECT gen_random_uuid(), ${list.id}, "itemId", (SELECT id FROM venues WHERE match_key = "venueKey"),
           "concertId", position, nullif(note, ''), ${list.updatedAt}
    FROM json_to_recordset(${JSON.stringify(list.entries)}) AS entry (
      "itemId" uuid, "venueKey" uuid, "concertId" uuid, position smallint, note text
    )
  `);
}

/** A bookmark keeps its `fromUserId` only when the user may see that account. */
export function insertBookmarks(db, userId, bookmarks) {
  return db.execute(sql`
    INSERT INTO bookmarks (id, user_id, item_id, from_user_id, created_at, updated_at)
    SELECT id, ${userId}, "itemId",
           (SELECT users.id FROM users WHERE users.id = "fromUserId" AND ${buildProfileCondition(userId)}),
           "createdAt", "updatedAt"
    FROM json_to_recordset(${JSON.stringify(bookmarks)}) AS bookmark (
      id uuid, "itemId" uuid, "fromUserId" uuid, "createdAt" timestamptz, "updatedAt" timestamptz
    )
    ON CONFLICT (user_id, item_id) DO NOTHING
  `);
}

export function insertComments(db, userId, comments) {
  return db.execute(sql`
    INSERT INTO comments (id, activity_id, user_id, text, created_at)
    SELECT id, "postId", ${userId}, text, "createdAt"
    FROM json_to_recordset(${JSON.stringify(comments)}) AS comment (
      id uuid, "postId" uuid, text text, "createdAt" timestamptz
    )
  `);
}
