import { uniq } from 'lodash-es';
import { groupInBatches, mapInBatches } from '../../lib/batches.js';
import { MAX_ENTRY_COUNT } from '../../lists/entries/schemas.js';
import { computeVenueKey } from '../../venues/keys.js';
import { computeConcertKey } from '../history.js';
import { createNotice } from '../notices.js';
import { identifyRows } from './identifyRows.js';
import { computeItemKey } from './matchItems.js';
import { listMissingValueNotices } from './missingValues.js';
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

function computeEntryKey({ item, venue, concert }, matchesByKey) {
  if (concert) {
    return computeConcertKey(concert);
  }
  return item ? computeItemKey(item, matchesByKey) : computeVenueKey(venue);
}

/** The key ignores the order of the entries, so that a reordered list is not added again. */
function computeListKey({ kind, title, entries }, matchesByKey) {
  const entryKeys = entries.map(entry => computeEntryKey(entry, matchesByKey));
  return [kind, title, ...uniq(entryKeys).sort()].join();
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

  const storedLists = await findStoredLists(db, userId);
  const identifiedLists = await identifyRows(
    await mapInBatches(lists, list => ({
      ...list,
      entries: selectEntries(list),
    })),
    storedLists,
    list => computeListKey(list, matchesByKey),
  );
  const missingValueNotices = await listMissingValueNotices('lists', {
    rows: identifiedLists,
    storedRows: storedLists,
    getKey: list => list.title,
  });
  notices.push(...missingValueNotices);
  return identifiedLists;
}
