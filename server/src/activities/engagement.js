import sql, { raw } from 'sql-template-tag';
import { buildUserVisibilityCondition } from '../users/visibility.js';

/**
 * Returns the condition under which a like or comment by the user in `authorIdColumn`
 * is shown. A row that `ownerId` cannot see, and so cannot delete, is hidden from every viewer.
 */
export function buildAuthorCondition(authorIdColumn, { ownerId, viewerId }) {
  return sql`
    ${buildUserVisibilityCondition(authorIdColumn, viewerId)}
    AND ${buildUserVisibilityCondition(authorIdColumn, ownerId)}
  `;
}

function buildCount(tableName, postId, userIds) {
  const table = raw(tableName);
  return sql`(
    SELECT count(*)
    FROM ${table}
    WHERE ${table}.activity_id = ${postId}
      AND ${buildAuthorCondition(sql`${table}.user_id`, userIds)}
  )`;
}

/** Returns the columns of an Engagement. `postId` and `ownerId` are values or columns. */
export function buildEngagementColumns(postId, { ownerId, viewerId }) {
  return sql`
    ${buildCount('likes', postId, { ownerId, viewerId })} AS like_count,
    ${buildCount('comments', postId, { ownerId, viewerId })} AS comment_count,
    (
      SELECT count(*) > 0
      FROM likes
      WHERE likes.activity_id = ${postId}
        AND likes.user_id = ${viewerId}
    ) AS is_liked
  `;
}

export function findEngagement(db, post, viewerId) {
  const userIds = { ownerId: post.user.id, viewerId };
  return db.getRow(sql`SELECT ${buildEngagementColumns(post.id, userIds)}`);
}
