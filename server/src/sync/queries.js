import sql from 'sql-template-tag';
import { buildEntryCount } from '../lists/entries/queries.js';

/**
 * Returns a WITH clause that assigns the user's next version to the record of `write.rowId`,
 * and stores the timestamp and deletion flag of `write` unless the record has a later timestamp.
 * With `write.keepsStoredState`, an existing record changes only its version. Its query `record`
 * has no row when `condition` is false or the record belongs to another user or entity.
 *
 * The row lock on `users` lasts until the commit, so the versions of one user
 * become visible in order and a pull cannot skip one.
 */
function buildRecordClause(write, condition = sql`true`) {
  const { isDeletion = false, keepsStoredState = false } = write;
  return sql`
    WITH owner AS (
      UPDATE users
      SET sync_version = sync_version + 1
      WHERE id = ${write.userId}
        AND ${condition}
      RETURNING id, sync_version
    ), record AS (
      INSERT INTO sync_records AS stored (row_id, entity, user_id, version, updated_at, is_deleted)
      SELECT ${write.rowId}, ${write.entity}, owner.id, owner.sync_version, ${write.updatedAt}, ${isDeletion}
      FROM owner
      ON CONFLICT (row_id) DO UPDATE
      SET version = excluded.version,
          updated_at = CASE
            WHEN ${keepsStoredState} THEN stored.updated_at
            ELSE greatest(stored.updated_at, excluded.updated_at)
          END,
          is_deleted = CASE
            WHEN ${keepsStoredState} OR stored.updated_at > excluded.updated_at THEN stored.is_deleted
            ELSE excluded.is_deleted
          END
      WHERE stored.user_id = excluded.user_id
        AND stored.entity = excluded.entity
      -- xmax is 0 for a row that was inserted rather than updated.
      RETURNING xmax = 0 AS is_new,
                updated_at = ${write.updatedAt} AS is_latest,
                is_deleted
    )
  `;
}

/** Returns undefined when the record belongs to another user or entity. */
export function upsertSyncRecord(db, write) {
  return db.getRow(sql`${buildRecordClause(write)} SELECT * FROM record`);
}

/**
 * Returns a WITH clause whose query `record` has a row when it recorded a new `write.rowId`.
 * It records nothing when `condition` is false, or when another write of the user
 * committed after the snapshot of the statement, because `condition` cannot see that write.
 */
export function buildNewRecordClause(write, condition) {
  return buildRecordClause(
    write,
    sql`
      ${condition}
      AND NOT EXISTS (SELECT FROM sync_records WHERE row_id = ${write.rowId})
      -- After a lock wait, PostgreSQL reads the updated row again but not the subquery.
      AND sync_version = (SELECT sync_version FROM users WHERE id = ${write.userId})
    `,
  );
}

/** `entryCount` is the number of list entries that the row embeds. */
export function findSyncRecords(db, { userId, afterVersion, limit }) {
  return db.getRows(sql`
    SELECT entity,
           row_id,
           version,
           CASE entity WHEN 'lists' THEN ${buildEntryCount(sql`row_id`)} ELSE 0 END AS entry_count
    FROM sync_records
    WHERE user_id = ${userId}
      AND version > ${afterVersion}
    ORDER BY version
    LIMIT ${limit}
  `);
}

/** Returns whether the user's record of `rowId`, by default of any row, has reached `version`. */
export async function hasReachedVersion(db, { userId, version, rowId }) {
  const row = await db.getRow(sql`
    SELECT version
    FROM sync_records
    WHERE user_id = ${userId}
      AND version >= ${version}
      AND row_id::text = coalesce(${rowId}, row_id::text)
    ORDER BY version
    LIMIT 1
  `);
  return row !== undefined;
}
