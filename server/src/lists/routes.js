import { idParamsSchema } from '../http/schemas.js';
import { defineRowRoutes } from '../sync/defineRowRoutes.js';
import { entryRoutes } from './entries/routes.js';
import { reorderList } from './reorderList.js';
import {
  listCreateSchema,
  listDetailSchema,
  listOrderSchema,
  listPageSchema,
  listSchema,
  listUpdateSchema,
} from './schemas.js';
import {
  createList,
  deleteList,
  getListJson,
  listSummaries,
  updateList,
} from './service.js';
import { shareRoutes } from './shares/routes.js';

export const listRoutes = [
  ...defineRowRoutes({
    path: '/lists',
    resourceName: 'list',
    schemas: {
      create: listCreateSchema,
      update: listUpdateSchema,
      row: listSchema,
      detail: listDetailSchema,
      page: listPageSchema,
    },
    service: {
      listRows: listSummaries,
      createRow: createList,
      getRow: getListJson,
      updateRow: updateList,
      deleteRow: deleteList,
    },
  }),
  ...entryRoutes,
  ...shareRoutes,
  {
    method: 'put',
    path: '/lists/:id/order',
    summary: 'Reorder the entries and return the list in the winning order',
    params: idParamsSchema,
    body: listOrderSchema,
    response: listSchema,
    handler: ({ db, user, params, body }) =>
      reorderList(db, user, params.id, body),
  },
];
