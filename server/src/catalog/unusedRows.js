import sql from 'sql-template-tag';

/** Each kind can reference only the later ones. */
const ITEM_KIND_ORDER = ['song', 'album', 'artist'];

/** Excludes an item from search, matching and the releases of its artist. Its id stays valid. */
export const unlistedItemAssignments = sql`
  artist_id = NULL,
  album_title = NULL,
  album_id = NULL,
  match_key = gen_random_uuid(),
  title_key = gen_random_uuid(),
  search_vector = ''
`;

/** Excludes a venue from search and matching. Its id stays valid. */
export const unlistedVenueAssignments = sql`
  match_key = gen_random_uuid(),
  sort_name = '',
  search_vector = ''
`;

/** An item that the operator supplied, or that is the artist or album of another item, is in use. */
function buildUnusedItemCondition(itemIds, kind) {
  return sql`
    id IN (SELECT unnest(${itemIds}::uuid[]))
    AND kind = ${kind}
    AND NOT is_operator_supplied
    AND NOT EXISTS (SELECT FROM logs WHERE item_id = items.id)
    AND NOT EXISTS (SELECT FROM concerts WHERE headliner_item_id = items.id)
    AND NOT EXISTS (SELECT FROM list_entries WHERE item_id = items.id)
    AND NOT EXISTS (SELECT FROM bookmarks WHERE item_id = items.id)
    AND NOT EXISTS (SELECT FROM catalog_items WHERE album_id = items.id)
    AND NOT EXISTS (SELECT FROM catalog_items WHERE artist_id = items.id)
  `;
}

function buildUnusedVenueCondition(venueIds) {
  return sql`
    id IN (SELECT unnest(${venueIds}::uuid[]))
    AND NOT EXISTS (SELECT FROM concerts WHERE venue_id = venues.id)
    AND NOT EXISTS (SELECT FROM list_entries WHERE venue_id = venues.id)
  `;
}

export async function deleteUnusedRows(db, { itemIds, venueIds }) {
  await db.execute(sql`
    DELETE FROM venues
    WHERE ${buildUnusedVenueCondition(venueIds)}
  `);
  for (const kind of ITEM_KIND_ORDER) {
    await db.execute(sql`
      DELETE FROM catalog_items AS items
      WHERE ${buildUnusedItemCondition(itemIds, kind)}
    `);
  }
}

export async function unlistUnusedRows(db, { itemIds, venueIds }) {
  await db.execute(sql`
    UPDATE venues
    SET ${unlistedVenueAssignments}
    WHERE ${buildUnusedVenueCondition(venueIds)}
  `);
  for (const kind of ITEM_KIND_ORDER) {
    await db.execute(sql`
      WITH unlisted AS (
        UPDATE catalog_items AS items
        SET ${unlistedItemAssignments}
        WHERE ${buildUnusedItemCondition(itemIds, kind)}
        RETURNING id
      )
      DELETE FROM catalog_idempotency_keys
      WHERE item_id = ANY(ARRAY(TABLE unlisted))
    `);
  }
}
