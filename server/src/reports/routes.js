import { REPORT_LIMIT } from '../http/accountLimits.js';
import { reportCreateSchema } from './schemas.js';
import { createReport } from './service.js';

export const reportRoutes = [
  {
    method: 'post',
    path: '/reports',
    summary:
      'Report a post, comment, profile, venue or manual item to the operator',
    body: reportCreateSchema,
    rateLimit: REPORT_LIMIT,
    handler: ({ db, user, body }) => createReport(db, user, body),
  },
];
