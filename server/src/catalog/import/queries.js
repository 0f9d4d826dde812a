import sql from 'sql-template-tag';
import { isForeignKeyViolation } from '../../db/errors.js';
import { buildCreditCondition } from '../queries.js';
import { buildVocabularyUpsert } from '../search/vocabulary.js';

const MAX_DISAMBIGUATION_TITLE_LENGTH = 60;

/** Serializes the batches of concurrent imports, without blocking manual items. */
export function lockImports(db) {
  return db.execute(
    sql`SELECT pg_advisory_xact_lock('discogs_releases'::regclass::bigint)`,
  );
}

/** Returns those of `releaseIds` that have not been imported. */
export async function findNewReleaseIds(db, releaseIds) {
  const rows = await db.getRows(sql`
    SELECT unnest(${releaseIds}::bigint[]) AS id
    EXCEPT
    SELECT id
    FROM discogs_releases
    WHERE id = ANY(${releaseIds})
  `);
  return rows.map(row => row.id);
}

export function insertReleaseIds(db, releaseIds) {
  return db.execute(sql`
    INSERT INTO discogs_releases (id)
    SELECT unnest(${releaseIds}::bigint[])
  `);
}

/** @param {{ sourceId: string, increment: number }[]} counts */
export function insertPendingCounts(db, counts) {
  const sourceIds = counts.map(count => count.sourceId);
  const increments = counts.map(count => count.increment);
  return db.execute(sql`
    INSERT INTO discogs_pending_counts (source_id, increment)
    SELECT *
    FROM unnest(${sourceIds}::text[], ${increments}::integer[])
  `);
}

export function updateRanksAndYears(db, items) {
  const ids = items.map(item => item.id);
  const sourceRanks = items.map(item => item.sourceRank);
  const years = items.map(item => item.year);
  return db.execute(sql`
    UPDATE catalog_items
    SET source_rank = changes.source_rank,
        year = changes.year,
        cached_at = now()
    FROM unnest(${ids}::uuid[], ${sourceRanks}::bigint[], ${years}::smallint[])
      AS changes (id, source_rank, year)
    WHERE catalog_items.id = changes.id
  `);
}

/** Stores each track list unless its album has one with a lower rank. */
export function upsertTrackLists(db, trackLists) {
  return db.execute(sql`
    INSERT INTO catalog_track_lists AS stored (album_id, source_rank, song_ids, positions)
    SELECT *
    FROM json_to_recordset(${JSON.stringify(trackLists)})
      AS track_lists ("albumId" uuid, "sourceRank" bigint, "songIds" uuid[], positions text[])
    ON CONFLICT (album_id) DO UPDATE
    SET source_rank = excluded.source_rank,
        song_ids = excluded.song_ids,
        positions = excluded.positions
    WHERE excluded.source_rank < stored.source_rank
  `);
}

/**
 * Moves the songs and keys of an album to `replacementId` and deletes the album.
 * Returns false, and changes nothing, when user data refers to the album.
 */
export async function replaceUnusedAlbum(db, albumId, replacementId) {
  const statements = [
    sql`UPDATE catalog_items SET album_id = ${replacementId} WHERE album_id = ${albumId}`,
    sql`UPDATE catalog_track_lists SET album_id = ${replacementId} WHERE album_id = ${albumId}`,
    sql`UPDATE catalog_idempotency_keys SET item_id = ${replacementId} WHERE item_id = ${albumId}`,
    sql`DELETE FROM catalog_items WHERE id = ${albumId}`,
  ];
  let isReplaced = true;
  await db.execute(sql`SAVEPOINT replace_album`);
  try {
    for (const statement of statements) {
      await db.execute(statement);
    }
  } catch (error) {
    if (!isForeignKeyViolation(error)) {
      throw error;
    }
    await db.execute(sql`ROLLBACK TO SAVEPOINT replace_album`);
    isReplaced = false;
  }
  await db.execute(sql`RELEASE SAVEPOINT replace_album`);
  return isReplaced;
}

/** Yields batches of the items that name an artist or album without a link to it, except unlisted items. */
export async function* readUnlinkedItems(db) {
  await db.execute(sql`
    DECLARE unlinked_items CURSOR FOR
    SELECT id, kind, artist_name, album_title, year, artist_id, album_id, match_key
    FROM catalog_items
    WHERE (source = 'manual' AND artist_name IS NOT NULL AND artist_id IS NULL AND search_vector <> '')
       OR (album_title IS NOT NULL AND album_id IS NULL)
  `);
  const fetchItems = () => db.getRows(sql`FETCH 5000 FROM unlinked_items`);
  let items = await fetchItems();
  while (items.length > 0) {
    yield items;
    items = await fetchItems();
  }
}

/** Skips an item that was corrected or unlisted after it was read, which changes its match key. */
export function updateLinks(db, items) {
  return db.execute(sql`
    UPDATE catalog_items
    SET artist_id = links."artistId",
        album_id = links."albumId"
    FROM json_to_recordset(${JSON.stringify(items)})
      AS links (id uuid, "artistId" uuid, "albumId" uuid, "matchKey" uuid)
    WHERE catalog_items.id = links.id
      AND catalog_items.match_key = links."matchKey"
  `);
}

/** Applies the counts in one hash partition of the source ids. */
export function applyPendingCounts(db, partitionIndex, partitionCount) {
  return db.execute(sql`
    WITH pending AS (
      DELETE FROM discogs_pending_counts
      WHERE abs(hashtext(source_id) % ${partitionCount}) = ${partitionIndex}
      RETURNING source_id, increment
    ), totals AS (
      SELECT source_id, sum(increment) AS increment
      FROM pending
      GROUP BY source_id
    ), updated AS (
      UPDATE catalog_items
      SET release_count = release_count + totals.increment,
          popularity = greatest(popularity, release_count + totals.increment)
      FROM totals
      WHERE catalog_items.source_id = totals.source_id
        AND catalog_items.source = 'discogs'
      RETURNING search_vector, popularity
    )
    ${buildVocabularyUpsert(sql`SELECT unnest(tsvector_to_array(search_vector)), popularity FROM updated`)}
  `);
}

/** Describes each artist that shares a name by their most popular album, or else song. */
export function updateDisambiguations(db) {
  return db.execute(sql`
    WITH artists AS (
      SELECT id, count(*) OVER (PARTITION BY match_key) AS namesake_count
      FROM catalog_items
      WHERE kind = 'artist'
    ), descriptions AS (
      SELECT artists.id, most_popular_item.description
      FROM artists
      LEFT JOIN LATERAL (
        SELECT concat(
          'Known for ',
          left(title, ${MAX_DISAMBIGUATION_TITLE_LENGTH}),
          CASE WHEN char_length(title) > ${MAX_DISAMBIGUATION_TITLE_LENGTH} THEN '…' END,
          ' (' || year || ')'
        ) AS description
        FROM catalog_items
        WHERE ${buildCreditCondition(sql`artists.id`)}
        ORDER BY kind = 'album' DESC, popularity DESC, year, title
        LIMIT 1
      ) AS most_popular_item ON true
      WHERE artists.namesake_count > 1
    )
    UPDATE catalog_items
    SET disambiguation = descriptions.description
    FROM descriptions
    WHERE catalog_items.id = descriptions.id
      AND catalog_items.disambiguation IS DISTINCT FROM descriptions.description
  `);
}

/** Updates the planner statistics and merges the pending lists of the GIN indexes, which slow searches. */
export function vacuumCatalog(db) {
  return db.execute(
    sql`VACUUM (ANALYZE) catalog_items, catalog_words, discogs_pending_counts`,
  );
}
