import { pageQuerySchema } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteQuerySchema } from '../sync/writeSchemas.js';
import {
  logCreateSchema,
  logDetailSchema,
  logPageSchema,
  logSchema,
  logUpdateSchema,
} from './schemas.js';
import {
  createLog,
  deleteLog,
  getLog,
  listLogs,
  updateLog,
} from './service.js';

export const logRoutes = [
  {
    method: 'get',
    path: '/logs',
    summary: "List the user's logs, newest first",
    query: pageQuerySchema,
    response: logPageSchema,
    handler: ({ db, user, query }) => listLogs(db, user, user.id, query.cursor),
  },
  {
    method: 'post',
    path: '/logs',
    summary: 'Create a log',
    body: logCreateSchema,
    response: logSchema,
    status: 201,
    handler: ({ db, user, body }) => createLog(db, user, body),
  },
  {
    method: 'get',
    path: '/logs/:id',
    summary: 'Get a log with its author',
    params: idParamsSchema,
    response: logDetailSchema,
    handler: ({ db, user, params }) => getLog(db, user, params.id),
  },
  {
    method: 'put',
    path: '/logs/:id',
    summary: 'Update a log and return the winning version',
    params: idParamsSchema,
    body: logUpdateSchema,
    response: logSchema,
    handler: ({ db, user, params, body }) =>
      updateLog(db, user, params.id, body),
  },
  {
    method: 'delete',
    path: '/logs/:id',
    summary: 'Delete a log unless it has a later update',
    params: idParamsSchema,
    query: deleteQuerySchema,
    handler: ({ db, user, params, query }) =>
      deleteLog(db, user, params.id, query),
  },
];
