import sql from 'sql-template-tag';
import { buildFolloweeQuery } from '../follows/queries.js';
import { latestLogOrder } from '../logs/queries.js';
import { buildVisibilityCondition } from '../users/visibility.js';

/** Selects `item_id` and `rating` of the latest rated log of each user and item that `viewerId` may see. */
export function buildLatestRatingsQuery(logCondition, viewerId) {
  return sql`
    SELECT DISTINCT ON (logs.user_id, logs.item_id) logs.item_id, logs.rating
    FROM logs
    WHERE ${logCondition}
      AND logs.rating IS NOT NULL
      AND ${buildVisibilityCondition('logs', viewerId)}
    ORDER BY logs.user_id, logs.item_id, ${latestLogOrder}
  `;
}

/** Selects the same for one user and item. LIMIT ends the index scan before their older logs. */
export function buildLatestRatingQuery({ userId, itemId }, viewerId) {
  const condition = sql`logs.user_id = ${userId} AND logs.item_id = ${itemId}`;
  return sql`${buildLatestRatingsQuery(condition, viewerId)} LIMIT 1`;
}

/** `ratingQuery` selects the rating of `follows.followee_id`. */
function findFriendsRating(db, viewerId, ratingQuery) {
  return db.getRow(sql`
    SELECT avg(rating) AS friends_average_rating,
           count(*) AS friends_rating_count
    FROM (${buildFolloweeQuery(viewerId, ratingQuery)}) AS ratings
  `);
}

export function findFriendsItemRating(db, itemId, viewerId) {
  const logKey = { userId: sql`follows.followee_id`, itemId };
  return findFriendsRating(
    db,
    viewerId,
    buildLatestRatingQuery(logKey, viewerId),
  );
}

export function findFriendsVenueRating(db, venueId, viewerId) {
  return findFriendsRating(
    db,
    viewerId,
    sql`
      SELECT DISTINCT ON (concerts.user_id) venue_ratings.rating
      FROM concerts
      JOIN venue_ratings ON venue_ratings.concert_id = concerts.id
      WHERE concerts.venue_id = ${venueId}
        AND concerts.user_id = follows.followee_id
        AND ${buildVisibilityCondition('concerts', viewerId)}
      ORDER BY concerts.user_id, concerts.attended_on DESC, concerts.created_at DESC
    `,
  );
}

/** Returns the owner's rating of each rated item of `list`, by item id. */
export async function findListRatings(db, list, viewerId) {
  const logKey = { userId: list.userId, itemId: sql`list_entries.item_id` };
  const { ratings } = await db.getRow(sql`
    SELECT coalesce(json_object_agg(latest.item_id, latest.rating), '{}') AS ratings
    FROM list_entries
    CROSS JOIN LATERAL (${buildLatestRatingQuery(logKey, viewerId)}) AS latest
    WHERE list_entries.list_id = ${list.id}
  `);
  return ratings;
}
