import { isEqual, partition, uniq } from 'lodash-es';
import { upsertItems } from '../bulkQueries.js';
import { matchEntries } from '../matching.js';
import { saveIdempotencyKeys } from '../storage.js';
import { mergeEntry } from './mergeEntry.js';
import { insertPendingCounts } from './queries.js';

function requiresUpsert({ item, storedItem }) {
  return (
    storedItem === null ||
    Object.keys(storedItem).some(
      field =>
        field !== 'releaseCount' && !isEqual(item[field], storedItem[field]),
    )
  );
}

function buildPendingCounts(matches) {
  return matches
    .map(({ item, storedItem }) => ({
      sourceId: item.sourceId,
      increment: item.releaseCount - storedItem.releaseCount,
    }))
    .filter(count => count.increment > 0);
}

/** Creates or updates the item of each entry, and returns one Match for each entry. */
export async function saveEntries(db, entries) {
  const matches = await matchEntries(db, entries, mergeEntry);
  const [changedMatches, otherMatches] = partition(
    uniq(matches),
    requiresUpsert,
  );
  await upsertItems(
    db,
    changedMatches.map(match => match.item),
  );
  await insertPendingCounts(db, buildPendingCounts(otherMatches));
  await saveIdempotencyKeys(db, entries, matches);
  return matches;
}
