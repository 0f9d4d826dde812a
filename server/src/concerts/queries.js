import sql from 'sql-template-tag';
import { buildItemJson } from '../catalog/queries.js';
import { formatTimestamp } from '../db/formatTimestamp.js';
import { findRowsByIds } from '../sync/rowQueries.js';
import { venueJson } from '../venues/queries.js';

/**
 * The columns of a Concert, for a statement that reads `concerts`. They have the
 * names and formats of the API, so `to_json` of the row is also a Concert.
 */
export const concertColumns = sql`
  concerts.id,
  concerts.user_id AS "userId",
  concerts.headliner_item_id AS "headlinerItemId",
  ${buildItemJson(sql`concerts.headliner_item_id`)} AS headliner,
  concerts.headliner_text AS "headlinerText",
  concerts.performers,
  concerts.event_name AS "eventName",
  concerts.type,
  concerts.attended_on AS "attendedOn",
  concerts.venue_id AS "venueId",
  (SELECT ${venueJson} FROM venues WHERE venues.id = concerts.venue_id) AS venue,
  concerts.experience_rating AS "experienceRating",
  (SELECT rating FROM venue_ratings WHERE venue_ratings.concert_id = concerts.id) AS "venueRating",
  concerts.notes,
  concerts.visibility,
  concerts.is_imported AS "isImported",
  ${formatTimestamp(sql`concerts.created_at`)} AS "createdAt",
  ${formatTimestamp(sql`concerts.updated_at`)} AS "updatedAt"
`;

export const concertTable = { name: 'concerts', columns: concertColumns };

export function findConcertsByIds(db, concertIds) {
  return findRowsByIds(db, concertTable, concertIds);
}

export async function findConcert(db, concertId) {
  const [concert] = await findConcertsByIds(db, [concertId]);
  return concert;
}

export function findConcertsAtVenue(db, venueId, userId) {
  return db.getRows(sql`
    SELECT ${concertColumns}
    FROM concerts
    WHERE concerts.venue_id = ${venueId}
      AND concerts.user_id = ${userId}
    ORDER BY concerts.attended_on DESC, concerts.created_at DESC, concerts.id DESC
  `);
}

/** Inserts `concert`, or updates its editable columns. */
export function upsertConcert(db, concert) {
  return db.execute(sql`
    INSERT INTO concerts (
      id, user_id, headliner_item_id, headliner_text,
      performers, event_name, type, attended_on,
      venue_id, experience_rating, notes, visibility,
      is_imported, created_at, updated_at
    )
    VALUES (
      ${concert.id}, ${concert.userId}, ${concert.headlinerItemId}, nullif(${concert.headlinerText}, ''),
      ${concert.performers ?? []}, nullif(${concert.eventName}, ''), ${concert.type}, ${concert.attendedOn},
      ${concert.venueId}, ${concert.experienceRating}, nullif(${concert.notes}, ''), ${concert.visibility},
      ${concert.isImported}, ${concert.updatedAt}, ${concert.updatedAt}
    )
    ON CONFLICT (id) DO UPDATE
    SET headliner_item_id = excluded.headliner_item_id,
        headliner_text = excluded.headliner_text,
        performers = excluded.performers,
        event_name = excluded.event_name,
        type = excluded.type,
        attended_on = excluded.attended_on,
        venue_id = excluded.venue_id,
        experience_rating = excluded.experience_rating,
        notes = excluded.notes,
        visibility = excluded.visibility,
        updated_at = excluded.updated_at
  `);
}

export function upsertVenueRating(db, concert) {
  return db.execute(sql`
    INSERT INTO venue_ratings (concert_id, venue_id, user_id, rating)
    VALUES (${concert.id}, ${concert.venueId}, ${concert.userId}, ${concert.venueRating})
    ON CONFLICT (concert_id) DO UPDATE
    SET venue_id = excluded.venue_id,
        rating = excluded.rating
  `);
}

export function deleteVenueRating(db, concertId) {
  return db.execute(
    sql`DELETE FROM venue_ratings WHERE concert_id = ${concertId}`,
  );
}

export function deleteConcertRow(db, concertId) {
  return db.execute(sql`DELETE FROM concerts WHERE id = ${concertId}`);
}
