import { groupBy, partition } from 'lodash-es';
import { lockCatalog } from '../catalog/bulkQueries.js';
import { unlistUnusedRows } from '../catalog/unusedRows.js';
import { forceIndexScans } from '../db/forceIndexScans.js';
import { createNotFoundProblem } from '../http/problems.js';
import { forEachBatch } from '../lib/batches.js';
import { lockSyncVersion, upsertImportedRecords } from '../sync/bulkQueries.js';
import {
  deleteRows,
  findImport,
  findImportedRecords,
  markImportUndone,
} from './queries.js';

/**
 * Each tombstone is 1 ms later than its row. An edit that an offline phone made before
 * the undo still recreates the row, but a write that keeps the row's timestamp does not.
 */
async function deleteRecords(db, userId, records) {
  const tombstones = records.map(record => ({
    ...record,
    updatedAt: new Date(record.updatedAt.getTime() + 1),
  }));
  await upsertImportedRecords(db, {
    userId,
    records: tombstones,
    isDeleted: true,
  });
  for (const [entity, group] of Object.entries(groupBy(records, 'entity'))) {
    await deleteRows(
      db,
      entity,
      group.map(record => record.rowId),
    );
  }
}

/** Deletes the rows of an import that were not edited or commented on since. A repeated request returns the same counts. */
export async function undoImport(db, user, importId) {
  await forceIndexScans(db);
  await lockCatalog(db);
  await lockSyncVersion(db, user.id);
  const storedImport = await findImport(db, importId, user.id);
  if (!storedImport) {
    throw createNotFoundProblem('import', importId);
  }
  if (storedImport.undoResult) {
    return storedImport.undoResult;
  }
  const [keptRecords, removedRecords] = partition(
    await findImportedRecords(db, importId),
    'isKept',
  );
  await forEachBatch(removedRecords, batch =>
    deleteRecords(db, user.id, batch),
  );
  // They are not deleted, because a queued write of an offline phone can reference them.
  await unlistUnusedRows(db, storedImport);
  const undoResult = {
    removedCount: removedRecords.length,
    keptCount: keptRecords.length,
  };
  await markImportUndone(db, importId, undoResult);
  return undoResult;
}
