import { groupBy, partition } from 'lodash-es';
import { createNotFoundProblem } from '../http/problems.js';
import { lockSyncVersion, upsertImportedRecords } from '../sync/bulkQueries.js';
import { flatMapBatches } from './batches.js';
import {
  deleteRows,
  findImport,
  findImportedRecords,
  markImportUndone,
} from './queries.js';

/**
 * The tombstones keep the timestamps of their rows, so an edit that
 * an offline phone made before the undo still wins and recreates its row.
 */
async function deleteRecords(db, userId, records) {
  await upsertImportedRecords(db, { userId, records, isDeleted: true });
  for (const [entity, group] of Object.entries(groupBy(records, 'entity'))) {
    await deleteRows(
      db,
      entity,
      group.map(record => record.rowId),
    );
  }
}

/** Deletes the rows of an import that were not edited since. A repeated request returns the same counts. */
export async function undoImport(db, user, importId) {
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
  await flatMapBatches(removedRecords, batch =>
    deleteRecords(db, user.id, batch),
  );
  const undoResult = {
    removedCount: removedRecords.length,
    keptCount: keptRecords.length,
  };
  await markImportUndone(db, importId, undoResult);
  return undoResult;
}
