import sql, { raw } from 'sql-template-tag';
import { buildFollowCount, FOLLOWEES, FOLLOWERS } from '../follows/queries.js';
import { buildVisibilityCondition } from '../users/visibility.js';

function buildRowCount(tableName, ownerId, viewerId) {
  return sql`(
    SELECT count(*)
    FROM ${raw(tableName)}
    WHERE user_id = ${ownerId}
      AND ${buildVisibilityCondition(tableName, viewerId)}
  )`;
}

export function findProfileCounts(db, ownerId, viewerId) {
  return db.getRow(sql`
    SELECT ${buildRowCount('logs', ownerId, viewerId)} AS log_count,
           ${buildRowCount('concerts', ownerId, viewerId)} AS concert_count,
           ${buildRowCount('lists', ownerId, viewerId)} AS list_count,
           ${buildFollowCount(FOLLOWERS, ownerId, viewerId)} AS follower_count,
           ${buildFollowCount(FOLLOWEES, ownerId, viewerId)} AS following_count
  `);
}
