import { userIdParamsSchema } from '../users/schemas.js';
import {
  comparisonSchema,
  ratingPairPageSchema,
  ratingPairQuerySchema,
} from './schemas.js';
import { getComparison, listRatingPairs } from './service.js';

export const compareRoutes = [
  {
    method: 'get',
    path: '/compare/:userId',
    summary: "Compare the user's ratings with another user's visible ratings",
    params: userIdParamsSchema,
    response: comparisonSchema,
    handler: ({ db, user, params }) => getComparison(db, user, params.userId),
  },
  {
    method: 'get',
    path: '/compare/:userId/items',
    summary: 'List the items that both users rated, highest ratings first',
    params: userIdParamsSchema,
    query: ratingPairQuerySchema,
    response: ratingPairPageSchema,
    handler: ({ db, user, params, query }) =>
      listRatingPairs(db, user, params.userId, query.cursor),
  },
];
