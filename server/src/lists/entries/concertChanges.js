import { recordEmbeddedChange } from '../../sync/writes.js';
import { deleteEntryRow, findConcertEntries } from './queries.js';

function recordListChange(db, listId, userId) {
  return recordEmbeddedChange(db, { entity: 'lists', rowId: listId, userId });
}

/** Makes the next pull send the lists that embed the concert. */
export async function recordConcertChange(db, concertId, userId) {
  for (const entry of await findConcertEntries(db, concertId)) {
    await recordListChange(db, entry.listId, userId);
  }
}

/** Removes the concert from every list and makes the next pull send those lists. */
export async function removeConcertEntries(db, concertId, userId) {
  for (const entry of await findConcertEntries(db, concertId)) {
    await deleteEntryRow(db, entry.listId, entry.id);
    await recordListChange(db, entry.listId, userId);
  }
}
