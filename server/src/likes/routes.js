import { engagementSchema, postTypeSchema } from '../activities/schemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { relatedUserPageSchema } from '../users/schemas.js';
import { likePost, listLikers, unlikePost } from './service.js';

export const likeRoutes = postTypeSchema.options.flatMap(type => [
  {
    method: 'put',
    path: `/${type}s/:id/like`,
    summary: `Like a ${type}`,
    params: idParamsSchema,
    response: engagementSchema,
    handler: context => likePost(context, { type, id: context.params.id }),
  },
  {
    method: 'delete',
    path: `/${type}s/:id/like`,
    summary: `Remove the user's like from a ${type}`,
    params: idParamsSchema,
    response: engagementSchema,
    handler: ({ db, user, params: { id } }) =>
      unlikePost(db, user, { type, id }),
  },
  {
    method: 'get',
    path: `/${type}s/:id/likes`,
    summary: `List the users who like a ${type}, newest first`,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: relatedUserPageSchema,
    handler: ({ db, user, params: { id }, query }) =>
      listLikers(db, user, { type, id }, query.cursor),
  },
]);
