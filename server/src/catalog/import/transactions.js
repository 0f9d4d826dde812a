import { isDeadlock } from '../../db/errors.js';
import { forceIndexScans } from '../../db/forceIndexScans.js';
import { lockCatalogShared } from '../bulkQueries.js';
import { lockImports } from './queries.js';

/** The number of transactions that an import runs in parallel. */
export const PARTITION_COUNT = 4;
const MAX_ATTEMPT_COUNT = 5;

/** Calls `callback` while no other import writes. The lock occupies a connection of its own. */
export function runWithImportLock(database, callback) {
  return database.runTransaction(async db => {
    await lockImports(db);
    return callback();
  });
}

/** Repeats a transaction that a deadlock aborts. Requests lock items in any order, as a new list does. */
export async function runTransactionWithRetry(database, callback) {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await database.runTransaction(callback);
    } catch (error) {
      if (!isDeadlock(error) || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/** Calls `callback(db)` in a transaction that may create items. The caller holds the import lock. */
export function runSaveTransaction(database, callback) {
  return runTransactionWithRetry(database, async db => {
    await lockCatalogShared(db);
    await forceIndexScans(db);
    return callback(db);
  });
}

/** Like `Promise.all`, but rejects only after all have settled, so that no transaction outlives the import lock. */
export async function awaitTransactions(transactions) {
  await Promise.allSettled(transactions);
  return Promise.all(transactions);
}
