import sql from 'sql-template-tag';

/** A CatalogItem, for a statement that joins `catalog_items`. */
export const catalogItemJson = sql`(
  SELECT row_to_json(item_fields)
  FROM (
    SELECT catalog_items.id,
           catalog_items.kind,
           catalog_items.source,
           catalog_items.source_id AS "sourceId",
           catalog_items.title,
           catalog_items.artist_name AS "artistName",
           catalog_items.disambiguation,
           catalog_items.year,
           catalog_items.art_url AS "artUrl",
           catalog_items.artist_id AS "artistId",
           catalog_items.album_id AS "albumId",
           catalog_items.cached_at AS "cachedAt"
  ) AS item_fields
)`;

/** Returns the CatalogItem with the id in `itemIdColumn`. */
export function buildItemJson(itemIdColumn) {
  return sql`(SELECT ${catalogItemJson} FROM catalog_items WHERE catalog_items.id = ${itemIdColumn})`;
}

/** Returns the `item` column of each row of `statement`. */
export async function getItems(db, statement) {
  const rows = await db.getRows(statement);
  return rows.map(row => row.item);
}

/** Returns the condition that a row of `catalog_items` credits the artist `artistId`. */
export function buildCreditCondition(artistId) {
  return sql`(
    catalog_items.artist_id = ${artistId}
    OR catalog_items.other_artist_ids @> ARRAY[${artistId}::uuid]
  )`;
}

/** Returns `{ item, createdBy }`, or undefined. */
export function findItemWithCreator(db, itemId) {
  return db.getRow(sql`
    SELECT ${catalogItemJson} AS item, created_by
    FROM catalog_items
    WHERE id = ${itemId}
  `);
}

export function findItemsByIds(db, itemIds) {
  return getItems(
    db,
    sql`SELECT ${catalogItemJson} AS item FROM catalog_items WHERE id = ANY(${itemIds})`,
  );
}

export async function findItem(db, itemId) {
  const row = await findItemWithCreator(db, itemId);
  return row?.item;
}

/**
 * Returns the track list, then the other songs that a CSV row assigns to the album.
 * Songs of other pressings are omitted: most are translated or misspelled repeats.
 */
export async function findAlbumTracks(db, albumId, limit) {
  const rows = await db.getRows(sql`
    WITH listed AS (
      SELECT song_id, track_index, position
      FROM catalog_track_lists
      CROSS JOIN unnest(song_ids, positions) WITH ORDINALITY AS track (song_id, position, track_index)
      WHERE album_id = ${albumId}
        AND track_index <= ${limit}
    ), tracks AS (
      SELECT song_id, track_index, position
      FROM listed
      UNION ALL
      SELECT id, NULL, NULL
      FROM catalog_items
      WHERE album_id = ${albumId}
        AND album_title IS NOT NULL
        AND id NOT IN (SELECT song_id FROM listed)
    )
    SELECT ${catalogItemJson} AS item, tracks.position
    FROM tracks
    JOIN catalog_items ON catalog_items.id = tracks.song_id
    ORDER BY tracks.track_index, catalog_items.popularity DESC, catalog_items.title
    LIMIT ${limit}
  `);
  return rows.map(({ item, position }) => ({ ...item, position }));
}

/** Returns the artist's items of one kind, most popular first. */
export function findArtistItems(db, { artistId, kind, limit }) {
  return getItems(
    db,
    sql`
      SELECT ${catalogItemJson} AS item
      FROM catalog_items
      WHERE ${buildCreditCondition(artistId)}
        AND kind = ${kind}
      ORDER BY popularity DESC, title, id
      LIMIT ${limit}
    `,
  );
}
