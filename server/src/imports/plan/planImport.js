import { mapValues } from 'lodash-es';
import { findMatchingIds, matchEntries } from '../../catalog/matching.js';
import { flatMapBatches } from '../../lib/batches.js';
import { computeConcertKey } from '../history.js';
import { identifyRows, selectNewRows } from './identifyRows.js';
import { computeItemKey, matchItems } from './matchItems.js';
import { listMissingValueNotices } from './missingValues.js';
import { planBookmarks } from './planBookmarks.js';
import { planComments } from './planComments.js';
import { planLists } from './planLists.js';
import { findStoredConcerts, findStoredLogs } from './queries.js';

/**
 * @typedef {object} Plan
 * @property {import('../history.js').History} history The rows to add, each with its `id`.
 * @property {Map<string, import('../../catalog/matching.js').Match>} matchesByKey
 * @property {number} storedRowCount The rows that the account already has.
 * @property {object[]} notices
 */

/** Sets `headlinerItemId` to the artist that `headlinerText` matches, or to null. */
function linkHeadliners(db, concerts) {
  return flatMapBatches(concerts, async batch => {
    const itemIds = await findMatchingIds(
      db,
      batch.map(concert => ({
        kind: 'artist',
        title: concert.headlinerText ?? '',
      })),
    );
    return batch.map((concert, index) => ({
      ...concert,
      headlinerItemId: concert.isHeadlinerMatchable ? itemIds[index] : null,
    }));
  });
}

/**
 * Compares `history` with the catalog and the user's rows. It writes nothing.
 * @returns {Promise<Plan>}
 */
export async function planImport(db, userId, history) {
  const matchesByKey = await matchItems(db, {
    userId,
    history,
    matchBatch: matchEntries,
  });

  const storedLogs = await findStoredLogs(db, userId);
  const getLogKey = log =>
    [computeItemKey(log.item, matchesByKey), log.listenedOn, log.rating].join();
  const logs = await identifyRows(history.logs, storedLogs, getLogKey);
  const storedConcerts = await findStoredConcerts(db, userId);
  const concerts = await identifyRows(
    await linkHeadliners(db, history.concerts),
    storedConcerts,
    computeConcertKey,
  );
  const notices = [
    ...(await listMissingValueNotices('logs', {
      rows: logs,
      storedRows: storedLogs,
      getKey: getLogKey,
    })),
    ...(await listMissingValueNotices('concerts', {
      rows: concerts,
      storedRows: storedConcerts,
      getKey: computeConcertKey,
    })),
  ];
  const lists = await planLists(db, history.lists, {
    userId,
    matchesByKey,
    concerts,
    storedConcerts,
    notices,
  });
  const bookmarks = await planBookmarks(db, history.bookmarks, {
    userId,
    matchesByKey,
    storedLogs,
  });
  const posts = [...logs, ...concerts, ...lists];
  const comments = await planComments(db, history.comments, {
    userId,
    posts,
    notices,
  });

  const rowsByName = { logs, concerts, lists, bookmarks, comments };
  return {
    history: mapValues(rowsByName, selectNewRows),
    matchesByKey,
    storedRowCount: Object.values(rowsByName)
      .flat()
      .filter(row => row.isStored).length,
    notices,
  };
}
