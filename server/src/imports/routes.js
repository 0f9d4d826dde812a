import { pageQuerySchema } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { IMPORT_LIMIT, MAX_BACKUP_BYTES, PREVIEW_LIMIT } from './limits.js';
import {
  importBodySchema,
  importPageSchema,
  importPreviewSchema,
  importResultSchema,
  importUndoSchema,
} from './schemas.js';
import { createImport, listImports, previewImport } from './service.js';
import { undoImport } from './undoImport.js';

const uploadRoute = {
  method: 'post',
  upload: { maxBytes: MAX_BACKUP_BYTES },
  body: importBodySchema,
  isTransactional: false,
};

export const importRoutes = [
  {
    ...uploadRoute,
    path: '/imports/preview',
    summary: 'Describe what importing a file would add, without writing',
    response: importPreviewSchema,
    rateLimit: PREVIEW_LIMIT,
    handler: ({ db, user, file, body }) =>
      previewImport(db, user, file, body.options),
  },
  {
    ...uploadRoute,
    path: '/imports',
    summary: 'Import a file of listens or concerts, or an Earmark export',
    response: importResultSchema,
    status: 201,
    rateLimit: IMPORT_LIMIT,
    handler: ({ db, user, file, body }) =>
      createImport(db, user, file, body.options),
  },
  {
    method: 'get',
    path: '/imports',
    summary: "List the user's imports that can be undone, newest first",
    query: pageQuerySchema,
    response: importPageSchema,
    handler: ({ db, user, query }) => listImports(db, user, query.cursor),
  },
  {
    method: 'delete',
    path: '/imports/:id',
    summary: 'Undo an import, keeping the rows that were edited since',
    params: idParamsSchema,
    response: importUndoSchema,
    isTransactional: false,
    handler: ({ db, user, params }) =>
      db.runQueuedTransaction(transaction =>
        undoImport(transaction, user, params.id),
      ),
  },
];
