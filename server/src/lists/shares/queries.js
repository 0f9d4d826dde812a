import sql from 'sql-template-tag';
import { buildPageQuery } from '../../http/pagination.js';
import { buildUserJson, userSummaryColumns } from '../../users/queries.js';
import {
  buildUserVisibilityCondition,
  buildVisibilityCondition,
} from '../../users/visibility.js';
import { embedCoverEntries, listSummaryTable } from '../queries.js';

export async function findListIdBySlug(db, slug) {
  const row = await db.getRow(
    sql`SELECT id FROM lists WHERE share_slug = ${slug}`,
  );
  return row?.id;
}

export function findRecipientPage(db, { listId, ownerId, cursor }) {
  return db.getRows(
    buildPageQuery({
      columns: sql`${userSummaryColumns}, list_shares.list_id IS NOT NULL AS is_shared`,
      from: sql`
        follows
        JOIN users ON users.id = follows.follower_id
        LEFT JOIN list_shares ON list_shares.list_id = ${listId} AND list_shares.recipient_id = users.id
      `,
      where: sql`
        follows.followee_id = ${ownerId}
        AND ${buildUserVisibilityCondition(sql`follows.follower_id`, ownerId)}
      `,
      sortKey: [sql`follows.created_at`, sql`follows.follower_id`],
      cursor,
    }),
  );
}

export function insertShare(db, listId, recipientId) {
  return db.execute(sql`
    INSERT INTO list_shares (list_id, recipient_id)
    VALUES (${listId}, ${recipientId})
    ON CONFLICT DO NOTHING
  `);
}

export async function findSharedListPage(db, recipientId, cursor) {
  const lists = await db.getRows(
    buildPageQuery({
      columns: sql`
        ${listSummaryTable.columns},
        ${buildUserJson(sql`lists.user_id`)} AS user,
        list_shares.created_at AS shared_at
      `,
      from: sql`list_shares JOIN lists ON lists.id = list_shares.list_id`,
      where: sql`
        list_shares.recipient_id = ${recipientId}
        AND ${buildVisibilityCondition('lists', recipientId)}
      `,
      sortKey: [sql`list_shares.created_at`, sql`list_shares.list_id`],
      cursor,
    }),
  );
  return embedCoverEntries(db, lists, recipientId);
}
