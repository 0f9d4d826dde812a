import { LIST_SHARE_LIMIT } from '../../http/accountLimits.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listDetailSchema } from '../schemas.js';
import {
  recipientPageSchema,
  sharedListPageSchema,
  shareParamsSchema,
  slugParamsSchema,
} from './schemas.js';
import {
  getListJsonBySlug,
  listRecipients,
  listSharedLists,
  shareList,
} from './service.js';

export const shareRoutes = [
  {
    method: 'get',
    path: '/lists/by-slug/:slug',
    summary: 'Get the list of a share link',
    params: slugParamsSchema,
    response: listDetailSchema,
    handler: ({ db, user, params }) => getListJsonBySlug(db, user, params.slug),
  },
  {
    method: 'get',
    path: '/lists/:id/recipients',
    summary:
      "List the followers to whom the user's own list can be sent; none for a private list",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: recipientPageSchema,
    handler: ({ db, user, params, query }) =>
      listRecipients(db, user, params.id, query.cursor),
  },
  {
    method: 'put',
    path: '/lists/:id/shares/:userId',
    summary: "Send the user's own list to a follower, who is notified once",
    params: shareParamsSchema,
    rateLimit: LIST_SHARE_LIMIT,
    handler: context =>
      shareList(context, context.params.id, context.params.userId),
  },
  {
    method: 'get',
    path: '/shared-lists',
    summary: 'List the lists that were sent to the user, newest first',
    query: pageQuerySchema,
    response: sharedListPageSchema,
    handler: ({ db, user, query }) => listSharedLists(db, user, query.cursor),
  },
];
