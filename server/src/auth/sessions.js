import { hash, randomBytes } from 'node:crypto';
import { findAccount } from '../account/queries.js';
import { Problem } from '../http/problems.js';
import {
  deleteExpiredSessions,
  findSessionUser,
  insertSession,
  renewSession,
} from './queries.js';

const TOKEN_BYTE_COUNT = 32;

function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

export async function createSession(db, { userId, isCodeSignIn }) {
  await deleteExpiredSessions(db);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const tokenHash = hashToken(token);
  if (!(await insertSession(db, { tokenHash, userId, isCodeSignIn }))) {
    throw new Problem('account_suspended', `user ${userId} is suspended`);
  }
  return { token, user: await findAccount(db, userId) };
}

/** Returns the user of the request's bearer token, or null when `access` is `public`. */
export async function authenticateRequest(db, request, access) {
  if (access === 'public') {
    return null;
  }
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const user = token && (await findSessionUser(db, hashToken(token)));
  if (!user) {
    throw new Problem(
      'authentication_required',
      'Authorization header must contain a valid bearer token',
      { headers: { 'WWW-Authenticate': 'Bearer' } },
    );
  }
  if (access === 'member' && user.handle === null) {
    throw new Problem('handle_required', 'handle must be set with PATCH /me');
  }
  if (user.isRenewalDue) {
    await renewSession(db, user.tokenHash);
  }
  return user;
}
