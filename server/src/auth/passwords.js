import { randomUUID } from 'node:crypto';
import argon2 from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { findAccount } from '../account/queries.js';
import { createFieldProblem, Problem } from '../http/problems.js';
import { redeemCode } from './codes.js';
import { getCounters, PASSWORD_FAILURE_LIMITS } from './limits.js';
import {
  deleteOtherSessions,
  findCredentials,
  revokePasswordReset,
  updatePasswordHash,
} from './queries.js';
import { createSession } from './sessions.js';

// The default algorithm is Argon2id. memoryCost is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const MIN_DISTINCT_CHARACTERS = 4;

// Keyboards differ in how they compose accented characters.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function hashPassword(password) {
  return argon2.hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Verified when an account has no hash, so that the response time does not reveal that. */
const dummyHash = await hashPassword(randomUUID());

function isCommonPassword(password) {
  return (
    COMMON_PASSWORDS.has(password.toLowerCase()) ||
    new Set(password).size < MIN_DISTINCT_CHARACTERS
  );
}

function verifyPassword(context, { email, password, passwordHash }) {
  const { rateLimiter, request } = context;
  return rateLimiter.limitFailures(
    getCounters(PASSWORD_FAILURE_LIMITS, { email, ipAddress: request.ip }),
    () => argon2.verify(passwordHash ?? dummyHash, normalizePassword(password)),
  );
}

export async function signInWithPassword(context, { email, password }) {
  const { userId, passwordHash } =
    (await findCredentials(context.db, email)) ?? {};
  if (!(await verifyPassword(context, { email, password, passwordHash }))) {
    throw new Problem('invalid_credentials', 'email or password is incorrect');
  }
  return createSession(context.db, { userId, isCodeSignIn: false });
}

async function canReplacePassword(context, passwordHash, change) {
  const { email, canResetPassword } = context.user;
  if (change.code) {
    return redeemCode(context, { email, code: change.code });
  }
  if (change.currentPassword) {
    const password = change.currentPassword;
    return verifyPassword(context, { email, password, passwordHash });
  }
  return canResetPassword;
}

/** Sets the password of `context.user`. Replacing a password ends the user's other sessions. */
export async function changePassword(context, change) {
  const { user } = context;
  if (isCommonPassword(change.password)) {
    const message = 'password must not be a commonly used password';
    throw createFieldProblem('common_password', 'password', message);
  }
  const { passwordHash } = await findCredentials(context.db, user.email);
  const isReplacement = passwordHash !== null;
  if (
    isReplacement &&
    !(await canReplacePassword(context, passwordHash, change))
  ) {
    throw new Problem(
      'reauthentication_failed',
      'a correct currentPassword or code is required to replace a password',
    );
  }
  const newPasswordHash = await hashPassword(change.password);
  return context.db.runTransaction(async db => {
    await updatePasswordHash(db, user.id, newPasswordHash);
    await revokePasswordReset(db, user.tokenHash);
    if (isReplacement) {
      await deleteOtherSessions(db, user.id, user.tokenHash);
    }
    return findAccount(db, user.id);
  });
}
