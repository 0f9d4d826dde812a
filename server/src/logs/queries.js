import sql from 'sql-template-tag';
import { catalogItemJson } from '../catalog/queries.js';
import { findRowsByIds } from '../sync/rowQueries.js';

/** The columns of a Log, for a statement that reads `logs`. */
const logColumns = sql`
  logs.id,
  logs.user_id,
  logs.item_id,
  (SELECT ${catalogItemJson} FROM catalog_items WHERE catalog_items.id = logs.item_id) AS item,
  logs.listened_on,
  logs.rating,
  logs.review,
  logs.on_repeat,
  logs.visibility,
  logs.is_imported,
  logs.created_at,
  logs.updated_at
`;

export const logTable = { name: 'logs', columns: logColumns };

export function findLogsByIds(db, logIds) {
  return findRowsByIds(db, logTable, logIds);
}

export async function findLog(db, logId) {
  const [log] = await findLogsByIds(db, [logId]);
  return log;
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
  `);
}

export function deleteLogRow(db, logId) {
  return db.execute(sql`DELETE FROM logs WHERE id = ${logId}`);
}
