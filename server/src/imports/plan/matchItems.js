import { uniqBy } from 'lodash-es';
import { computeMatchKey } from '../../catalog/keys.js';
import {
  flatMapBatches,
  forEachBatch,
  groupInBatches,
} from '../../lib/batches.js';
import { listItems } from '../history.js';
import { buildImportIdempotencyKey } from '../keys.js';
import { findExportedItems } from './queries.js';

/** Copies only the fields that a user may give a manual item. */
function createEntry(
  { key, kind, title, artistName, albumTitle, year },
  userId,
) {
  return {
    kind,
    title,
    artistName,
    albumTitle,
    year,
    idempotencyKey: buildImportIdempotencyKey(userId, key),
    createdBy: userId,
  };
}

/**
 * Returns a Map from the key of each item of `history` to its catalog Match.
 * `matchBatch` is `matchEntries`, or `findOrCreateItems` to create the new items.
 */
export async function matchItems(db, { userId, history, matchBatch }) {
  const items = uniqBy(listItems(history), 'key');
  const exportedItems = await flatMapBatches(
    items.filter(item => item.id),
    batch => findExportedItems(db, batch),
  );
  const matchesByKey = new Map(
    exportedItems.map(item => [item.key, { item, storedItem: item }]),
  );

  // Items that can merge share a batch, because `matchEntries` cannot see the new items of other batches.
  const groups = await groupInBatches(
    items.filter(item => !matchesByKey.has(item.key)),
    computeMatchKey,
  );
  await forEachBatch([...groups.values()], async batch => {
    const batchItems = batch.flat();
    const matches = await matchBatch(
      db,
      batchItems.map(item => createEntry(item, userId)),
    );
    batchItems.forEach((item, index) =>
      matchesByKey.set(item.key, matches[index]),
    );
  });
  return matchesByKey;
}

/**
 * Returns the key that compares an item of a file with the items of stored rows. It is not
 * the id, because the matching rule finds none for an item that the catalog has twice.
 */
export function computeItemKey(item, matchesByKey) {
  const catalogItem = matchesByKey.get(item.key)?.item ?? item;
  return `${computeMatchKey(catalogItem)} ${catalogItem.year}`;
}
