import sql, { raw } from 'sql-template-tag';

/** Returns the ids of the rows of `tableName` that the user created. No row can start to reference them until the commit. */
export async function lockCreatedRows(db, tableName, userId) {
  const rows = await db.getRows(sql`
    SELECT id
    FROM ${raw(tableName)}
    WHERE created_by = ${userId}
    FOR UPDATE
  `);
  return rows.map(row => row.id);
}

/** Foreign keys cascade the deletion to the user's rows. */
export function deleteUserRow(db, userId) {
  return db.execute(sql`DELETE FROM users WHERE id = ${userId}`);
}
