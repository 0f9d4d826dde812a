import { idParamsSchema } from '../http/schemas.js';
import { deleteQuerySchema } from '../sync/writeSchemas.js';
import { bookmarkCreateSchema, bookmarkSchema } from './schemas.js';
import { createBookmark, deleteBookmark } from './service.js';

export const bookmarkRoutes = [
  {
    method: 'post',
    path: '/bookmarks',
    summary: "Bookmark an item, or return the user's existing bookmark of it",
    body: bookmarkCreateSchema,
    response: bookmarkSchema,
    status: 201,
    handler: ({ db, user, body }) => createBookmark(db, user, body),
  },
  {
    method: 'delete',
    path: '/bookmarks/:id',
    summary: 'Delete a bookmark unless it has a later update',
    params: idParamsSchema,
    query: deleteQuerySchema,
    handler: ({ db, user, params, query }) =>
      deleteBookmark(db, user, params.id, query),
  },
];
