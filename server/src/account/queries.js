import sql from 'sql-template-tag';

const accountColumns = sql`
  id,
  email,
  handle,
  display_name,
  avatar_url,
  default_visibility,
  password_hash IS NOT NULL AS has_password,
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

/** Updates the fields that `changes` defines. The first display name defaults to the handle. */
export function updateUser(db, userId, changes) {
  return db.getRow(sql`
    UPDATE users
    SET handle = coalesce(${changes.handle}, handle),
        display_name = coalesce(${changes.displayName}, display_name, ${changes.handle}),
        default_visibility = coalesce(${changes.defaultVisibility}, default_visibility)
    WHERE id = ${userId}
    RETURNING ${accountColumns}
  `);
}
