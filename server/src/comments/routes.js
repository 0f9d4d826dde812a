import { postTypeSchema } from '../activities/schemas.js';
import { COMMENT_LIMIT } from '../http/accountLimits.js';
import { ascendingPageQuerySchema } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import {
  commentCreateSchema,
  commentPageSchema,
  commentSchema,
} from './schemas.js';
import { createComment, deleteComment, listComments } from './service.js';

export const commentRoutes = [
  ...postTypeSchema.options.flatMap(type => [
    {
      method: 'get',
      path: `/${type}s/:id/comments`,
      summary: `List the comments on a ${type}, oldest first`,
      params: idParamsSchema,
      query: ascendingPageQuerySchema,
      response: commentPageSchema,
      handler: ({ db, user, params: { id }, query }) =>
        listComments(db, user, { type, id }, query.cursor),
    },
    {
      method: 'post',
      path: `/${type}s/:id/comments`,
      summary: `Comment on a ${type}`,
      params: idParamsSchema,
      body: commentCreateSchema,
      response: commentSchema,
      status: 201,
      rateLimit: COMMENT_LIMIT,
      handler: context =>
        createComment(context, { type, id: context.params.id }, context.body),
    },
  ]),
  {
    method: 'delete',
    path: '/comments/:id',
    summary: "Delete a comment by the user or on the user's post",
    params: idParamsSchema,
    handler: ({ db, user, params }) => deleteComment(db, user, params.id),
  },
];
