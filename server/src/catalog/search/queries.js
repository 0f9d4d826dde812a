import sql, { join } from 'sql-template-tag';
import { catalogItemJson, getItems } from '../queries.js';
import { buildSearchQuery } from './tokens.js';
import { MIN_WORD_LENGTH } from './vocabulary.js';

const TOP_ITEM_COUNT = 1500;
const MAX_CANDIDATE_COUNT = 1000;
const MAX_EDIT_DISTANCE = 2;

/** The predicates of the partial indexes. A generic plan can use them only as literals. */
const IS_POPULAR = sql`popularity >= 5`;
const IS_NOT_POPULAR = sql`popularity < 5`;
const CONDITION_BY_KIND = {
  album: sql`kind = 'album'`,
  song: sql`kind = 'song'`,
  artist: sql`kind = 'artist'`,
};

/** Returns the `limit` most popular rows of the subquery `candidates` as CatalogItems. */
function findMostPopular(db, candidates, limit) {
  return getItems(
    db,
    sql`
      SELECT ${catalogItemJson} AS item
      FROM (
        SELECT id, popularity
        FROM (${candidates}) AS candidates
        ORDER BY popularity DESC, id
        LIMIT ${limit}
      ) AS selected
      JOIN catalog_items ON catalog_items.id = selected.id
      ORDER BY selected.popularity DESC, selected.id
    `,
  );
}

export function findExactTitles(db, titleKeys, limit) {
  const candidates = sql`
    SELECT matches.*
    FROM unnest(${titleKeys}::uuid[]) AS requested (key)
    CROSS JOIN LATERAL (
      SELECT id, popularity
      FROM catalog_items
      WHERE title_key = requested.key
      ORDER BY popularity DESC, id
      LIMIT ${limit}
    ) AS matches
  `;
  return findMostPopular(db, candidates, limit);
}

function buildCandidateQuery({ tokens, kinds }, popularityCondition) {
  const kindQueries = kinds.map(
    kind => sql`(
      SELECT id, popularity
      FROM catalog_items
      WHERE search_vector @@ ${buildSearchQuery(tokens)}::tsquery
        AND ${CONDITION_BY_KIND[kind]}
        AND ${popularityCondition}
      LIMIT ${MAX_CANDIDATE_COUNT}
    )`,
  );
  return join(kindQueries, ' UNION ALL ');
}

function buildTopMatchQuery({ tokens, kinds, limit }) {
  return sql`
    SELECT matches.*
    FROM unnest(${kinds}::item_kind[]) AS requested (kind)
    CROSS JOIN LATERAL (
      SELECT id, popularity
      FROM (
        SELECT id, popularity, search_vector
        FROM catalog_items
        WHERE kind = requested.kind
          AND ${IS_POPULAR}
        ORDER BY popularity DESC, id
        LIMIT ${TOP_ITEM_COUNT}
      ) AS top_items
      WHERE search_vector @@ ${buildSearchQuery(tokens)}::tsquery
      ORDER BY popularity DESC, id
      LIMIT ${limit}
    ) AS matches
  `;
}

/** Scans the top items of each kind in order of popularity, and stops at `search.limit` matches. */
export function findTopMatches(db, search) {
  return findMostPopular(db, buildTopMatchQuery(search), search.limit);
}

/**
 * The GIN index returns candidates in no order. When they reach MAX_CANDIDATE_COUNT,
 * a scan of the top items of each kind adds the most popular matches that the limit excluded.
 */
export function findPopularMatches(db, search) {
  const candidates = sql`
    WITH indexed AS (${buildCandidateQuery(search, IS_POPULAR)})
    SELECT id, popularity
    FROM indexed
    UNION
    SELECT id, popularity
    FROM (${buildTopMatchQuery(search)}) AS top_matches
    WHERE (SELECT count(*) FROM indexed) >= ${MAX_CANDIDATE_COUNT}
  `;
  return findMostPopular(db, candidates, search.limit);
}

export function findOtherMatches(db, search) {
  const candidates = buildCandidateQuery(search, IS_NOT_POPULAR);
  return findMostPopular(db, candidates, search.limit);
}

/** Returns `tokens`, with the nearest word in place of each one that is no prefix of a word. */
export async function correctSpelling(db, tokens) {
  const rows = await db.getRows(sql`
    SELECT coalesce(nearest.word, query_tokens.token) AS token
    FROM unnest(${tokens}::text[]) WITH ORDINALITY AS query_tokens (token, token_index)
    LEFT JOIN LATERAL (
      SELECT word
      FROM catalog_words
      WHERE word % query_tokens.token
        AND levenshtein(word, query_tokens.token) <= ${MAX_EDIT_DISTANCE}
        AND char_length(query_tokens.token) >= ${MIN_WORD_LENGTH}
        AND NOT EXISTS (
          SELECT
          FROM catalog_words AS completions
          -- The tilde sorts after every letter of the vocabulary.
          WHERE completions.word BETWEEN query_tokens.token AND query_tokens.token || '~'
        )
      ORDER BY levenshtein(word, query_tokens.token), popularity DESC, word
      LIMIT 1
    ) AS nearest ON true
    ORDER BY query_tokens.token_index
  `);
  return rows.map(row => row.token);
}
