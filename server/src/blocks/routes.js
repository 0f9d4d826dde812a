import { pageQuerySchema } from '../http/pagination.js';
import { userIdParamsSchema, userSummaryPageSchema } from '../users/schemas.js';
import { deleteBlock } from './queries.js';
import { blockUser, listBlockedUsers } from './service.js';

export const blockRoutes = [
  {
    method: 'get',
    path: '/blocks',
    summary: 'List the users that the user has blocked, newest first',
    query: pageQuerySchema,
    response: userSummaryPageSchema,
    handler: ({ db, user, query }) => listBlockedUsers(db, user, query.cursor),
  },
  {
    method: 'put',
    path: '/blocks/:userId',
    summary:
      'Block a user, which ends both follows and hides each from the other',
    params: userIdParamsSchema,
    handler: ({ db, user, params }) => blockUser(db, user, params.userId),
  },
  {
    method: 'delete',
    path: '/blocks/:userId',
    summary: 'Unblock a user',
    params: userIdParamsSchema,
    handler: ({ db, user, params }) => deleteBlock(db, user.id, params.userId),
  },
];
