import sql from 'sql-template-tag';
import { buildPageQuery } from '../http/pagination.js';
import { buildRelatedUserColumns } from '../users/queries.js';
import { buildUserVisibilityCondition } from '../users/visibility.js';

// The two directions in which the follows of a profile's owner are read.
export const FOLLOWERS = {
  ownerColumn: sql`follows.followee_id`,
  memberColumn: sql`follows.follower_id`,
};
export const FOLLOWEES = {
  ownerColumn: sql`follows.follower_id`,
  memberColumn: sql`follows.followee_id`,
};

function buildMemberCondition(direction, ownerId, viewerId) {
  return sql`
    ${direction.ownerColumn} = ${ownerId}
    AND ${buildUserVisibilityCondition(direction.memberColumn, viewerId)}
  `;
}

export function buildFollowCount(direction, ownerId, viewerId) {
  return sql`(
    SELECT count(*)
    FROM follows
    WHERE ${buildMemberCondition(direction, ownerId, viewerId)}
  )`;
}

/**
 * Returns the rows of `query` for each `follows.followee_id` of the viewer. OFFSET 0 keeps
 * PostgreSQL from reordering the join, which would read every log of a popular item.
 */
export function buildFolloweeQuery(viewerId, query) {
  return sql`
    SELECT followee_rows.*
    FROM follows
    CROSS JOIN LATERAL (${query} OFFSET 0) AS followee_rows
    WHERE follows.follower_id = ${viewerId}
  `;
}

export function findFollowPage(db, direction, { ownerId, viewerId, cursor }) {
  return db.getRows(
    buildPageQuery({
      columns: buildRelatedUserColumns(viewerId),
      from: sql`follows JOIN users ON users.id = ${direction.memberColumn}`,
      where: buildMemberCondition(direction, ownerId, viewerId),
      sortKey: [sql`follows.created_at`, direction.memberColumn],
      cursor,
    }),
  );
}

/** Serializes the transactions that change the relation of two users, so that a follow cannot commit after a block. */
export function lockUserPair(db, userIds) {
  const [firstId, secondId] = userIds.toSorted();
  return db.execute(
    sql`SELECT pg_advisory_xact_lock(hashtext(${firstId}), hashtext(${secondId}))`,
  );
}

export function insertFollow(db, followerId, followeeId) {
  return db.execute(sql`
    INSERT INTO follows (follower_id, followee_id)
    VALUES (${followerId}, ${followeeId})
    ON CONFLICT DO NOTHING
  `);
}

export function deleteFollow(db, followerId, followeeId) {
  return db.execute(sql`
    DELETE FROM follows
    WHERE follower_id = ${followerId}
      AND followee_id = ${followeeId}
  `);
}
