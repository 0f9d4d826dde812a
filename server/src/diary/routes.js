import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { requireVisibleUser } from '../users/service.js';
import { findDiaryPage } from './queries.js';
import { diaryPageSchema, diaryQuerySchema } from './schemas.js';

export const diaryRoutes = [
  {
    method: 'get',
    path: '/users/:id/diary',
    summary:
      "List a user's visible logs and concerts, latest date first and undated last",
    params: idParamsSchema,
    query: diaryQuerySchema,
    response: diaryPageSchema,
    async handler({ db, user, params, query }) {
      await requireVisibleUser(db, user, params.id);
      const page = { ...query, ownerId: params.id, viewerId: user.id };
      return buildPage(await findDiaryPage(db, page));
    },
  },
];
