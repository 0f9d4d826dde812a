import { FOLLOW_LIMIT } from '../http/accountLimits.js';
import { userIdParamsSchema } from '../users/schemas.js';
import { deleteFollow } from './queries.js';
import { followUser } from './service.js';

export const followRoutes = [
  {
    method: 'put',
    path: '/follow/:userId',
    summary: 'Follow a user',
    params: userIdParamsSchema,
    rateLimit: FOLLOW_LIMIT,
    handler: context => followUser(context, context.params.userId),
  },
  {
    method: 'delete',
    path: '/follow/:userId',
    summary: 'Unfollow a user',
    params: userIdParamsSchema,
    handler: ({ db, user, params }) => deleteFollow(db, user.id, params.userId),
  },
];
