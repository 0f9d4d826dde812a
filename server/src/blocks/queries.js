import sql from 'sql-template-tag';
import { buildPageQuery } from '../http/pagination.js';
import { userSummaryColumns } from '../users/queries.js';

/** Returns false when `blockedId` identifies no profile. */
export async function upsertBlock(db, blockerId, blockedId) {
  const rowCount = await db.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id)
    SELECT ${blockerId}, id
    FROM users
    WHERE id = ${blockedId}
      AND handle IS NOT NULL
    ON CONFLICT (blocker_id, blocked_id) DO UPDATE
    SET created_at = blocks.created_at
  `);
  return rowCount > 0;
}

export function deleteBlock(db, blockerId, blockedId) {
  return db.execute(sql`
    DELETE FROM blocks
    WHERE blocker_id = ${blockerId}
      AND blocked_id = ${blockedId}
  `);
}

export function findBlockedUserPage(db, blockerId, cursor) {
  return db.getRows(
    buildPageQuery({
      columns: userSummaryColumns,
      from: sql`blocks JOIN users ON users.id = blocks.blocked_id`,
      where: sql`blocks.blocker_id = ${blockerId}`,
      sortKey: [sql`blocks.created_at`, sql`blocks.blocked_id`],
      cursor,
    }),
  );
}
