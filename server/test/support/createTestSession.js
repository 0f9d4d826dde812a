import { randomBytes } from 'node:crypto';
import { updateUser, upsertUser } from '../../src/account/queries.js';
import { createSession } from '../../src/auth/sessions.js';

/** Creates an account with a random e-mail address and handle, and returns `{ token, user }`. */
export async function createTestSession(db, profile = {}) {
  const handle = `user_${randomBytes(5).toString('hex')}`;
  const userId = await upsertUser(db, `${handle}@example.com`);
  await updateUser(db, userId, { handle, displayName: 'Robin', ...profile });
  return createSession(db, { userId, isCodeSignIn: false });
}
