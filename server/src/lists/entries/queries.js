import sql from 'sql-template-tag';
import { buildItemJson } from '../../catalog/queries.js';
import { concertColumns } from '../../concerts/queries.js';
import { formatTimestamp } from '../../db/formatTimestamp.js';
import { buildVisibilityCondition } from '../../users/visibility.js';
import { venueJson } from '../../venues/queries.js';

const REF_COLUMN_BY_KIND = {
  album: sql`item_id`,
  song: sql`item_id`,
  artist: sql`item_id`,
  concert: sql`concert_id`,
  venue: sql`venue_id`,
};

/** Positions are contiguous, so the last one is the count. */
export function buildEntryCount(listIdColumn) {
  return sql`(SELECT coalesce(max(position), 0) FROM list_entries WHERE list_id = ${listIdColumn})`;
}

/** Returns the statement that converts the rows of `rowQuery` to ListEntries as `viewerId` may see them. */
function buildEntryQuery(rowQuery, viewerId) {
  const isVisible = sql`list_entries.concert_id IS NULL OR visible_concert.id IS NOT NULL`;
  return sql`
    SELECT list_entries.id,
           list_entries.list_id AS "listId",
           CASE WHEN ${isVisible} THEN list_entries.ref_id END AS "refId",
           list_entries.position,
           CASE WHEN ${isVisible} THEN list_entries.note END AS note,
           ${formatTimestamp(sql`list_entries.updated_at`)} AS "updatedAt",
           ${buildItemJson(sql`list_entries.item_id`)} AS item,
           (SELECT ${venueJson} FROM venues WHERE venues.id = list_entries.venue_id) AS venue,
           to_json(visible_concert) AS concert
    -- With sorted input, PostgreSQL sends each row as soon as it is built.
    FROM (${rowQuery} ORDER BY position) AS list_entries
    LEFT JOIN LATERAL (
      SELECT ${concertColumns}
      FROM concerts
      WHERE concerts.id = list_entries.concert_id
        AND ${buildVisibilityCondition('concerts', viewerId)}
      -- Prevents a hash join, which would build the columns of every concert.
      LIMIT 1
    ) AS visible_concert ON true
    ORDER BY list_entries.position
  `;
}

export function findEntries(db, { listIds, viewerId, maxPosition }) {
  // The scalar subqueries hide the values from the planner, which otherwise plans every execution.
  const rowQuery = sql`
    SELECT leading_entries.*
    FROM unnest((SELECT ${listIds}::uuid[])) AS requested (list_id)
    CROSS JOIN LATERAL (
      SELECT *
      FROM list_entries
      WHERE list_entries.list_id = requested.list_id
      ORDER BY position
      LIMIT (SELECT ${maxPosition}::integer)
    ) AS leading_entries
  `;
  return db.getRows(buildEntryQuery(rowQuery, viewerId));
}

/** Returns the list's entries as the text of a JSON array, so that the API neither parses nor serializes them. */
export async function findEntriesJson(db, listId, viewerId) {
  const rowQuery = sql`SELECT * FROM list_entries WHERE list_id = ${listId}`;
  const rows = await db.getRows(sql`
    SELECT row_to_json(entries)::text AS json
    FROM (${buildEntryQuery(rowQuery, viewerId)}) AS entries
    ORDER BY position
  `);
  return `[${rows.map(row => row.json).join(',')}]`;
}

export function findEntry(db, entryId, viewerId) {
  const rowQuery = sql`SELECT * FROM list_entries WHERE id = ${entryId}`;
  return db.getRow(buildEntryQuery(rowQuery, viewerId));
}

/** Returns `{ id, refId }` for each entry of the list, in order of position. */
export function findEntryKeys(db, listId) {
  return db.getRows(sql`
    SELECT id, ref_id
    FROM list_entries
    WHERE list_id = ${listId}
    ORDER BY position
  `);
}

/** Returns one of `entryIds` that belongs to a list other than `listId`, or undefined. */
export async function findForeignEntryId(db, listId, entryIds) {
  const row = await db.getRow(sql`
    SELECT id
    FROM list_entries
    WHERE id = ANY(${entryIds})
      AND list_id <> ${listId}
  `);
  return row?.id;
}

/** Returns the kinds of list to which `userId` may add `refId`. Ids are unique only within a table. */
export async function findRefKinds(db, refId, userId) {
  const rows = await db.getRows(sql`
    SELECT kind::text FROM catalog_items WHERE id = ${refId}
    UNION ALL
    SELECT 'venue' FROM venues WHERE id = ${refId}
    UNION ALL
    SELECT 'concert' FROM concerts WHERE id = ${refId} AND user_id = ${userId}
  `);
  return rows.map(row => row.kind);
}

export function findConcertEntries(db, concertId) {
  return db.getRows(sql`
    SELECT id, list_id
    FROM list_entries
    WHERE concert_id = ${concertId}
  `);
}

export async function hasTombstone(db, listId, entryId) {
  const row = await db.getRow(sql`
    SELECT entry_id
    FROM list_entry_tombstones
    WHERE list_id = ${listId}
      AND entry_id = ${entryId}
  `);
  return row !== undefined;
}

/** Inserts `entry` and increments the positions from `entry.position` on. */
export function insertEntry(db, list, entry) {
  return db.execute(sql`
    WITH shifted AS (
      UPDATE list_entries
      SET position = position + 1
      WHERE list_id = ${list.id}
        AND position >= ${entry.position}
    )
    INSERT INTO list_entries (id, list_id, ${REF_COLUMN_BY_KIND[list.kind]}, position, note, updated_at)
    VALUES (${entry.id}, ${list.id}, ${entry.refId}, ${entry.position}, nullif(${entry.note}, ''), ${entry.updatedAt})
  `);
}

/** Sets the note unless it has a later update. */
export function updateEntryNote(db, entryId, { note, updatedAt }) {
  return db.execute(sql`
    UPDATE list_entries
    SET note = nullif(${note}, ''),
        note_updated_at = ${updatedAt},
        updated_at = greatest(updated_at, ${updatedAt})
    WHERE id = ${entryId}
      AND (note_updated_at IS NULL OR note_updated_at <= ${updatedAt})
  `);
}

export function advanceEntryTimestamp(db, entryId, updatedAt) {
  return db.execute(sql`
    UPDATE list_entries
    SET updated_at = ${updatedAt}
    WHERE id = ${entryId}
      AND updated_at < ${updatedAt}
  `);
}

/** Numbers the entries from 1. `entryIds` must have every entry of one list. */
export function updateEntryPositions(db, entryIds) {
  return db.execute(sql`
    UPDATE list_entries
    SET position = ordered.position
    FROM unnest(${entryIds}::uuid[]) WITH ORDINALITY AS ordered (id, position)
    WHERE list_entries.id = ordered.id
      AND list_entries.position <> ordered.position
  `);
}

/** Replaces the entry with a tombstone and decrements the positions after it. */
export function deleteEntryRow(db, listId, entryId) {
  return db.execute(sql`
    WITH deleted AS (
      DELETE FROM list_entries
      WHERE id = ${entryId}
        AND list_id = ${listId}
      RETURNING position
    ), shifted AS (
      UPDATE list_entries
      SET position = position - 1
      WHERE list_id = ${listId}
        AND position > (SELECT position FROM deleted)
    )
    INSERT INTO list_entry_tombstones (list_id, entry_id)
    VALUES (${listId}, ${entryId})
    ON CONFLICT DO NOTHING
  `);
}
