import sql, { raw } from 'sql-template-tag';
import { computeKey } from '../catalog/keys.js';
import { buildPageQuery } from '../http/pagination.js';

const importColumns = sql`id, file_name, format, counts, created_at`;

/** `db` must be the transaction of the import, whose new items and venues have the timestamp `now()`. */
export function insertImport(db, { userId, fileName, format, counts, rowIds }) {
  return db.getRow(sql`
    INSERT INTO imports (user_id, file_name, format, counts, row_ids, sync_version, item_ids, venue_ids)
    SELECT id, ${fileName}, ${format}, ${counts}, ${rowIds}, sync_version,
           ARRAY(SELECT id FROM catalog_items WHERE created_by = ${userId} AND cached_at = now()),
           ARRAY(SELECT id FROM venues WHERE created_by = ${userId} AND created_at = now())
    FROM users
    WHERE id = ${userId}
    RETURNING ${importColumns}
  `);
}

/** Returns the imports that have something to undo, newest first, for `buildPage`. */
export function findImportPage(db, userId, cursor) {
  return db.getRows(
    buildPageQuery({
      columns: importColumns,
      from: sql`imports`,
      where: sql`user_id = ${userId} AND cardinality(row_ids) > 0`,
      sortKey: [sql`created_at`, sql`id`],
      cursor,
    }),
  );
}

/** `itemIds` excludes the items that the user has corrected, which have a sync record. */
export function findImport(db, importId, userId) {
  return db.getRow(sql`
    SELECT undo_result, venue_ids,
           ARRAY(
             SELECT item_id
             FROM unnest(item_ids) AS imported (item_id)
             WHERE NOT EXISTS (SELECT FROM sync_records WHERE row_id = item_id)
           ) AS item_ids
    FROM imports
    WHERE id = ${importId}
      AND user_id = ${userId}
  `);
}

/** Returns `{ rowId, entity, updatedAt, isKept }` for each row of the import that still exists. */
export function findImportedRecords(db, importId) {
  return db.getRows(sql`
    WITH records AS (
      SELECT row_id, entity, updated_at,
             version > imports.sync_version OR EXISTS (
               SELECT FROM comments WHERE activity_id = row_id AND comments.created_at > imports.created_at
             ) AS is_changed
      FROM imports
      CROSS JOIN unnest(row_ids) AS imported (row_id)
      JOIN sync_records USING (row_id)
      WHERE imports.id = ${importId}
        AND NOT is_deleted
    ), listed_concerts AS (
      SELECT concert_id
      FROM list_entries
      JOIN records ON records.row_id = list_entries.concert_id
      WHERE list_id NOT IN (SELECT row_id FROM records WHERE entity = 'lists' AND NOT is_changed)
    )
    SELECT row_id, entity, updated_at, is_changed OR row_id IN (TABLE listed_concerts) AS is_kept
    FROM records
  `);
}

/** `entity` is a key of `syncEntities`, which is also the name of its table. */
export function deleteRows(db, entity, rowIds) {
  return db.execute(sql`DELETE FROM ${raw(entity)} WHERE id = ANY(${rowIds})`);
}

export function markImportUndone(db, importId, undoResult) {
  return db.execute(sql`
    UPDATE imports
    SET undo_result = ${undoResult},
        row_ids = '{}',
        item_ids = '{}',
        venue_ids = '{}'
    WHERE id = ${importId}
  `);
}

export function deleteIdempotencyKey(db, key) {
  return db.execute(sql`
    DELETE FROM catalog_idempotency_keys
    WHERE key = ${computeKey(key)}
  `);
}
