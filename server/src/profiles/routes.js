import { catalogItemPageSchema } from '../catalog/schemas.js';
import { concertPageSchema } from '../concerts/schemas.js';
import { listConcerts } from '../concerts/service.js';
import { listFollowees, listFollowers } from '../follows/service.js';
import { pageQuerySchema } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { listPageSchema } from '../lists/schemas.js';
import { listSummaries } from '../lists/service.js';
import { logPageSchema } from '../logs/schemas.js';
import { listLogs, listOnRepeatItems } from '../logs/service.js';
import { relatedUserPageSchema } from '../users/schemas.js';
import { requireVisibleUser } from '../users/service.js';
import { profileSchema } from './schemas.js';
import { getProfile } from './service.js';

const collections = [
  {
    path: '/users/:id/logs',
    summary: "List a user's visible logs, newest first",
    response: logPageSchema,
    listRows: listLogs,
  },
  {
    path: '/users/:id/concerts',
    summary: "List a user's visible concerts, newest first",
    response: concertPageSchema,
    listRows: listConcerts,
  },
  {
    path: '/users/:id/lists',
    summary: "List a user's visible lists, newest first",
    response: listPageSchema,
    listRows: listSummaries,
  },
  {
    path: '/users/:id/on-repeat',
    summary: 'List the items whose latest visible log by a user is on repeat',
    response: catalogItemPageSchema,
    listRows: listOnRepeatItems,
  },
  {
    path: '/users/:id/followers',
    summary: "List a user's followers, newest first",
    response: relatedUserPageSchema,
    listRows: listFollowers,
  },
  {
    path: '/users/:id/following',
    summary: "List a user's followees, newest first",
    response: relatedUserPageSchema,
    listRows: listFollowees,
  },
];

function defineCollectionRoute({ listRows, ...route }) {
  return {
    ...route,
    method: 'get',
    params: idParamsSchema,
    query: pageQuerySchema,
    async handler({ db, user, params, query }) {
      await requireVisibleUser(db, user, params.id);
      return listRows(db, user, params.id, query.cursor);
    },
  };
}

export const profileRoutes = [
  {
    method: 'get',
    path: '/users/:id',
    summary: 'Get a profile with its counts and the first rows of each section',
    params: idParamsSchema,
    response: profileSchema,
    handler: ({ db, user, params }) => getProfile(db, user, params.id),
  },
  ...collections.map(defineCollectionRoute),
];
