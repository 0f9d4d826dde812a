import { createNotFoundProblem, Problem } from '../http/problems.js';
import { deleteItemAlias, insertItemAlias } from '../imports/itemAliases.js';
import { computeRowItemKey } from '../imports/keys.js';
import { lockSyncVersion } from '../sync/bulkQueries.js';
import { recordEmbeddedChange } from '../sync/writes.js';
import { lockCatalog, upsertItems } from './bulkQueries.js';
import {
  isItemCorrectable,
  lockItem,
  unlistItem,
} from './correctionQueries.js';
import { completeEntry } from './entries.js';
import { resolveLinks } from './links.js';
import { findMatchingIds } from './matching.js';
import { findItem } from './queries.js';

/** Returns the item as an Entry. */
async function lockCorrectableItem(db, user, itemId) {
  await lockCatalog(db);
  // The user's other writes also lock the user before the item.
  await lockSyncVersion(db, user.id);
  const row = await lockItem(db, itemId);
  if (!row) {
    throw createNotFoundProblem('catalog item', itemId);
  }
  const { item, albumTitle, createdBy } = row;
  if (createdBy !== user.id) {
    const detail = `id must identify an item that the user added, received ${itemId}`;
    throw new Problem('not_owner', detail);
  }
  if (!(await isItemCorrectable(db, item, user.id))) {
    const detail = `id must identify a listed manual item that only its creator uses, received ${itemId}`;
    throw new Problem('item_in_use', detail);
  }
  return { ...item, albumTitle, createdBy };
}

function buildCorrectedEntry(storedEntry, { title, artistName, year }) {
  const artistId =
    artistName === storedEntry.artistName ? storedEntry.artistId : null;
  return completeEntry({ ...storedEntry, title, artistName, year, artistId });
}

async function assertNoOtherMatch(db, entry) {
  // The item must not be its own candidate. `upsertItems` lists it again.
  await unlistItem(db, entry.id);
  const [matchingId] = await findMatchingIds(db, [entry]);
  if (matchingId) {
    const detail = `title, artistName and year must not match another item, received those of ${matchingId}`;
    throw new Problem('duplicate_item', detail);
  }
}

/**
 * Replaces the title, artist and year of an item. Only the item gets a new sync version:
 * undoing an import keeps each row that has one, so phones update the embedded copies.
 */
export async function correctManualItem(db, user, itemId, input) {
  const storedEntry = await lockCorrectableItem(db, user, itemId);
  const entry = buildCorrectedEntry(storedEntry, input);
  if (computeRowItemKey(entry) !== computeRowItemKey(storedEntry)) {
    await assertNoOtherMatch(db, entry);
    // A file with the previous names must still resolve to this item.
    await insertItemAlias(db, storedEntry);
    await deleteItemAlias(db, entry);
  }
  await upsertItems(db, await resolveLinks(db, [entry]));
  await recordEmbeddedChange(db, {
    entity: 'items',
    rowId: itemId,
    userId: user.id,
  });
  return findItem(db, itemId);
}
