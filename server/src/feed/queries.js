import sql from 'sql-template-tag';
import { buildEngagementColumns } from '../activities/engagement.js';
import { buildItemJson } from '../catalog/queries.js';
import { concertTable } from '../concerts/queries.js';
import { buildFolloweeQuery } from '../follows/queries.js';
import {
  buildCursorColumn,
  PAGE_SIZE,
  pageLimitClause,
} from '../http/pagination.js';
import { listSummaryTable } from '../lists/queries.js';
import { logTable } from '../logs/queries.js';
import { buildLatestRatingQuery } from '../ratings/queries.js';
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
  // When the latest posts of `authors` fill the page, no older post can be on it.
  const minPostedAt = sql`coalesce(
    (SELECT posted_at FROM authors ORDER BY posted_at DESC OFFSET ${PAGE_SIZE}),
    '-infinity'
  )`;
  return sql`
    WITH authors AS (
      ${latestPostsQuery}
      ORDER BY posted_at DESC, id DESC
      ${pageLimitClause}
    )
    SELECT posts.*
    FROM authors
    CROSS JOIN LATERAL (
      SELECT *
      FROM (${buildAuthorQuery(sql`authors.user_id`, page)}) AS author_posts
      WHERE posted_at >= ${minPostedAt}
      ORDER BY posted_at DESC, id DESC
      ${pageLimitClause}
    ) AS posts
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
  const logKey = {
    userId: sql`listeners.user_id`,
    itemId: sql`listeners.item_id`,
  };
  return db.getRows(sql`
    WITH recent_logs AS (
      SELECT item_id, user_id
      FROM logs
      WHERE user_id = ANY(ARRAY(SELECT followee_id FROM follows WHERE follower_id = ${viewerId}))
        -- The scalar subquery hides the value from the planner, which otherwise plans every execution.
        AND created_at > (SELECT now() - make_interval(days => ${TRENDING_DAYS}))
        AND NOT is_imported
        AND ${buildVisibilityCondition('logs', viewerId)}
    ), candidates AS (
      SELECT item_id, count(*) AS log_count
      FROM recent_logs
      GROUP BY item_id
      ORDER BY log_count DESC
      FETCH FIRST ${TRENDING_ITEM_COUNT} ROWS WITH TIES
    ), listeners AS (
      SELECT DISTINCT item_id, log_count, user_id
      FROM candidates
      JOIN recent_logs USING (item_id)
    ), trending AS (
      SELECT listeners.item_id, log_count, avg(rating) AS average_rating, count(rating) AS rating_count
      FROM listeners
      LEFT JOIN LATERAL (${buildLatestRatingQuery(logKey, viewerId)}) AS latest ON true
      GROUP BY listeners.item_id, log_count
      ORDER BY log_count DESC, average_rating DESC NULLS LAST, item_id
      LIMIT ${TRENDING_ITEM_COUNT}
    )
    SELECT ${buildItemJson(sql`trending.item_id`)} AS item, log_count, average_rating, rating_count
    FROM trending
    ORDER BY log_count DESC, average_rating DESC NULLS LAST, item_id
  `);
}
