import sql from 'sql-template-tag';
import {
  buildProfileCondition,
  buildRelatedUserColumns,
  buildUserJson,
} from './queries.js';
import {
  buildFollowCondition,
  buildUserVisibilityCondition,
} from './visibility.js';

const MAX_RESULT_COUNT = 30;
/** Bounds the sort for a query such as `a`, which matches many users. */
const MAX_TOKEN_MATCH_COUNT = 500;
/** Suggestions read this many of the latest follows of the viewer and of each followee. */
const MAX_SAMPLED_FOLLOW_COUNT = 100;
/** Sorts after every character of a handle. */
const HANDLE_UPPER_BOUND = '~';

/** Returns RelatedUsers: the exact handle, then followees, followers and handles with the prefix, then the rest. */
export function findUsersByText(db, { handlePrefix, searchQuery, viewerId }) {
  return db.getRows(sql`
    WITH handle_matches AS (
      SELECT id
      FROM users
      WHERE handle COLLATE "C" BETWEEN ${handlePrefix} AND ${handlePrefix + HANDLE_UPPER_BOUND}
      ORDER BY handle COLLATE "C"
      LIMIT ${MAX_RESULT_COUNT}
    ), token_matches AS (
      SELECT id
      FROM users
      WHERE search_vector @@ ${searchQuery}::tsquery
      LIMIT ${MAX_TOKEN_MATCH_COUNT}
    )
    SELECT ${buildRelatedUserColumns(viewerId)}
    FROM users
    WHERE users.id = ANY(ARRAY(TABLE handle_matches UNION TABLE token_matches))
      AND users.id <> ${viewerId}
      AND ${buildProfileCondition(viewerId)}
    ORDER BY users.handle = ${handlePrefix} DESC,
             "isFollowing" DESC,
             "followsViewer" DESC,
             starts_with(users.handle, ${handlePrefix}) DESC,
             users.handle
    LIMIT ${MAX_RESULT_COUNT}
  `);
}

function buildLatestFolloweesQuery(followerId) {
  return sql`
    SELECT follows.followee_id AS id
    FROM follows
    WHERE follows.follower_id = ${followerId}
    ORDER BY follows.created_at DESC
    LIMIT ${MAX_SAMPLED_FOLLOW_COUNT}
  `;
}

export function findSuggestedUsers(db, viewerId) {
  return db.getRows(sql`
    WITH suggestions AS (
      SELECT candidates.id,
             count(*) AS mutual_count,
             (array_agg(friends.id))[1] AS friend_id
      FROM (${buildLatestFolloweesQuery(viewerId)}) AS friends
      CROSS JOIN LATERAL (${buildLatestFolloweesQuery(sql`friends.id`)}) AS candidates
      WHERE candidates.id <> ${viewerId}
        AND NOT ${buildFollowCondition(viewerId, sql`candidates.id`)}
        AND ${buildUserVisibilityCondition(sql`friends.id`, viewerId)}
        AND ${buildUserVisibilityCondition(sql`candidates.id`, viewerId)}
      GROUP BY candidates.id
      ORDER BY mutual_count DESC, candidates.id
      LIMIT ${MAX_RESULT_COUNT}
    )
    SELECT ${buildRelatedUserColumns(viewerId)},
           suggestions.mutual_count,
           ${buildUserJson(sql`suggestions.friend_id`)} AS followed_by
    FROM suggestions
    JOIN users ON users.id = suggestions.id
    ORDER BY suggestions.mutual_count DESC, users.handle
  `);
}
