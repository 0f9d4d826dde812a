import { pageQuerySchema } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { deleteQuerySchema } from './writeSchemas.js';

/**
 * Returns the five routes that every synchronized entity has under `path`.
 * @returns {import('../http/createRouter.js').Route[]}
 */
export function defineRowRoutes({
  path,
  resourceName,
  schemas,
  isCreateTransactional = true,
  service,
}) {
  return [
    {
      method: 'get',
      path,
      summary: `List the user's ${resourceName}s, newest first`,
      query: pageQuerySchema,
      response: schemas.page,
      handler: ({ db, user, query }) =>
        service.listRows(db, user, user.id, query.cursor),
    },
    {
      method: 'post',
      path,
      summary: `Create a ${resourceName}`,
      body: schemas.create,
      response: schemas.row,
      status: 201,
      isTransactional: isCreateTransactional,
      handler: ({ db, user, body }) => service.createRow(db, user, body),
    },
    {
      method: 'get',
      path: `${path}/:id`,
      summary: `Get a ${resourceName} with its author`,
      params: idParamsSchema,
      response: schemas.detail,
      handler: ({ db, user, params }) => service.getRow(db, user, params.id),
    },
    {
      method: 'put',
      path: `${path}/:id`,
      summary: `Update a ${resourceName} and return the winning version`,
      params: idParamsSchema,
      body: schemas.update,
      response: schemas.row,
      handler: ({ db, user, params, body }) =>
        service.updateRow(db, user, params.id, body),
    },
    {
      method: 'delete',
      path: `${path}/:id`,
      summary: `Delete a ${resourceName} unless it has a later update`,
      params: idParamsSchema,
      query: deleteQuerySchema,
      handler: ({ db, user, params, query }) =>
        service.deleteRow(db, user, params.id, query),
    },
  ];
}
