import { idParamsSchema } from '../http/schemas.js';
import {
  catalogItemCreateSchema,
  catalogItemDetailSchema,
  catalogItemPageSchema,
  catalogItemSchema,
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
    handler: ({ db, user, body }) => createManualItem(db, user, body),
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
    summary: 'Get an item with its album, tracks or releases',
    params: idParamsSchema,
    response: catalogItemDetailSchema,
    handler: ({ db, params }) => getItemDetail(db, params.id),
  },
];
