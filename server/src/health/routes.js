import sql from 'sql-template-tag';
import { z } from 'zod';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the API can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handler: ({ db }) => db.getRow(sql`SELECT 'ok' AS status`),
  },
];
