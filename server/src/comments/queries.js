import sql from 'sql-template-tag';
import { buildAuthorCondition } from '../activities/engagement.js';
import { buildCursorColumn, pageLimitClause } from '../http/pagination.js';
import { buildUserJson } from '../users/queries.js';
import { buildVisibilityCondition } from '../users/visibility.js';

function buildDeletableCondition(viewerId) {
  return sql`${viewerId}::uuid IN (comments.user_id, activities.user_id)`;
}

function buildCommentColumns(viewerId) {
  return sql`
    comments.id,
    comments.activity_id AS post_id,
    ${buildUserJson(sql`comments.user_id`)} AS user,
    comments.text,
    ${buildDeletableCondition(viewerId)} AS can_delete,
    comments.created_at
  `;
}

/** Returns the comments whose author and post `viewerId` may see, for a FROM clause. */
function buildVisibleSource(viewerId) {
  const userIds = { ownerId: sql`activities.user_id`, viewerId };
  return sql`
    comments
    JOIN activities ON activities.id = comments.activity_id
      AND ${buildAuthorCondition(sql`comments.user_id`, userIds)}
      AND ${buildVisibilityCondition('activities', viewerId)}
  `;
}

export function findComment(db, commentId, viewerId) {
  return db.getRow(sql`
    SELECT ${buildCommentColumns(viewerId)}
    FROM ${buildVisibleSource(viewerId)}
    WHERE comments.id = ${commentId}
  `);
}

export function findCommentPage(db, { postId, viewerId, cursor }) {
  return db.getRows(sql`
    SELECT ${buildCommentColumns(viewerId)},
           ${buildCursorColumn(sql`comments.created_at`, sql`comments.id`)}
    FROM ${buildVisibleSource(viewerId)}
    WHERE comments.activity_id = ${postId}
      AND (comments.created_at, comments.id) > (${cursor.timestamp}, ${cursor.id})
    ORDER BY comments.created_at, comments.id
    ${pageLimitClause}
  `);
}

/** Returns false when a comment already has the id. */
export async function insertComment(db, { id, postId, userId, text }) {
  const rowCount = await db.execute(sql`
    INSERT INTO comments (id, activity_id, user_id, text)
    VALUES (${id}, ${postId}, ${userId}, ${text})
    ON CONFLICT DO NOTHING
  `);
  return rowCount > 0;
}

/** Returns whether the comment is on a post of `userId`, also when a block hides it. */
export async function isCommentOnOwnPost(db, commentId, userId) {
  const row = await db.getRow(sql`
    SELECT activities.user_id
    FROM comments
    JOIN activities ON activities.id = comments.activity_id
    WHERE comments.id = ${commentId}
  `);
  return row?.userId === userId;
}

/** Deletes the comment when `userId` wrote it or owns its post. */
export function deleteCommentRow(db, commentId, userId) {
  return db.execute(sql`
    DELETE FROM comments
    USING activities
    WHERE comments.id = ${commentId}
      AND activities.id = comments.activity_id
      AND ${buildDeletableCondition(userId)}
  `);
}
