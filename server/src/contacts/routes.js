import { CONTACT_HASH_LIMIT } from '../http/accountLimits.js';
import { relatedUserPageSchema } from '../users/schemas.js';
import { contactMatchSchema } from './schemas.js';
import { matchContacts } from './service.js';

export const contactRoutes = [
  {
    method: 'post',
    path: '/contacts/match',
    summary: 'List the discoverable users that have one of the phone hashes',
    body: contactMatchSchema,
    response: relatedUserPageSchema,
    rateLimit: CONTACT_HASH_LIMIT,
    getRateLimitCost: ({ body }) => body.hashes.length,
    isTransactional: false,
    handler: context => matchContacts(context, context.body.hashes),
  },
];
