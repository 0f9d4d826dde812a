import { findOrCreateItems } from '../../catalog/storage.js';
import { forEachBatch, mapInBatches } from '../../lib/batches.js';
import { generateShareSlug } from '../../lists/generateShareSlug.js';
import { upsertImportedRecords } from '../../sync/bulkQueries.js';
import { getStricterVisibility } from '../../sync/resolveUpdate.js';
import { computeVenueKey } from '../../venues/keys.js';
import { insertMissingVenues } from '../../venues/queries.js';
import { listVenues } from '../history.js';
import { matchItems } from '../plan/matchItems.js';
import {
  insertBookmarks,
  insertComments,
  insertConcerts,
  insertListWithEntries,
  insertLogs,
} from './queries.js';

/** Returns the stricter of the visibilities that the file and the user state, or the user's default. */
function resolveVisibility(row, { user, visibility }) {
  return (
    getStricterVisibility(row.visibility, visibility) ?? user.defaultVisibility
  );
}

/** Returns `row` with the keys of its item, headliner and venue in place of their descriptions. */
function resolveReferences(
  { item, headliner, venue, entries, ...row },
  matchesByKey,
) {
  const getItemId = ({ key }) => matchesByKey.get(key).item.id;
  return {
    ...row,
    itemId: item && getItemId(item),
    headlinerItemId: headliner ? getItemId(headliner) : row.headlinerItemId,
    headlinerText: row.headlinerItemId ? null : row.headlinerText,
    venueKey: venue && computeVenueKey(venue),
    entries: entries?.map((entry, index) =>
      resolveReferences({ ...entry, position: index + 1 }, matchesByKey),
    ),
  };
}

async function insertLists(db, userId, lists) {
  for (const list of lists) {
    const shareSlug = generateShareSlug();
    await insertListWithEntries(db, userId, { ...list, shareSlug });
  }
}

/** In the order of their foreign keys. */
const INSERT_BY_ENTITY = {
  logs: insertLogs,
  concerts: insertConcerts,
  lists: insertLists,
  bookmarks: insertBookmarks,
};

async function saveRows(db, entity, rows, context) {
  const userId = context.user.id;
  const startTime = Date.now() - rows.length;
  const completeRows = await mapInBatches(rows, (row, index) => {
    // One millisecond apart, so that the later of two rows with one date has the most recent rating.
    const timestamp = new Date(startTime + index);
    return {
      createdAt: timestamp,
      updatedAt: timestamp,
      ...resolveReferences(row, context.matchesByKey),
      visibility: resolveVisibility(row, context),
    };
  });
  await forEachBatch(completeRows, async batch => {
    const records = batch.map(({ id, updatedAt }) => ({
      rowId: id,
      entity,
      updatedAt,
    }));
    await upsertImportedRecords(db, { userId, records, isDeleted: false });
    await INSERT_BY_ENTITY[entity](db, userId, batch);
  });
}

/**
 * Stores the `history` of a Plan with its new items and venues, and returns the
 * ids of the synchronized rows. It creates no feed cards. `db` must be a transaction.
 */
export async function saveHistory(db, history, { user, visibility }) {
  const matchesByKey = await matchItems(db, {
    userId: user.id,
    history,
    matchBatch: findOrCreateItems,
  });
  await forEachBatch(listVenues(history), venues =>
    insertMissingVenues(
      db,
      venues.map(venue => ({ ...venue, createdBy: user.id })),
    ),
  );
  const entities = Object.keys(INSERT_BY_ENTITY);
  for (const entity of entities) {
    await saveRows(db, entity, history[entity], {
      user,
      visibility,
      matchesByKey,
    });
  }
  await forEachBatch(history.comments, comments =>
    insertComments(db, user.id, comments),
  );
  return entities.flatMap(entity => history[entity]).map(row => row.id);
}
