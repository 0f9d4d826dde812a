import { groupBy } from 'lodash-es';
import { syncEntities } from './entities.js';
import { findSyncRecords } from './queries.js';

const SYNC_PAGE_SIZE = 500;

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
  const records = await findSyncRecords(db, {
    userId: user.id,
    afterVersion: cursor,
    limit: SYNC_PAGE_SIZE,
  });
  const rowsById = await loadRowsById(db, records, user.id);
  return {
    items: records.map(({ entity, rowId }) => ({
      entity,
      id: rowId,
      row: rowsById.get(rowId) ?? null,
    })),
    nextCursor: String(records.at(-1)?.version ?? cursor),
    hasMore: records.length === SYNC_PAGE_SIZE,
    serverTime: new Date(),
  };
}
