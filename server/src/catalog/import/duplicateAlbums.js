import { uniqBy } from 'lodash-es';
import { findItemsByDiscogsIds } from '../bulkQueries.js';
import { findMatchingIds } from '../matching.js';
import { replaceUnusedAlbum } from './queries.js';
import { saveEntries } from './saveEntries.js';

/**
 * An album that was first imported from a reissue has the year of the reissue, so
 * it did not match the manual item for the original. When one of the Discogs
 * `entries` brings the earlier year, the manual item replaces that duplicate.
 */
export async function mergeDuplicateAlbums(db, entries) {
  // Without its source id, a Discogs entry can match only a manual item.
  const manualIds = await findMatchingIds(
    db,
    entries.map(entry => ({ ...entry, sourceId: null })),
  );
  const pairs = entries
    .map((entry, index) => ({ entry, manualId: manualIds[index] }))
    .filter(({ entry, manualId }) => manualId !== null && entry.year !== null);

  for (const { entry, manualId } of uniqBy(pairs, 'manualId')) {
    const [duplicate] = await findItemsByDiscogsIds(db, [entry.sourceId]);
    const hasLaterYear = duplicate && (duplicate.year ?? Infinity) > entry.year;
    if (
      hasLaterYear &&
      (await replaceUnusedAlbum(db, duplicate.id, manualId))
    ) {
      const { title, artistName, year } = entry;
      await saveEntries(db, [{ ...duplicate, title, artistName, year }]);
    }
  }
}
