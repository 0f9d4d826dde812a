import { insertManualItem } from './queries.js';
import { catalogItemCreateSchema, catalogItemSchema } from './schemas.js';

export const catalogRoutes = [
  {
    method: 'post',
    path: '/catalog',
    summary: 'Create a manual item',
    body: catalogItemCreateSchema,
    response: catalogItemSchema,
    status: 201,
    handler: ({ db, user, body }) => insertManualItem(db, user.id, body),
  },
];
