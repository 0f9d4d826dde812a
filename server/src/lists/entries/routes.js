import { idParamsSchema } from '../../http/schemas.js';
import { deleteQuerySchema } from '../../sync/writeSchemas.js';
import {
  entryCreateSchema,
  entryParamsSchema,
  entrySchema,
  entryUpdateSchema,
} from './schemas.js';
import { createEntry, deleteEntry, updateEntry } from './service.js';

export const entryRoutes = [
  {
    method: 'post',
    path: '/lists/:id/entries',
    summary: 'Add an entry to a list',
    params: idParamsSchema,
    body: entryCreateSchema,
    response: entrySchema,
    status: 201,
    isTransactional: false,
    handler: ({ db, user, params, body }) =>
      createEntry(db, user, params.id, body),
  },
  {
    method: 'put',
    path: '/lists/:id/entries/:entryId',
    summary: 'Update the note of an entry and return the winning version',
    params: entryParamsSchema,
    body: entryUpdateSchema,
    response: entrySchema,
    handler: ({ db, user, params: { id, entryId }, body }) =>
      updateEntry(db, user, { listId: id, entryId }, body),
  },
  {
    method: 'delete',
    path: '/lists/:id/entries/:entryId',
    summary: 'Delete an entry unless it has a later update',
    params: entryParamsSchema,
    query: deleteQuerySchema,
    handler: ({ db, user, params: { id, entryId }, query }) =>
      deleteEntry(db, user, { listId: id, entryId }, query),
  },
];
