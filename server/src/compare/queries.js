import sql from 'sql-template-tag';
import { buildItemJson } from '../catalog/queries.js';
import { CURSOR_SEPARATOR, pageLimitClause } from '../http/pagination.js';
import { buildLatestRatingsQuery } from '../ratings/queries.js';

const MIN_FAVORITE_RATING = 9;
const DISAGREEMENT_COUNT = 5;
const FAVORITE_COUNT = 10;

// The aliases are those of the API, because these rows are also converted to JSON.
const pairColumns = sql`
  ${buildItemJson(sql`pairs.item_id`)} AS item,
  viewer_rating AS "viewerRating",
  other_rating AS "otherRating"
`;

const disagreementsQuery = sql`
  SELECT ${pairColumns}
  FROM pairs
  WHERE difference > 0
  ORDER BY difference DESC, item_id
  LIMIT ${DISAGREEMENT_COUNT}
`;

const commonFavoritesQuery = sql`
  SELECT ${pairColumns}
  FROM pairs
  WHERE least(viewer_rating, other_rating) >= ${MIN_FAVORITE_RATING}
  ORDER BY rating_sum DESC, item_id
  LIMIT ${FAVORITE_COUNT}
`;

/** Defines `other_ratings`, and `pairs` with one row for each item that both users rated. */
function buildWithClause({ viewerId, otherId }) {
  return sql`
    WITH viewer_ratings AS (
      ${buildLatestRatingsQuery(sql`logs.user_id = ${viewerId}`, viewerId)}
    ), other_ratings AS (
      ${buildLatestRatingsQuery(sql`logs.user_id = ${otherId}`, viewerId)}
    ), all_ratings AS MATERIALIZED (
      -- A full join is never planned as a nested loop, which is quadratic for two long histories.
      SELECT item_id, viewer_ratings.rating AS viewer_rating, other_ratings.rating AS other_rating
      FROM viewer_ratings
      FULL JOIN other_ratings USING (item_id)
    ), pairs AS (
      SELECT *,
             viewer_rating + other_rating AS rating_sum,
             abs(viewer_rating - other_rating) AS difference
      FROM all_ratings
      WHERE viewer_rating IS NOT NULL
        AND other_rating IS NOT NULL
    )
  `;
}

function buildPairPageQuery(cursor) {
  return sql`
    SELECT ${pairColumns},
           concat(rating_sum, ${CURSOR_SEPARATOR}::text, item_id) AS cursor
    FROM pairs
    WHERE (rating_sum, item_id) < (${cursor.ratingSum}, ${cursor.id})
    ORDER BY rating_sum DESC, item_id DESC
    ${pageLimitClause}
  `;
}

function buildRecommendationsQuery(viewerId) {
  return sql`
    SELECT ${buildItemJson(sql`other_ratings.item_id`)} AS item,
           rating AS "otherRating"
    FROM other_ratings
    WHERE rating >= ${MIN_FAVORITE_RATING}
      AND item_id NOT IN (SELECT item_id FROM logs WHERE user_id = ${viewerId})
    ORDER BY rating DESC, item_id
    LIMIT ${FAVORITE_COUNT}
  `;
}

function buildJsonArray(query) {
  return sql`to_json(ARRAY(SELECT to_json(selected) FROM (${query}) AS selected))`;
}

export function findComparison(db, userIds, cursor) {
  return db.getRow(sql`
    ${buildWithClause(userIds)}
    SELECT (SELECT count(*) FROM pairs) AS common_count,
           (SELECT sum(difference) FROM pairs) AS difference_sum,
           ${buildJsonArray(disagreementsQuery)} AS disagreements,
           ${buildJsonArray(commonFavoritesQuery)} AS common_favorites,
           ${buildJsonArray(buildRecommendationsQuery(userIds.viewerId))} AS recommendations,
           ${buildJsonArray(buildPairPageQuery(cursor))} AS page_rows
  `);
}

export function findRatingPairPage(db, userIds, cursor) {
  return db.getRows(sql`
    ${buildWithClause(userIds)}
    ${buildPairPageQuery(cursor)}
  `);
}
