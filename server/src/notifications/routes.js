import {
  ascendingPageQuerySchema,
  pageQuerySchema,
} from '../http/pagination.js';
import { markNotificationsRead } from './queries.js';
import {
  deviceSchema,
  markReadSchema,
  newNotificationsSchema,
  notificationPageSchema,
} from './schemas.js';
import { listNewNotifications, listNotifications } from './service.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    summary: 'List notifications, newest first, with the unread count',
    query: pageQuerySchema,
    response: notificationPageSchema,
    handler: ({ db, user, query }) => listNotifications(db, user, query.cursor),
  },
  {
    method: 'get',
    path: '/notifications/new',
    summary:
      'Poll for the unread count and the unread notifications after a cursor',
    query: ascendingPageQuerySchema,
    response: newNotificationsSchema,
    handler: ({ db, user, query }) =>
      listNewNotifications(db, user, query.cursor),
  },
  {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark notifications as read',
    body: markReadSchema,
    handler: ({ db, user, body }) =>
      markNotificationsRead(db, user.id, body.newestId),
  },
  {
    method: 'post',
    path: '/devices',
    summary: "Register an installation as the user's device",
    body: deviceSchema,
    isTransactional: false,
    handler: ({ pushSender, runAfterCommit, user, body }) =>
      runAfterCommit(() =>
        pushSender.registerToken(user.id, body.token, body.platform),
      ),
  },
];
