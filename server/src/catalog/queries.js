import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';

/** A CatalogItem, for a statement that joins `catalog_items`. */
export const catalogItemJson = sql`
  json_build_object(
    'id', catalog_items.id,
    'kind', catalog_items.kind,
    'source', catalog_items.source,
    'sourceId', catalog_items.source_id,
    'title', catalog_items.title,
    'artistName', catalog_items.artist_name,
    'disambiguation', catalog_items.disambiguation,
    'year', catalog_items.year,
    'artUrl', catalog_items.art_url,
    'artistId', catalog_items.artist_id,
    'albumId', catalog_items.album_id,
    'cachedAt', catalog_items.cached_at
  )
`;

export async function insertManualItem(db, userId, input) {
  const { id = randomUUID() } = input;
  const { item } = await db.getRow(sql`
    INSERT INTO catalog_items (id, kind, source, source_id, title, artist_name, year, created_by)
    VALUES (${id}, ${input.kind}, 'manual', ${id}, ${input.title}, nullif(${input.artistName}, ''), ${input.year}, ${userId})
    RETURNING ${catalogItemJson} AS item
  `);
  return item;
}
