import sql from 'sql-template-tag';
import {
  buildFollowCondition,
  buildUserVisibilityCondition,
} from './visibility.js';

/** `createPool` sets `earmark.public_url`, so that no stored value contains the address of the server. */
const avatarUrlColumn = sql`current_setting('earmark.public_url') || '/avatars/' || users.avatar_id`;

/** A UserSummary, for a statement that joins `users`. */
export const userSummaryJson = sql`
  json_build_object(
    'id', users.id,
    'handle', users.handle,
    'displayName', users.display_name,
    'avatarUrl', ${avatarUrlColumn}
  )
`;

/** The columns of a UserSummary, for a statement that reads `users`. */
export const userSummaryColumns = sql`
  users.id,
  users.handle,
  users.display_name AS "displayName",
  ${avatarUrlColumn} AS "avatarUrl"
`;

/** Returns the UserSummary of the user in `userIdColumn`, which must not be a column of `users`. */
export function buildUserJson(userIdColumn) {
  return sql`(SELECT ${userSummaryJson} FROM users WHERE users.id = ${userIdColumn})`;
}

/** Returns the columns of a RelatedUser, for a statement that reads `users`. */
export function buildRelatedUserColumns(viewerId) {
  return sql`
    ${userSummaryColumns},
    ${buildFollowCondition(viewerId, sql`users.id`)} AS "isFollowing",
    ${buildFollowCondition(sql`users.id`, viewerId)} AS "followsViewer"
  `;
}

/** Returns the condition that a row of `users` has a profile that `viewerId` may see. */
export function buildProfileCondition(viewerId) {
  return sql`users.handle IS NOT NULL AND ${buildUserVisibilityCondition(sql`users.id`, viewerId)}`;
}

export function findRelatedUser(db, userId, viewerId) {
  return db.getRow(sql`
    SELECT ${buildRelatedUserColumns(viewerId)}
    FROM users
    WHERE users.id = ${userId}
      AND ${buildProfileCondition(viewerId)}
  `);
}
