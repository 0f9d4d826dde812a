import { deleteAccount } from './deleteAccount.js';
import { findAccount } from './queries.js';
import { accountSchema, accountUpdateSchema } from './schemas.js';
import { updateAccount } from './service.js';

export const accountRoutes = [
  {
    method: 'get',
    path: '/me',
    summary: 'Get the account of the signed-in user',
    access: 'session',
    response: accountSchema,
    handler: ({ db, user }) => findAccount(db, user.id),
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Update the handle, the display name or settings',
    access: 'session',
    body: accountUpdateSchema,
    response: accountSchema,
    handler: context => updateAccount(context, context.body),
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and all of its rows',
    access: 'session',
    isTransactional: false,
    handler: ({ db, user }) =>
      db.runQueuedTransaction(transaction =>
        deleteAccount(transaction, user.id),
      ),
  },
];
