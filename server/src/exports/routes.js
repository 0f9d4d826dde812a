import { SECONDS_PER_HOUR } from '../http/rateLimiter.js';
import { assertValidLink, createExportLinks } from './links.js';
import {
  downloadParamsSchema,
  downloadQuerySchema,
  exportLinksSchema,
} from './schemas.js';
import { downloadExport } from './service.js';

const DOWNLOAD_LIMIT = {
  name: 'export downloads',
  points: 30,
  durationSeconds: SECONDS_PER_HOUR,
};

export const exportRoutes = [
  {
    method: 'post',
    path: '/exports',
    summary: "Create short-lived links to the user's data",
    response: exportLinksSchema,
    status: 201,
    isTransactional: false,
    handler: ({ config, user }) => createExportLinks(config, user.id),
  },
  {
    method: 'get',
    path: '/exports/:format',
    summary: 'Download an export with a link from POST /exports',
    access: 'public',
    params: downloadParamsSchema,
    query: downloadQuerySchema,
    contentType: 'application/octet-stream',
    handler: async ({ config, db, rateLimiter, params, query }) => {
      assertValidLink(config, query);
      await rateLimiter.consumePoints([
        { limit: DOWNLOAD_LIMIT, key: query.userId },
      ]);
      return downloadExport(db, query.userId, params.format);
    },
  },
];
