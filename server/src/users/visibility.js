import sql, { raw } from 'sql-template-tag';
import { createNotFoundProblem, Problem } from '../http/problems.js';

/**
 * Returns the SQL condition under which `viewerId` may see a row of `tableName`,
 * which has the columns `user_id` and `visibility`. Every read, count and average
 * of user content applies it.
 */
export function buildVisibilityCondition(tableName, viewerId) {
  const table = raw(tableName);
  return sql`(
    ${table}.user_id = ${viewerId}
    OR ${table}.visibility = 'public'
    OR ${table}.visibility = 'followers' AND EXISTS (
      SELECT
      FROM follows AS viewer_follows
      WHERE viewer_follows.follower_id = ${viewerId}
        AND viewer_follows.followee_id = ${table}.user_id
    )
  )`;
}

/** Returns `row` without its `isVisible` column, or throws when it is missing or not visible. */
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
    throw new Problem('followers_only', detail);
  }
  throw new Problem('private_content', `${resourceName} ${id} is private`);
}
