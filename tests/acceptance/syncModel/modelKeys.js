// The oracle's keys. Items, venues, entries and bookmarks have a name instead of an id,
// so two rows with one key are duplicates.
import pick from 'lodash/pick';

export const VISIBILITIES = ['public', 'followers', 'private'];

export function getContentKey({ item, venue, concert }) {
  return item?.title ?? venue?.name ?? concert.id;
}

export function getEntryKey(entry) {
  return `${entry.listId} entry ${getContentKey(entry)}`;
}

export function getBookmarkKey(item) {
  return `${item.title} bookmark`;
}

export function getFieldKey(key, field) {
  return `${key} ${field}`;
}

export function getLogValue(log) {
  return { title: log.item.title, ...pick(log, 'rating', 'review') };
}

export function getConcertValue({ headliner, venue, notes }) {
  return { headliner: headliner.title, venue: venue.name, notes };
}

function getFieldPair(row, field) {
  return [getFieldKey(row.id, field), row[field]];
}

const PAIR_BUILDERS = {
  items: item => [[getContentKey({ item }), true]],
  venues: venue => [[getContentKey({ venue }), true]],
  bookmarks: ({ item }) => [[getBookmarkKey(item), true]],
  logs: log => [
    [log.id, getLogValue(log)],
    getFieldPair(log, 'onRepeat'),
    getFieldPair(log, 'visibility'),
  ],
  concerts: concert => [
    [concert.id, getConcertValue(concert)],
    getFieldPair(concert, 'visibility'),
  ],
  lists: list => [
    [list.id, true],
    getFieldPair(list, 'title'),
    getFieldPair(list, 'visibility'),
    [getFieldKey(list.id, 'order'), list.entries.map(getEntryKey)],
    ...list.entries.map(entry => [getEntryKey(entry), true]),
    ...list.entries
      .filter(entry => entry.note)
      .map(entry => [getFieldKey(getEntryKey(entry), 'note'), entry.note]),
  ],
};

/** Returns a `[key, value]` pair for everything that the oracle checks in `rowsByEntity`. */
export function buildKeyValuePairs(rowsByEntity) {
  return Object.entries(rowsByEntity).flatMap(([entity, rows]) =>
    rows.flatMap(PAIR_BUILDERS[entity]),
  );
}
