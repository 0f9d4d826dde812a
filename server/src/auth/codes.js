import { randomInt } from 'node:crypto';
import { upsertUser } from '../account/queries.js';
import { createFieldProblem, Problem } from '../http/problems.js';
import { computeHmac } from '../lib/hmac.js';
import {
  CODE_FAILURE_LIMITS,
  CODE_REQUEST_LIMITS,
  getCounters,
} from './limits.js';
import {
  CODE_LIFETIME_MINUTES,
  deleteExpiredCodes,
  recordCodeAttempt,
  upsertCode,
} from './queries.js';
import { createSession } from './sessions.js';

const CODE_LENGTH = 6;

function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function computeHmacs({ appSecret }, email, code) {
  return {
    emailHmac: computeHmac(appSecret, 'email', email),
    codeHmac: computeHmac(appSecret, 'sign-in code', `${email} ${code}`),
  };
}

function buildCodeMessage(email, code) {
  return {
    to: email,
    subject: `${code} is your Earmark code`,
    text: [
      `Your Earmark code is ${code}.`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

export async function sendCode(context, email) {
  const { config, db, mailer, rateLimiter, request } = context;
  await rateLimiter.consumePoints(
    getCounters(CODE_REQUEST_LIMITS, { email, ipAddress: request.ip }),
  );
  const code = generateCode();
  await deleteExpiredCodes(db);
  await upsertCode(db, computeHmacs(config, email, code));
  try {
    await mailer.sendMail(buildCodeMessage(email, code));
  } catch (cause) {
    throw new Problem('mail_unavailable', 'SMTP delivery failed', { cause });
  }
}

/** Returns whether `code` is the current code of `email`. A code is valid once. */
export function redeemCode(context, { email, code }) {
  const { config, db, rateLimiter, request } = context;
  return rateLimiter.limitFailures(
    getCounters(CODE_FAILURE_LIMITS, { email, ipAddress: request.ip }),
    () => recordCodeAttempt(db, computeHmacs(config, email, code)),
  );
}

/** Creates a session, and the account when `email` has none. */
export async function signInWithCode(context, { email, code }) {
  if (!(await redeemCode(context, { email, code }))) {
    const message = 'code is incorrect, expired or already used';
    throw createFieldProblem('invalid_code', 'code', message);
  }
  const userId = await upsertUser(context.db, email);
  return createSession(context.db, { userId, isCodeSignIn: true });
}
