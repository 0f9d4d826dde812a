import { fileURLToPath } from 'node:url';
import sql from 'sql-template-tag';
import { importCatalogFile } from '../../src/catalog/import/importCatalogFile.js';

export function importStarterCatalog(pool) {
  return importCatalogFile(
    pool,
    fileURLToPath(new URL('../../data/catalog.csv', import.meta.url)),
  );
}

/** Returns the albums and songs of `artistNames` in a stable order. */
export function findReleases(db, artistNames) {
  return db.getRows(sql`
    SELECT id, kind, title
    FROM catalog_items
    WHERE artist_name = ANY(${artistNames})
    ORDER BY kind, title, year
  `);
}

export async function findItemId(db, { kind, title, artistName = null }) {
  const item = await db.getRow(sql`
    SELECT id
    FROM catalog_items
    WHERE kind = ${kind}
      AND title = ${title}
      AND artist_name IS NOT DISTINCT FROM ${artistName}
  `);
  if (!item) {
    throw new Error(`starter catalog has no ${kind} "${title}"`);
  }
  return item.id;
}
