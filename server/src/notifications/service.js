import { buildPage } from '../http/pagination.js';
import {
  countUnreadNotifications,
  findNotificationPage,
  findUnreadPage,
} from './queries.js';

export async function listNotifications(db, user, cursor) {
  return {
    ...buildPage(await findNotificationPage(db, user.id, cursor)),
    unreadCount: await countUnreadNotifications(db, user.id),
  };
}

export async function listNewNotifications(db, user, cursor) {
  const rows = await findUnreadPage(db, user.id, cursor);
  return {
    items: buildPage(rows).items,
    nextCursor: rows[0]?.cursor ?? null,
    unreadCount: await countUnreadNotifications(db, user.id),
  };
}
