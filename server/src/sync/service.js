import { groupBy, takeWhile } from 'lodash-es';
import { syncEntities } from './entities.js';
import { findSyncRecords } from './queries.js';

const SYNC_PAGE_SIZE = 500;
/** A page ends with the list that brings its entries to this count. */
const PAGE_ENTRY_COUNT = 1000;

function limitEntryCount(records) {
  let entryCount = 0;
  return takeWhile(records, record => {
    const isPageFull = entryCount >= PAGE_ENTRY_COUNT;
    entryCount += record.entryCount;
    return !isPageFull;
  });
}

async function loadRowsById(db, records, userId) {
  const rowsByEntity = await Promise.all(
    Object.entries(groupBy(records, 'entity')).map(([entity, group]) =>
      syncEntities[entity].findRows(
        db,
        group.map(record => record.rowId),
        userId,
      ),
    ),
  );
  return new Map(rowsByEntity.flat().map(row => [row.id, row]));
}

/**
 * Returns the current state of the user's rows that changed after `cursor`.
 * A row that changes between the two queries is sent again by the next pull.
 */
export async function listChanges(db, user, cursor) {
  const candidates = await findSyncRecords(db, {
    userId: user.id,
    afterVersion: cursor,
    limit: SYNC_PAGE_SIZE,
  });
  const records = limitEntryCount(candidates);
  const rowsById = await loadRowsById(db, records, user.id);
  return {
    items: records.map(({ entity, rowId }) => ({
      entity,
      id: rowId,
      row: rowsById.get(rowId) ?? null,
    })),
    nextCursor: String(records.at(-1)?.version ?? cursor),
    hasMore:
      records.length < candidates.length || records.length === SYNC_PAGE_SIZE,
    serverTime: new Date(),
  };
}
