import sql from 'sql-template-tag';
import { accountColumns } from '../account/queries.js';
import { buildProfileCondition } from '../users/queries.js';

/** Stores `image` under a new id and returns the Account. */
export function upsertAvatar(db, userId, image) {
  return db.getRow(sql`
    WITH stored AS (
      INSERT INTO avatars (user_id, image)
      VALUES (${userId}, ${image})
      ON CONFLICT (user_id) DO UPDATE
      SET image = excluded.image
    )
    UPDATE users
    SET avatar_id = gen_random_uuid()
    WHERE id = ${userId}
    RETURNING ${accountColumns}
  `);
}

/** Returns the Account. */
export function deleteAvatar(db, userId) {
  return db.getRow(sql`
    WITH deleted AS (
      DELETE FROM avatars WHERE user_id = ${userId}
    )
    UPDATE users
    SET avatar_id = NULL
    WHERE id = ${userId}
    RETURNING ${accountColumns}
  `);
}

export function findAvatar(db, avatarId) {
  return db.getRow(sql`
    SELECT avatars.image
    FROM users
    JOIN avatars ON avatars.user_id = users.id
    WHERE users.avatar_id = ${avatarId}
      AND ${buildProfileCondition(null)}
  `);
}
