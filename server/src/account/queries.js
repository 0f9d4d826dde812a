import sql from 'sql-template-tag';
import { buildSearchVector } from '../catalog/search/tokens.js';
import { userSummaryColumns } from '../users/queries.js';

export const accountColumns = sql`
  ${userSummaryColumns},
  email,
  default_visibility,
  password_hash IS NOT NULL AS has_password,
  phone_hmac IS NOT NULL AS discoverable_by_phone,
  notify_on_follow,
  notify_on_list_share,
  notify_on_like,
  notify_on_comment,
  created_at
`;

/** Returns the id of the user with `email`, who is created when there is none. */
export async function upsertUser(db, email) {
  const { id } = await db.getRow(sql`
    INSERT INTO users (email)
    VALUES (${email})
    ON CONFLICT (email) DO UPDATE
    SET email = excluded.email
    RETURNING id
  `);
  return id;
}

export function findAccount(db, userId) {
  return db.getRow(sql`
    SELECT ${accountColumns}
    FROM users
    WHERE id = ${userId}
  `);
}

function updateSearchVector(db, { id, handle, displayName }) {
  const title = `${handle} ${displayName}`;
  return db.execute(sql`
    UPDATE users
    SET search_vector = ${buildSearchVector({ title })}
    WHERE id = ${id}
  `);
}

/** Updates the fields that `changes` defines. The first display name defaults to the handle. */
export async function updateUser(db, userId, changes) {
  const account = await db.getRow(sql`
    UPDATE users
    SET handle = coalesce(${changes.handle}, handle),
        display_name = coalesce(${changes.displayName}, display_name, ${changes.handle}),
        default_visibility = coalesce(${changes.defaultVisibility}, default_visibility),
        notify_on_follow = coalesce(${changes.notifyOnFollow}, notify_on_follow),
        notify_on_list_share = coalesce(${changes.notifyOnListShare}, notify_on_list_share),
        notify_on_like = coalesce(${changes.notifyOnLike}, notify_on_like),
        notify_on_comment = coalesce(${changes.notifyOnComment}, notify_on_comment)
    WHERE id = ${userId}
    RETURNING ${accountColumns}
  `);
  if (account.handle !== null) {
    await updateSearchVector(db, account);
  }
  return account;
}
