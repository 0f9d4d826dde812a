import { groupBy, takeWhile } from 'lodash-es';
import { Problem } from '../http/problems.js';
import { syncEntities } from './entities.js';
import { findSyncRecords, hasReachedVersion } from './queries.js';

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

/** `rowId` makes a restored database detectable after new writes have reused `version`. */
function formatCursor({ version, rowId }) {
  return `${version}.${rowId}`;
}

async function resolveCursorVersion(db, userId, cursor) {
  const [versionText, rowId] = cursor.split('.');
  const version = Number(versionText);
  if (
    version === 0 ||
    (await hasReachedVersion(db, { userId, version, rowId }))
  ) {
    return version;
  }
  const detail = `cursor must not be ahead of the user's changes, received ${cursor}`;
  throw new Problem('unknown_cursor', detail);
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
    afterVersion: await resolveCursorVersion(db, user.id, cursor),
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
    nextCursor: records.length > 0 ? formatCursor(records.at(-1)) : cursor,
    hasMore:
      records.length < candidates.length || records.length === SYNC_PAGE_SIZE,
    serverTime: new Date(),
  };
}
