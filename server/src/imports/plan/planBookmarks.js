import { randomUUID } from 'node:crypto';
import { mapInBatches } from '../../lib/batches.js';
import { computeItemKey } from './matchItems.js';
import { findStoredBookmarks } from './queries.js';

/**
 * Returns `bookmarks` with `id` and `isStored`. An item that the user has logged counts
 * as stored, so that a repeated import does not restore a bookmark that a log cleared.
 */
export async function planBookmarks(
  db,
  bookmarks,
  { userId, matchesByKey, storedLogs },
) {
  const getKey = row => computeItemKey(row.item, matchesByKey);
  const storedRows = [
    ...storedLogs,
    ...(await findStoredBookmarks(db, userId)),
  ];
  const storedKeys = new Set(await mapInBatches(storedRows, getKey));
  const visitedMatches = new Set();
  return mapInBatches(bookmarks, bookmark => {
    const match = matchesByKey.get(bookmark.item.key);
    const isStored =
      storedKeys.has(getKey(bookmark)) || visitedMatches.has(match);
    visitedMatches.add(match);
    return { ...bookmark, id: randomUUID(), isStored };
  });
}
