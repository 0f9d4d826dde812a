import { resolveLinks } from '../links.js';
import { saveIdempotencyKeys } from '../storage.js';
import { saveEntries } from './saveEntries.js';
import { runSaveTransaction } from './transactions.js';

/** Each kind links only to the kinds before it. */
const KIND_ORDER = ['artist', 'album', 'song'];

/** Saves the entries of `batch` and returns their Matches. */
export function saveCsvEntries(database, batch) {
  return runSaveTransaction(database, async db => {
    const matchesByKind = [];
    for (const kind of KIND_ORDER) {
      const entries = batch.filter(entry => entry.kind === kind);
      const matches = await saveEntries(db, await resolveLinks(db, entries));
      await saveIdempotencyKeys(db, entries, matches);
      matchesByKind.push(matches);
    }
    return matchesByKind.flat();
  });
}
