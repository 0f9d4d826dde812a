import sql from 'sql-template-tag';

/** Blocks the user's other synchronized writes until the transaction ends. */
export function lockSyncVersion(db, userId) {
  return db.execute(sql`
    SELECT sync_version
    FROM users
    WHERE id = ${userId}
    FOR NO KEY UPDATE
  `);
}

/**
 * Assigns the user's next versions to the `records` of an import, in order. Unlike
 * `upsertSyncRecord` it resolves no conflict, so each row must be new or known to be the user's.
 *
 * @param {{ rowId: string, entity: string, updatedAt: Date }[]} records
 */
export function upsertImportedRecords(db, { userId, records, isDeleted }) {
  return db.execute(sql`
    WITH owner AS (
      UPDATE users
      SET sync_version = sync_version + ${records.length}
      WHERE id = ${userId}
      RETURNING id, sync_version - ${records.length} AS previous_version
    )
    INSERT INTO sync_records (row_id, entity, user_id, version, updated_at, is_deleted, is_imported)
    SELECT row_id, entity, owner.id, owner.previous_version + record_number, updated_at, ${isDeleted}, true
    FROM owner
    CROSS JOIN unnest(
      ${records.map(record => record.rowId)}::uuid[],
      ${records.map(record => record.entity)}::text[],
      ${records.map(record => record.updatedAt)}::timestamptz[]
    ) WITH ORDINALITY AS record (row_id, entity, updated_at, record_number)
    ON CONFLICT (row_id) DO UPDATE
    SET version = excluded.version,
        updated_at = excluded.updated_at,
        is_deleted = excluded.is_deleted
  `);
}
