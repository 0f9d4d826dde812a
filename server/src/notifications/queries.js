import sql from 'sql-template-tag';
import { buildPageQuery, LATEST_CURSOR } from '../http/pagination.js';
import { buildRowJson } from '../sync/rowQueries.js';
import { buildRelatedUserColumns } from '../users/queries.js';
import {
  buildUserVisibilityCondition,
  buildVisibilityCondition,
} from '../users/visibility.js';

const notificationSource = sql`
  notifications
  LEFT JOIN activities ON activities.id = notifications.activity_id
`;

/** A notification is hidden while its actor or its subject is. */
function buildNotificationCondition(userId) {
  return sql`
    notifications.user_id = ${userId}
    AND ${buildUserVisibilityCondition(sql`notifications.actor_id`, userId)}
    AND (activities.id IS NULL OR ${buildVisibilityCondition('activities', userId)})
  `;
}

function findNotificationsWhere(db, { userId, condition, cursor }) {
  const actorTable = {
    name: 'users',
    columns: buildRelatedUserColumns(userId),
  };
  return db.getRows(
    buildPageQuery({
      columns: sql`
        notifications.id,
        notifications.type,
        notifications.title,
        notifications.body,
        ${buildRowJson(actorTable, sql`notifications.actor_id`)} AS actor,
        coalesce(activities.type::text, 'user') AS subject_type,
        coalesce(activities.id, notifications.actor_id) AS subject_id,
        notifications.is_read,
        notifications.created_at
      `,
      from: notificationSource,
      where: sql`${buildNotificationCondition(userId)} AND ${condition}`,
      sortKey: [sql`notifications.created_at`, sql`notifications.id`],
      cursor,
    }),
  );
}

export function findNotificationPage(db, userId, cursor) {
  return findNotificationsWhere(db, { userId, condition: sql`true`, cursor });
}

export function findUnreadPage(db, userId, afterCursor) {
  const condition = sql`
    NOT notifications.is_read
    AND (notifications.created_at, notifications.id) > (${afterCursor.timestamp}, ${afterCursor.id})
  `;
  return findNotificationsWhere(db, {
    userId,
    condition,
    cursor: LATEST_CURSOR,
  });
}

export async function countUnreadNotifications(db, userId) {
  const { count } = await db.getRow(sql`
    SELECT count(*)
    FROM ${notificationSource}
    WHERE ${buildNotificationCondition(userId)}
      AND NOT notifications.is_read
  `);
  return count;
}

export function markNotificationsRead(db, userId, newestId) {
  return db.execute(sql`
    UPDATE notifications
    SET is_read = true
    WHERE user_id = ${userId}
      AND NOT is_read
      AND (
        ${newestId}::uuid IS NULL
        OR (created_at, id) <= (
          SELECT created_at, id
          FROM notifications
          WHERE id = ${newestId}
            AND user_id = ${userId}
        )
      )
  `);
}

/** Returns false when the event has occurred before. */
export async function insertNotificationKey(db, userId, data) {
  const rowCount = await db.execute(sql`
    INSERT INTO notification_keys (actor_id, user_id, type, activity_id)
    VALUES (${data.actorId}, ${userId}, ${data.type}, ${data.postId})
    ON CONFLICT DO NOTHING
  `);
  return rowCount > 0;
}

export function deleteActorNotifications(db, actorId) {
  return db.execute(sql`DELETE FROM notifications WHERE actor_id = ${actorId}`);
}
