import { pageQuerySchema } from '../http/pagination.js';
import { feedPageSchema, trendingPageSchema } from './schemas.js';
import { listFeedCards, listTrendingItems } from './service.js';

export const feedRoutes = [
  {
    method: 'get',
    path: '/feed',
    summary: 'List the logs, concerts and lists of followees, newest first',
    query: pageQuerySchema,
    response: feedPageSchema,
    handler: ({ db, user, query }) => listFeedCards(db, user, query.cursor),
  },
  {
    method: 'get',
    path: '/trending',
    summary: 'List the 10 items that followees logged most in the last 7 days',
    response: trendingPageSchema,
    handler: ({ db, user }) => listTrendingItems(db, user),
  },
];
