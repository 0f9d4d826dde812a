import { isEqual, partition, uniq } from 'lodash-es';
import { upsertItems } from '../bulkQueries.js';
import { matchEntries } from '../matching.js';
import { mergeEntry } from './mergeEntry.js';
import { insertPendingCounts, updateRanksAndYears } from './queries.js';

/** Most releases of a stored item change only these, which need no new keys, search vector or vocabulary. */
const RELEASE_FIELDS = ['releaseCount', 'sourceRank', 'year'];

function requiresUpsert({ item, storedItem }) {
  return Object.keys(storedItem).some(
    field =>
      !isEqual(item[field], storedItem[field]) &&
      !RELEASE_FIELDS.includes(field),
  );
}

function hasNewRankOrYear({ item, storedItem }) {
  return (
    item.sourceRank !== storedItem.sourceRank || item.year !== storedItem.year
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
  const [storedMatches, newMatches] = partition(uniq(matches), 'storedItem');
  const [changedMatches, otherMatches] = partition(
    storedMatches,
    requiresUpsert,
  );
  await updateRanksAndYears(
    db,
    otherMatches.filter(hasNewRankOrYear).map(match => match.item),
  );
  await insertPendingCounts(db, buildPendingCounts(otherMatches));
  // Last, because parallel transactions wait for the vocabulary rows that it locks.
  await upsertItems(
    db,
    changedMatches.map(match => match.item),
    newMatches.map(match => match.item),
  );
  return matches;
}
