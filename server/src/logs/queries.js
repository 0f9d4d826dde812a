import sql from 'sql-template-tag';
import { catalogItemJson } from '../catalog/queries.js';
import { buildCursorColumn, PAGE_SIZE } from '../http/pagination.js';
import { userSummaryJson } from '../users/queries.js';
import { buildVisibilityCondition } from '../users/visibility.js';

/** The columns of a Log, for a statement that joins `logs` and `catalog_items`. */
const logColumns = sql`
  logs.id,
  logs.user_id,
  logs.item_id,
  ${catalogItemJson} AS item,
  logs.listened_on,
  logs.rating,
  logs.review,
  logs.on_repeat,
  logs.visibility,
  logs.is_imported,
  logs.created_at,
  logs.updated_at
`;

export function findLogsByIds(db, logIds) {
  return db.getRows(sql`
    SELECT ${logColumns}
    FROM logs
    JOIN catalog_items ON catalog_items.id = logs.item_id
    WHERE logs.id = ANY(${logIds})
  `);
}

export async function findLog(db, logId) {
  const [log] = await findLogsByIds(db, [logId]);
  return log;
}

export function findLogDetail(db, logId, viewerId) {
  return db.getRow(sql`
    SELECT ${logColumns},
           ${userSummaryJson} AS user,
           ${buildVisibilityCondition('logs', viewerId)} AS is_visible
    FROM logs
    JOIN catalog_items ON catalog_items.id = logs.item_id
    JOIN users ON users.id = logs.user_id
    WHERE logs.id = ${logId}
  `);
}

export function findLogPage(db, { ownerId, viewerId, cursor }) {
  return db.getRows(sql`
    SELECT ${logColumns},
           ${buildCursorColumn(sql`logs.created_at`, sql`logs.id`)}
    FROM logs
    JOIN catalog_items ON catalog_items.id = logs.item_id
    WHERE logs.user_id = ${ownerId}
      AND ${buildVisibilityCondition('logs', viewerId)}
      AND (logs.created_at, logs.id) < (${cursor.timestamp}, ${cursor.id})
    ORDER BY logs.created_at DESC, logs.id DESC
    LIMIT ${PAGE_SIZE + 1}
  `);
}

/** Inserts `log`, or updates its editable columns, and returns the stored Log. */
export function upsertLog(db, log) {
  return db.getRow(sql`
    WITH written AS (
      INSERT INTO logs (
        id, user_id, item_id, listened_on, rating, review,
        on_repeat, visibility, is_imported, created_at, updated_at
      )
      VALUES (
        ${log.id}, ${log.userId}, ${log.itemId}, ${log.listenedOn}, ${log.rating}, nullif(${log.review}, ''),
        ${log.onRepeat ?? false}, ${log.visibility}, ${log.listenedOn === null}, ${log.updatedAt}, ${log.updatedAt}
      )
      ON CONFLICT (id) DO UPDATE
      SET listened_on = excluded.listened_on,
          rating = excluded.rating,
          review = excluded.review,
          on_repeat = excluded.on_repeat,
          visibility = excluded.visibility,
          updated_at = excluded.updated_at
      RETURNING *
    )
    SELECT ${logColumns}
    FROM written AS logs
    JOIN catalog_items ON catalog_items.id = logs.item_id
  `);
}

export function deleteLogRow(db, logId) {
  return db.execute(sql`DELETE FROM logs WHERE id = ${logId}`);
}
