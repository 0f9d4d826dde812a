import { ITEM_LIMIT } from '../http/accountLimits.js';
import { pageQuerySchema } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { reviewPageSchema } from '../logs/schemas.js';
import { listFriendReviews } from '../logs/service.js';
import { correctManualItem } from './correctManualItem.js';
import {
  catalogItemCreateSchema,
  catalogItemDetailSchema,
  catalogItemPageSchema,
  catalogItemSchema,
  catalogItemUpdateSchema,
  catalogSearchQuerySchema,
} from './schemas.js';
import { searchCatalog } from './search/service.js';
import { createManualItem, getItemDetail } from './service.js';

export const catalogRoutes = [
  {
    method: 'post',
    path: '/catalog',
    summary: 'Create a manual item, or return the item that it matches',
    body: catalogItemCreateSchema,
    response: catalogItemSchema,
    status: 201,
    rateLimit: ITEM_LIMIT,
    isTransactional: false,
    handler: ({ db, user, body }) =>
      db.runQueuedTransaction(transaction =>
        createManualItem(transaction, user, body),
      ),
  },
  {
    method: 'get',
    path: '/catalog/search',
    summary: 'Search items by title and artist',
    query: catalogSearchQuerySchema,
    response: catalogItemPageSchema,
    isTransactional: true,
    handler: ({ db, query }) => searchCatalog(db, query),
  },
  {
    method: 'get',
    path: '/catalog/:id',
    summary:
      "Get an item with the friends' average and its album, tracks or releases",
    params: idParamsSchema,
    response: catalogItemDetailSchema,
    handler: ({ db, user, params }) => getItemDetail(db, user, params.id),
  },
  {
    method: 'put',
    path: '/catalog/:id',
    summary: 'Correct a manual item that only its creator uses',
    params: idParamsSchema,
    body: catalogItemUpdateSchema,
    response: catalogItemSchema,
    rateLimit: ITEM_LIMIT,
    isTransactional: false,
    handler: ({ db, user, params, body }) =>
      db.runQueuedTransaction(transaction =>
        correctManualItem(transaction, user, params.id, body),
      ),
  },
  {
    method: 'get',
    path: '/catalog/:id/reviews',
    summary:
      "List the followees' logs of an item that have a review or their latest rating, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: reviewPageSchema,
    handler: ({ db, user, params, query }) =>
      listFriendReviews(db, user, params.id, query.cursor),
  },
];
