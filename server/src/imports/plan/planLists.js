import { MAX_ENTRY_COUNT } from '../../lists/entries/schemas.js';
import { computeVenueKey } from '../../venues/keys.js';
import { groupInBatches, mapInBatches } from '../batches.js';
import { computeConcertKey } from '../history.js';
import { createNotice } from '../notices.js';
import { identifyRows } from './identifyRows.js';
import { findStoredLists } from './queries.js';

function findSkipReason(ref, entriesByRef) {
  if (!ref) {
    return 'unknown_concert';
  }
  if (entriesByRef.has(ref)) {
    return 'duplicate_list_entry';
  }
  return entriesByRef.size === MAX_ENTRY_COUNT ? 'list_full' : null;
}

function describeEntry({ item, venue, concert }) {
  return item?.title ?? (venue ?? concert.venue).name;
}

/** Returns the identified `lists` with the entries that can be stored. A concert entry gets its `concertId`. */
export async function planLists(
  db,
  lists,
  { userId, matchesByKey, concerts, storedConcerts, notices },
) {
  const concertsByExportedId = await groupInBatches(
    concerts,
    concert => concert.exportedId,
  );
  const concertsByKey = await groupInBatches(storedConcerts, computeConcertKey);

  function findRef({ item, venue, concert }) {
    if (!concert) {
      return item ? matchesByKey.get(item.key).item.id : computeVenueKey(venue);
    }
    const candidates =
      concertsByExportedId.get(concert.id) ??
      concertsByKey.get(computeConcertKey(concert));
    return candidates?.[0].id;
  }

  function selectEntries(list) {
    const entriesByRef = new Map();
    for (const entry of list.entries) {
      const ref = findRef(entry);
      const skipReason = findSkipReason(ref, entriesByRef);
      if (skipReason) {
        notices.push(
          createNotice(entry.rowNumber, skipReason, describeEntry(entry)),
        );
      } else {
        entriesByRef.set(ref, { ...entry, concertId: entry.concert && ref });
      }
    }
    return [...entriesByRef.values()];
  }

  const identifiedLists = await identifyRows(
    lists,
    await findStoredLists(db, userId),
    list => `${list.kind} ${list.title}`,
  );
  return mapInBatches(identifiedLists, list => ({
    ...list,
    entries: list.isStored ? [] : selectEntries(list),
  }));
}
