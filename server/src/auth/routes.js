import { accountSchema } from '../account/schemas.js';
import { sendCode, signInWithCode } from './codes.js';
import { changePassword, signInWithPassword } from './passwords.js';
import { deleteSession } from './queries.js';
import {
  codeRequestSchema,
  codeSignInSchema,
  passwordChangeSchema,
  passwordSignInSchema,
  sessionSchema,
} from './schemas.js';

// Routes that check a credential are not transactional: a failed attempt must stay counted.
export const authRoutes = [
  {
    method: 'post',
    path: '/auth/code/request',
    summary: 'Send a one-time sign-in code by e-mail',
    access: 'public',
    isTransactional: false,
    body: codeRequestSchema,
    handler: context => sendCode(context, context.body.email),
  },
  {
    method: 'post',
    path: '/auth/code/verify',
    summary: 'Sign in with a code, creating the account when there is none',
    access: 'public',
    isTransactional: false,
    body: codeSignInSchema,
    response: sessionSchema,
    handler: context => signInWithCode(context, context.body),
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    isTransactional: false,
    body: passwordSignInSchema,
    response: sessionSchema,
    handler: context => signInWithPassword(context, context.body),
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End the current session',
    access: 'session',
    handler: ({ db, user }) => deleteSession(db, user.tokenHash),
  },
  {
    method: 'put',
    path: '/me/password',
    summary: 'Set or replace the password',
    access: 'session',
    isTransactional: false,
    body: passwordChangeSchema,
    response: accountSchema,
    handler: context => changePassword(context, context.body),
  },
];
