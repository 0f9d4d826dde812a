import { resolveLinks } from '../links.js';
import { saveEntries } from './saveEntries.js';

/** Each kind links only to the kinds before it. */
const KIND_ORDER = ['artist', 'album', 'song'];

/** Saves the entries of `batch` and returns their Matches. */
export async function saveCsvEntries(db, batch) {
  const matchesByKind = [];
  for (const kind of KIND_ORDER) {
    const entries = batch.filter(entry => entry.kind === kind);
    matchesByKind.push(await saveEntries(db, await resolveLinks(db, entries)));
  }
  return matchesByKind.flat();
}
