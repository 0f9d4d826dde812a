import { computeVenueKey } from '../venues/keys.js';

/**
 * The content of a file in any format. Its rows have the fields of the API, with
 * these differences: an item is a catalog Entry with a `key` that identifies it
 * across imports, a venue is `{ name, city }`, and `rowNumber` is the row of a
 * CSV file or null. `visibility` is set only when the file states it.
 *
 * @typedef {object} History
 * @property {object[]} logs
 * @property {object[]} concerts
 * @property {object[]} lists An entry has an `item`, a `venue` or a `concert`.
 * @property {object[]} bookmarks
 * @property {object[]} comments A comment has the `postId` of its log, concert or list.
 */

/** @returns {History} */
export function createHistory(rows) {
  return {
    logs: [],
    concerts: [],
    lists: [],
    bookmarks: [],
    comments: [],
    ...rows,
  };
}

function listEntries(history) {
  return history.lists.flatMap(list => list.entries);
}

export function listItems(history) {
  const rows = [...history.logs, ...history.bookmarks, ...listEntries(history)];
  return [
    ...rows.map(row => row.item),
    ...history.concerts.map(concert => concert.headliner),
  ].filter(Boolean);
}

export function listVenues(history) {
  return [...history.concerts, ...listEntries(history)]
    .map(row => row.venue)
    .filter(Boolean);
}

export function computeConcertKey({ attendedOn, venue }) {
  return `${attendedOn} ${computeVenueKey(venue)}`;
}
