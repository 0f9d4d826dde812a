import sql from 'sql-template-tag';
import { buildEngagementColumns } from '../activities/engagement.js';
import { buildItemJson } from '../catalog/queries.js';
import { concertTable } from '../concerts/queries.js';
import { buildFolloweeQuery } from '../follows/queries.js';
import { buildCursorColumn, pageLimitClause } from '../http/pagination.js';
import { listSummaryTable } from '../lists/queries.js';
import { logTable } from '../logs/queries.js';
import { buildLatestRatingsQuery } from '../ratings/queries.js';
import { buildRowJson } from '../sync/rowQueries.js';
import { buildUserJson } from '../users/queries.js';
import { buildVisibilityCondition } from '../users/visibility.js';

const TRENDING_DAYS = 7;
const TRENDING_ITEM_COUNT = 10;

/** Reads activities_feed_index in order. */
function buildAuthorQuery(authorId, { viewerId, cursor }) {
  return sql`
    SELECT id, type, user_id, posted_at
    FROM activities
    WHERE user_id = ${authorId}
      AND visibility <> 'private'
      AND posted_at IS NOT NULL
      AND (posted_at, id) < (${cursor.timestamp}, ${cursor.id})
      AND ${buildVisibilityCondition('activities', viewerId)}
    ORDER BY posted_at DESC, id DESC
  `;
}

/** A page of N cards can only come from the N followees who posted last, so the others cost one row each. */
function buildActivityPageQuery(page) {
  const latestPostsQuery = buildFolloweeQuery(
    page.viewerId,
    sql`${buildAuthorQuery(sql`follows.followee_id`, page)} LIMIT 1`,
  );
  return sql`
    WITH authors AS (
      ${latestPostsQuery}
      ORDER BY posted_at DESC, id DESC
      ${pageLimitClause}
    )
    SELECT posts.*
    FROM authors
    CROSS JOIN LATERAL (${buildAuthorQuery(sql`authors.user_id`, page)} ${pageLimitClause}) AS posts
    ORDER BY posts.posted_at DESC, posts.id DESC
    ${pageLimitClause}
  `;
}

/** Returns FeedCards for `buildPage`. Their lists have no `coverEntries`. */
export function findFeedPage(db, viewerId, cursor) {
  const id = sql`cards.id`;
  const ownerId = sql`cards.user_id`;
  return db.getRows(sql`
    SELECT ${id},
           cards.type,
           cards.posted_at,
           ${buildUserJson(ownerId)} AS user,
           ${buildEngagementColumns(id, { ownerId, viewerId })},
           CASE cards.type WHEN 'log' THEN ${buildRowJson(logTable, id)} END AS log,
           CASE cards.type WHEN 'concert' THEN ${buildRowJson(concertTable, id)} END AS concert,
           CASE cards.type WHEN 'list' THEN ${buildRowJson(listSummaryTable, id)} END AS list,
           ${buildCursorColumn(sql`cards.posted_at`, id)}
    FROM (${buildActivityPageQuery({ viewerId, cursor })}) AS cards
    ORDER BY cards.posted_at DESC, ${id} DESC
  `);
}

/**
 * Counts the recent logs, and averages the latest rating of each friend who has one of
 * them. Ratings only break ties, so they are read only for the most logged items.
 */
export function findTrendingItems(db, viewerId) {
  const recentLogsQuery = sql`
    SELECT item_id, user_id
    FROM logs
    WHERE logs.user_id = follows.followee_id
      AND logs.created_at > now() - make_interval(days => ${TRENDING_DAYS})
      AND NOT logs.is_imported
      AND ${buildVisibilityCondition('logs', viewerId)}
  `;
  const ratingCondition = sql`logs.item_id = candidates.item_id AND logs.user_id = friends.id`;
  return db.getRows(sql`
    WITH candidates AS (
      SELECT item_id, count(*) AS log_count, array_agg(user_id) AS friend_ids
      FROM (${buildFolloweeQuery(viewerId, recentLogsQuery)}) AS recent_logs
      GROUP BY item_id
      ORDER BY log_count DESC
      FETCH FIRST ${TRENDING_ITEM_COUNT} ROWS WITH TIES
    ), trending AS (
      SELECT item_id, log_count, average_rating, rating_count
      FROM candidates
      CROSS JOIN LATERAL (
        SELECT avg(rating) AS average_rating, count(*) AS rating_count
        FROM (SELECT DISTINCT unnest(friend_ids) AS id) AS friends
        CROSS JOIN LATERAL (${buildLatestRatingsQuery(ratingCondition, viewerId)}) AS latest
      ) AS ratings
      ORDER BY log_count DESC, average_rating DESC NULLS LAST, item_id
      LIMIT ${TRENDING_ITEM_COUNT}
    )
    SELECT ${buildItemJson(sql`trending.item_id`)} AS item, log_count, average_rating, rating_count
    FROM trending
    ORDER BY log_count DESC, average_rating DESC NULLS LAST, item_id
  `);
}
