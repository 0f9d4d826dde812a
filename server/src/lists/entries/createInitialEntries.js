import { compact, uniqBy } from 'lodash-es';
import { findOrCreateEntry } from './service.js';

/**
 * Appends `entryInputs` to the new `list`, in order, and returns the stored entries. It skips a
 * deleted concert, and a repeated `refId`, which a client sends when two of its items were merged.
 */
export async function createInitialEntries(db, list, entryInputs) {
  const owner = { id: list.userId };
  const entries = [];
  for (const entryInput of entryInputs) {
    const input = { ...entryInput, updatedAt: list.updatedAt };
    entries.push(await findOrCreateEntry(db, owner, list.id, input));
  }
  return uniqBy(compact(entries), 'id');
}
