import sql from 'sql-template-tag';
import { buildItemJson } from '../catalog/queries.js';
import { formatTimestamp } from '../db/formatTimestamp.js';
import { buildFolloweeQuery } from '../follows/queries.js';
import { buildPageQuery } from '../http/pagination.js';
import { buildNewRecordClause } from '../sync/queries.js';
import { findRowPageWhere, findRowsByIds } from '../sync/rowQueries.js';
import { buildUserJson } from '../users/queries.js';
import { buildVisibilityCondition } from '../users/visibility.js';

/** The columns of a Log in the names and formats of the API, for a statement that reads `logs`. */
const logColumns = sql`
  logs.id,
  logs.user_id AS "userId",
  logs.item_id AS "itemId",
  ${buildItemJson(sql`logs.item_id`)} AS item,
  logs.listened_on AS "listenedOn",
  logs.rating,
  logs.review,
  logs.on_repeat AS "onRepeat",
  logs.visibility,
  logs.is_imported AS "isImported",
  ${formatTimestamp(sql`logs.created_at`)} AS "createdAt",
  ${formatTimestamp(sql`logs.updated_at`)} AS "updatedAt"
`;

/** Sorts the most recent log first. */
export const latestLogOrder = sql`listened_on DESC NULLS LAST, created_at DESC`;

export const logTable = { name: 'logs', columns: logColumns };

export function findLogsByIds(db, logIds) {
  return findRowsByIds(db, logTable, logIds);
}

export async function findLog(db, logId) {
  const [log] = await findLogsByIds(db, [logId]);
  return log;
}

/** Returns the condition that a row of `logs` is the latest visible log of its user and item among the `item_logs` that satisfy `filter`. */
function buildLatestLogCondition(viewerId, filter = sql`true`) {
  return sql`logs.id = (
    SELECT id
    FROM logs AS item_logs
    WHERE item_logs.user_id = logs.user_id
      AND item_logs.item_id = logs.item_id
      AND ${filter}
      AND ${buildVisibilityCondition('item_logs', viewerId)}
    ORDER BY ${latestLogOrder}
    LIMIT 1
  )`;
}

/** Returns the owner's latest visible log of each item, where that log is on repeat. */
export function findOnRepeatPage(db, { ownerId, viewerId, cursor }) {
  const condition = sql`
    logs.user_id = ${ownerId}
    AND logs.on_repeat
    AND ${buildLatestLogCondition(viewerId)}
  `;
  return findRowPageWhere(db, logTable, { condition, viewerId, cursor });
}

/** Returns each followee's reviews of the item and the log whose rating counts in the friends' average. */
export function findFriendReviewPage(db, { itemId, viewerId, cursor }) {
  const isLatestRating = buildLatestLogCondition(
    viewerId,
    sql`item_logs.rating IS NOT NULL`,
  );
  const reviewsQuery = sql`
    SELECT *
    FROM logs
    WHERE user_id = follows.followee_id
      AND item_id = ${itemId}
      AND (review IS NOT NULL OR ${isLatestRating})
  `;
  return db.getRows(
    buildPageQuery({
      columns: sql`${logColumns}, ${buildUserJson(sql`logs.user_id`)} AS user`,
      from: sql`(${buildFolloweeQuery(viewerId, reviewsQuery)}) AS logs`,
      where: buildVisibilityCondition('logs', viewerId),
      sortKey: [sql`logs.created_at`, sql`logs.id`],
      cursor,
    }),
  );
}

function buildLogInsert(log) {
  return sql`
    INSERT INTO logs (
      id, user_id, item_id, listened_on, rating, review,
      on_repeat, visibility, is_imported, created_at, updated_at
    )
    SELECT ${log.id}, ${log.userId}, ${log.itemId}, ${log.listenedOn}, ${log.rating}, nullif(${log.review}, ''),
           ${log.onRepeat ?? false}, ${log.visibility}, ${log.isImported ?? false}, ${log.updatedAt}, ${log.updatedAt}
  `;
}

function buildBookmarkCondition({ userId, itemId }) {
  return sql`EXISTS (SELECT FROM bookmarks WHERE user_id = ${userId} AND item_id = ${itemId})`;
}

/**
 * Inserts `log` and its sync record in one statement, and returns the stored Log. Returns undefined
 * and inserts neither when `log.id` is in use, the item is bookmarked or the user has a concurrent write.
 */
export function insertLogWithRecord(db, log) {
  const { id: rowId, userId, updatedAt } = log;
  const recordClause = buildNewRecordClause(
    { entity: 'logs', rowId, userId, updatedAt },
    sql`NOT ${buildBookmarkCondition(log)}`,
  );
  return db.getRow(sql`
    ${recordClause}
    ${buildLogInsert(log)}
    FROM record
    RETURNING ${logColumns}
  `);
}

/** Inserts `log`, or updates its editable columns, and returns the stored Log with `isBookmarked`. */
export function upsertLog(db, log) {
  return db.getRow(sql`
    ${buildLogInsert(log)}
    ON CONFLICT (id) DO UPDATE
    SET listened_on = excluded.listened_on,
        rating = excluded.rating,
        review = excluded.review,
        on_repeat = excluded.on_repeat,
        visibility = excluded.visibility,
        updated_at = excluded.updated_at
    RETURNING ${logColumns}, ${buildBookmarkCondition(log)} AS is_bookmarked
  `);
}

export function deleteLogRow(db, logId) {
  return db.execute(sql`DELETE FROM logs WHERE id = ${logId}`);
}
