import sql from 'sql-template-tag';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;
const SESSION_IDLE_DAYS = 90;

const codeExpiry = sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`;
const sessionIdleCutoff = sql`now() - make_interval(days => ${SESSION_IDLE_DAYS})`;

export function upsertCode(db, { emailHmac, codeHmac }) {
  return db.execute(sql`
    INSERT INTO sign_in_codes (email_hmac, code_hmac, expires_at)
    VALUES (${emailHmac}, ${codeHmac}, ${codeExpiry})
    ON CONFLICT (email_hmac) DO UPDATE
    SET code_hmac = excluded.code_hmac,
        expires_at = excluded.expires_at,
        attempt_count = 0
  `);
}

export function deleteExpiredCodes(db) {
  return db.execute(sql`DELETE FROM sign_in_codes WHERE expires_at <= now()`);
}

/** Counts one attempt and returns whether it matched. A match expires the code in the same statement. */
export async function recordCodeAttempt(db, { emailHmac, codeHmac }) {
  const attempt = await db.getRow(sql`
    UPDATE sign_in_codes
    SET attempt_count = attempt_count + 1,
        expires_at = CASE WHEN code_hmac = ${codeHmac} THEN '-infinity' ELSE expires_at END
    WHERE email_hmac = ${emailHmac}
      AND expires_at > now()
      AND attempt_count < ${MAX_CODE_ATTEMPTS}
    RETURNING code_hmac = ${codeHmac} AS is_match
  `);
  return attempt?.isMatch ?? false;
}

/** Returns false when the user is suspended. */
export async function insertSession(db, { tokenHash, userId, isCodeSignIn }) {
  const rowCount = await db.execute(sql`
    INSERT INTO sessions (token_hash, user_id, password_reset_expires_at)
    SELECT ${tokenHash}, ${userId}, CASE WHEN ${isCodeSignIn} THEN ${codeExpiry} END
    WHERE NOT EXISTS (SELECT FROM suspensions WHERE user_id = ${userId})
  `);
  return rowCount > 0;
}

export function findSessionUser(db, tokenHash) {
  return db.getRow(sql`
    SELECT users.id,
           users.email,
           users.handle,
           users.display_name,
           users.default_visibility,
           sessions.token_hash,
           sessions.password_reset_expires_at > now() AS can_reset_password,
           sessions.last_used_at < now() - interval '1 hour' AS is_renewal_due
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    WHERE sessions.token_hash = ${tokenHash}
      AND sessions.last_used_at > ${sessionIdleCutoff}
  `);
}

export function renewSession(db, tokenHash) {
  return db.execute(sql`
    UPDATE sessions
    SET last_used_at = now()
    WHERE token_hash = ${tokenHash}
  `);
}

export function revokePasswordReset(db, tokenHash) {
  return db.execute(sql`
    UPDATE sessions
    SET password_reset_expires_at = NULL
    WHERE token_hash = ${tokenHash}
  `);
}

export function deleteSession(db, tokenHash) {
  return db.execute(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);
}

export function deleteExpiredSessions(db) {
  return db.execute(
    sql`DELETE FROM sessions WHERE last_used_at <= ${sessionIdleCutoff}`,
  );
}

export function deleteOtherSessions(db, userId, tokenHash) {
  return db.execute(sql`
    DELETE FROM sessions
    WHERE user_id = ${userId}
      AND token_hash <> ${tokenHash}
  `);
}

export function findCredentials(db, email) {
  return db.getRow(sql`
    SELECT id AS user_id, password_hash
    FROM users
    WHERE email = ${email}
  `);
}

export function updatePasswordHash(db, userId, passwordHash) {
  return db.execute(sql`
    UPDATE users
    SET password_hash = ${passwordHash}
    WHERE id = ${userId}
  `);
}
