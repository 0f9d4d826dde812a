import { isEqual, times } from 'lodash-es';
import { resolveLinks } from '../links.js';
import {
  applyPendingCounts,
  readUnlinkedItems,
  updateDisambiguations,
  updateLinks,
  vacuumCatalog,
} from './queries.js';
import {
  awaitTransactions,
  PARTITION_COUNT,
  runTransactionWithRetry,
  runWithImportLock,
} from './transactions.js';

/** Links the items that were stored before their artist or album. */
async function linkItems(db) {
  for await (const items of readUnlinkedItems(db)) {
    const resolvedItems = await resolveLinks(db, items);
    await updateLinks(
      db,
      resolvedItems.filter((item, index) => !isEqual(item, items[index])),
    );
  }
}

/**
 * Updates the values that depend on the whole catalog. Each step reads only stored
 * data, so the next import completes the work of an interrupted one.
 */
export async function refreshCatalog(database) {
  await runWithImportLock(database, async () => {
    await runTransactionWithRetry(database, linkItems);
    await awaitTransactions(
      times(PARTITION_COUNT, partitionIndex =>
        runTransactionWithRetry(database, db =>
          applyPendingCounts(db, partitionIndex, PARTITION_COUNT),
        ),
      ),
    );
    await runTransactionWithRetry(database, updateDisambiguations);
  });
  await vacuumCatalog(database);
}
