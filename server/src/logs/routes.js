import { defineRowRoutes } from '../sync/defineRowRoutes.js';
import {
  logCreateSchema,
  logDetailSchema,
  logPageSchema,
  logSchema,
  logUpdateSchema,
} from './schemas.js';
import {
  createAndCommitLog,
  deleteLog,
  getLog,
  listLogs,
  updateLog,
} from './service.js';

export const logRoutes = defineRowRoutes({
  path: '/logs',
  resourceName: 'log',
  schemas: {
    create: logCreateSchema,
    update: logUpdateSchema,
    row: logSchema,
    detail: logDetailSchema,
    page: logPageSchema,
  },
  isCreateTransactional: false,
  service: {
    listRows: listLogs,
    createRow: createAndCommitLog,
    getRow: getLog,
    updateRow: updateLog,
    deleteRow: deleteLog,
  },
});
