import { uniq } from 'lodash-es';
import {
  insertIdempotencyKeys,
  lockCatalog,
  upsertItems,
} from './bulkQueries.js';
import { resolveLinks } from './links.js';
import { matchEntries } from './matching.js';

/** Records the item of each entry that has an `idempotencyKey`. `matches` is parallel to `entries`. */
export function saveIdempotencyKeys(db, entries, matches) {
  const rows = entries
    .map((entry, index) => ({
      key: entry.idempotencyKey,
      itemId: matches[index].item.id,
    }))
    .filter(row => row.key);
  return insertIdempotencyKeys(db, rows);
}

/**
 * Returns the result of `matchEntries` after creating the new items. It changes
 * no stored item. `db` must be a transaction.
 *
 * @param {import('./entries.js').Entry[]} entries
 */
export async function findOrCreateItems(db, entries) {
  await lockCatalog(db);
  const matches = await matchEntries(db, await resolveLinks(db, entries));
  const newMatches = uniq(matches).filter(match => match.storedItem === null);
  await upsertItems(
    db,
    newMatches.map(match => match.item),
  );
  await saveIdempotencyKeys(db, entries, matches);
  return matches;
}
