import { catalogSearchQuerySchema } from '../catalog/schemas.js';
import { profileRoutes } from '../profiles/routes.js';
import { relatedUserPageSchema, suggestedUserPageSchema } from './schemas.js';
import { listSuggestedUsers, searchUsers } from './service.js';

export const userRoutes = [
  {
    method: 'get',
    path: '/users',
    summary: 'Search other users by handle and display name, in one page',
    query: catalogSearchQuerySchema.pick({ q: true }),
    response: relatedUserPageSchema,
    isTransactional: true,
    handler: ({ db, user, query }) => searchUsers(db, user, query.q),
  },
  {
    method: 'get',
    path: '/users/suggestions',
    summary: "List the users that the user's followees follow, in one page",
    response: suggestedUserPageSchema,
    handler: ({ db, user }) => listSuggestedUsers(db, user),
  },
  // These are last because /users/:id also matches /users/suggestions.
  ...profileRoutes,
];
