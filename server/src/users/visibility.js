import sql, { raw } from 'sql-template-tag';
import { createNotFoundProblem, Problem } from '../http/problems.js';

export function buildFollowCondition(followerId, followeeId) {
  return sql`EXISTS (
    SELECT
    FROM follows AS matching_follows
    WHERE matching_follows.follower_id = ${followerId}
      AND matching_follows.followee_id = ${followeeId}
  )`;
}

/**
 * Returns the SQL condition under which the user in `userIdColumn` exists for
 * `viewerId`: neither blocks the other, and the user is not suspended.
 */
export function buildUserVisibilityCondition(userIdColumn, viewerId) {
  // The subquery is uncorrelated, so PostgreSQL hashes it once for all rows.
  return sql`${userIdColumn} NOT IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
    UNION ALL
    SELECT user_id FROM suspensions
  )`;
}

/**
 * Returns the SQL condition under which `viewerId` may see a row of `tableName`,
 * which has the columns `user_id` and `visibility`. Every read, count and average
 * of user content applies it. `viewerId` is null for a signed-out visitor.
 */
export function buildVisibilityCondition(tableName, viewerId) {
  const table = raw(tableName);
  const ownerId = sql`${table}.user_id`;
  return sql`(
    ${ownerId} = ${viewerId}
    OR ${buildUserVisibilityCondition(ownerId, viewerId)} AND (
      ${table}.visibility = 'public'
      OR ${table}.visibility = 'followers' AND ${buildFollowCondition(viewerId, ownerId)}
    )
  )`;
}

/**
 * Returns `row` without its `isVisible` column, or throws when it is missing or
 * not visible. `row.user` is the UserSummary of its owner.
 */
export function requireVisibleRow(row, resourceName, id) {
  if (!row) {
    throw createNotFoundProblem(resourceName, id);
  }
  const { isVisible, ...content } = row;
  if (isVisible) {
    return content;
  }
  if (row.visibility === 'followers') {
    const detail = `${resourceName} ${id} is visible only to followers of its owner`;
    throw new Problem('followers_only', detail, {
      extensions: { owner: row.user },
    });
  }
  throw new Problem('private_content', `${resourceName} ${id} is private`);
}
