import sql, { raw } from 'sql-template-tag';
import { buildUserVisibilityCondition } from '../users/visibility.js';

function buildCount(tableName, postId, viewerId) {
  const table = raw(tableName);
  return sql`(
    SELECT count(*)
    FROM ${table}
    WHERE ${table}.activity_id = ${postId}
      AND ${buildUserVisibilityCondition(sql`${table}.user_id`, viewerId)}
  )`;
}

/** Returns the columns of an Engagement. `postId` is a value or a column. */
export function buildEngagementColumns(postId, viewerId) {
  return sql`
    ${buildCount('likes', postId, viewerId)} AS like_count,
    ${buildCount('comments', postId, viewerId)} AS comment_count,
    (
      SELECT count(*) > 0
      FROM likes
      WHERE likes.activity_id = ${postId}
        AND likes.user_id = ${viewerId}
    ) AS is_liked
  `;
}

export function findEngagement(db, postId, viewerId) {
  return db.getRow(sql`SELECT ${buildEngagementColumns(postId, viewerId)}`);
}
