import sql from 'sql-template-tag';
import { copyRows } from '../db/copyRows.js';
import { computeKey, computeMatchKey } from './keys.js';
import {
  computeTitleKey,
  formatSearchVector,
  tokenizeItem,
} from './search/tokens.js';
import { upsertVocabulary } from './search/vocabulary.js';

/** The columns that an entry supplies. */
const entryColumns = sql`
  id, kind, source, source_id, source_rank, title, artist_name, album_title, year, art_url,
  artist_id, other_artist_ids, album_id, release_count, popularity, created_by, is_operator_supplied
`;

const catalogLockKey = sql`'catalog_items'::regclass::bigint`;

/**
 * Serializes the transactions that create items, until the current one ends.
 * A unique index cannot express the matching rule. A request must call it within
 * `runQueuedTransaction`, or the requests that wait for it exhaust the pool.
 */
export function lockCatalog(db) {
  return db.execute(sql`SELECT pg_advisory_xact_lock(${catalogLockKey})`);
}

/** Excludes the holders of `lockCatalog`, but not the parallel transactions of an import. */
export function lockCatalogShared(db) {
  return db.execute(
    sql`SELECT pg_advisory_xact_lock_shared(${catalogLockKey})`,
  );
}

export function findItemsByDiscogsIds(db, sourceIds) {
  return db.getRows(sql`
    SELECT requested.key, ${entryColumns}
    FROM unnest(${sourceIds}::text[]) AS requested (key)
    JOIN catalog_items ON source_id = requested.key AND source = 'discogs'
  `);
}

export function findItemsByMatchKeys(db, matchKeys, excludedSource) {
  return db.getRows(sql`
    SELECT requested.key, ${entryColumns}
    FROM unnest(${matchKeys}::text[]) AS requested (key)
    JOIN catalog_items ON match_key = requested.key::uuid
    WHERE source IS DISTINCT FROM ${excludedSource}
  `);
}

export async function findItemsByIdempotencyKeys(db, keys) {
  if (keys.length === 0) {
    return [];
  }
  const hashes = keys.map(key => computeKey(key));
  return db.getRows(sql`
    SELECT requested.key, ${entryColumns}
    FROM unnest(${keys}::text[], ${hashes}::uuid[]) AS requested (key, hash)
    JOIN catalog_idempotency_keys AS stored ON stored.key = requested.hash
    JOIN catalog_items ON catalog_items.id = stored.item_id
  `);
}

/** @param {{ key: string, itemId: string }[]} rows */
export function insertIdempotencyKeys(db, rows) {
  const hashes = rows.map(row => computeKey(row.key));
  const itemIds = rows.map(row => row.itemId);
  return db.execute(sql`
    INSERT INTO catalog_idempotency_keys (key, item_id)
    SELECT *
    FROM unnest(${hashes}::uuid[], ${itemIds}::uuid[])
    ON CONFLICT (key) DO NOTHING
  `);
}

function computeSearchFields(item) {
  return {
    item,
    tokens: tokenizeItem(item),
    popularity: Math.max(item.popularity, item.releaseCount),
  };
}

function convertToRow({ item, tokens, popularity }) {
  return {
    id: item.id,
    kind: item.kind,
    source: item.source,
    source_id: item.sourceId,
    source_rank: item.sourceRank,
    title: item.title,
    artist_name: item.artistName,
    album_title: item.albumTitle,
    year: item.year,
    art_url: item.artUrl,
    artist_id: item.artistId,
    other_artist_ids: item.otherArtistIds && `{${item.otherArtistIds.join()}}`,
    album_id: item.albumId,
    release_count: item.releaseCount,
    popularity,
    created_by: item.createdBy,
    is_operator_supplied: item.isOperatorSupplied,
    match_key: computeMatchKey(item),
    title_key: computeTitleKey(item.kind, item.title),
    search_vector: formatSearchVector(tokens),
  };
}

async function upsertRows(db, rows) {
  if (rows.length === 0) {
    return;
  }
  await db.execute(sql`
    INSERT INTO catalog_items (${entryColumns}, match_key, title_key, search_vector)
    SELECT ${entryColumns}, match_key, title_key, search_vector
    FROM json_populate_recordset(NULL::catalog_items, ${JSON.stringify(rows)})
    ON CONFLICT (id) DO UPDATE
    SET (${entryColumns}, match_key, title_key, search_vector, cached_at) = (
      SELECT ${entryColumns}, match_key, title_key, search_vector, now()
      FROM (SELECT excluded.*) AS replacement
    )
  `);
}

/**
 * Inserts or replaces `items`, inserts `newItems` with the faster COPY, and adds
 * the words of both to the vocabulary.
 */
export async function upsertItems(db, items, newItems = []) {
  const upserts = items.map(computeSearchFields);
  const inserts = newItems.map(computeSearchFields);
  await upsertRows(db, upserts.map(convertToRow));
  await copyRows(db, 'catalog_items', inserts.map(convertToRow));
  await upsertVocabulary(db, [...upserts, ...inserts]);
}
