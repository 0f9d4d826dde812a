import { isEqual } from 'lodash-es';
import { resolveLinks } from '../links.js';
import {
  applyPendingCounts,
  lockImports,
  readUnlinkedItems,
  updateDisambiguations,
  updateLinks,
  vacuumCatalog,
} from './queries.js';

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
  for (const runStep of [
    linkItems,
    applyPendingCounts,
    updateDisambiguations,
  ]) {
    await database.runTransaction(async db => {
      await lockImports(db);
      await runStep(db);
    });
  }
  await vacuumCatalog(database);
}
