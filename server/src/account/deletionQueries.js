import sql, { raw } from 'sql-template-tag';

/** Returns the ids of the rows of `tableName` that the user created. No row can start to reference them until the commit. */
export async function lockCreatedRows(db, tableName, userId) {
  const rows = await db.getRows(sql`
    SELECT id
    FROM ${raw(tableName)}
    WHERE created_by = ${userId}
    FOR UPDATE
  `);
  return rows.map(row => row.id);
}

/** Foreign keys cascade the deletion to the user's rows. */
export function deleteUserRow(db, userId) {
  return db.execute(sql`DELETE FROM users WHERE id = ${userId}`);
}

export function deleteUnusedVenues(db, venueIds) {
  return db.execute(sql`
    DELETE FROM venues
    WHERE id IN (SELECT unnest(${venueIds}::uuid[]))
      AND NOT EXISTS (SELECT FROM concerts WHERE venue_id = venues.id)
      AND NOT EXISTS (SELECT FROM list_entries WHERE venue_id = venues.id)
  `);
}

/** Keeps an item that was merged with a Discogs record, or that is the artist or album of another item. */
export function deleteUnusedItems(db, itemIds, kind) {
  return db.execute(sql`
    DELETE FROM catalog_items AS items
    WHERE id IN (SELECT unnest(${itemIds}::uuid[]))
      AND kind = ${kind}
      AND source = 'manual'
      AND NOT EXISTS (SELECT FROM logs WHERE item_id = items.id)
      AND NOT EXISTS (SELECT FROM concerts WHERE headliner_item_id = items.id)
      AND NOT EXISTS (SELECT FROM list_entries WHERE item_id = items.id)
      AND NOT EXISTS (SELECT FROM bookmarks WHERE item_id = items.id)
      AND NOT EXISTS (SELECT FROM catalog_items WHERE album_id = items.id)
      AND NOT EXISTS (SELECT FROM catalog_items WHERE artist_id = items.id)
  `);
}
