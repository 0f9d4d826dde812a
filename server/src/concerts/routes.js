import { defineRowRoutes } from '../sync/defineRowRoutes.js';
import {
  concertCreateSchema,
  concertDetailSchema,
  concertPageSchema,
  concertSchema,
  concertUpdateSchema,
} from './schemas.js';
import {
  createConcert,
  deleteConcert,
  getConcert,
  listConcerts,
  updateConcert,
} from './service.js';

export const concertRoutes = defineRowRoutes({
  path: '/concerts',
  resourceName: 'concert',
  schemas: {
    create: concertCreateSchema,
    update: concertUpdateSchema,
    row: concertSchema,
    detail: concertDetailSchema,
    page: concertPageSchema,
  },
  service: {
    listRows: listConcerts,
    createRow: createConcert,
    getRow: getConcert,
    updateRow: updateConcert,
    deleteRow: deleteConcert,
  },
});
