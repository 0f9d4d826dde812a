import { syncPageSchema, syncQuerySchema } from './schemas.js';
import { listChanges } from './service.js';

export const syncRoutes = [
  {
    method: 'get',
    path: '/sync',
    summary: "List the changes to the user's own rows after a cursor",
    query: syncQuerySchema,
    response: syncPageSchema,
    handler: ({ db, user, query }) => listChanges(db, user, query.cursor),
  },
];
