import sql from 'sql-template-tag';
import { buildAuthorCondition } from '../activities/engagement.js';
import { buildPageQuery } from '../http/pagination.js';
import { buildRelatedUserColumns } from '../users/queries.js';

export function insertLike(db, postId, userId) {
  return db.execute(sql`
    INSERT INTO likes (activity_id, user_id)
    VALUES (${postId}, ${userId})
    ON CONFLICT DO NOTHING
  `);
}

export function deleteLike(db, postId, userId) {
  return db.execute(sql`
    DELETE FROM likes
    WHERE activity_id = ${postId}
      AND user_id = ${userId}
  `);
}

export function findLikerPage(db, { postId, ownerId, viewerId, cursor }) {
  return db.getRows(
    buildPageQuery({
      columns: buildRelatedUserColumns(viewerId),
      from: sql`likes JOIN users ON users.id = likes.user_id`,
      where: sql`likes.activity_id = ${postId} AND ${buildAuthorCondition(sql`likes.user_id`, { ownerId, viewerId })}`,
      sortKey: [sql`likes.created_at`, sql`likes.user_id`],
      cursor,
    }),
  );
}
