import { createEntry } from './service.js';

/**
 * Appends `entryInputs` to the new `list`, in order, and returns the stored entries. It skips
 * a repeated `refId`, which a client sends when two of its items were merged into one.
 */
export async function createInitialEntries(db, list, entryInputs) {
  const owner = { id: list.userId };
  const entries = [];
  for (const entryInput of entryInputs) {
    if (!entries.some(({ refId }) => refId === entryInput.refId)) {
      const input = { ...entryInput, updatedAt: list.updatedAt };
      entries.push(await createEntry(db, owner, list.id, input));
    }
  }
  return entries;
}
