import sortBy from 'lodash/sortBy';

/**
 * What an entry ranks: exactly one of the fields is set. Every entry is an EntryContent,
 * except that none is set for a concert that the viewer may not see.
 *
 * @typedef {{ item?: object, venue?: object, concert?: object }} EntryContent
 */

/** @param {EntryContent} content */
export function getRefId({ item, venue, concert }) {
  return (item ?? venue ?? concert).id;
}

/** Returns the kind of list that can hold the EntryContent. */
export function getContentKind({ item, venue }) {
  if (item) {
    return item.kind;
  }
  return venue ? 'venue' : 'concert';
}

export function findEntryByRef(list, refId) {
  return list.entries.find(entry => entry.refId === refId);
}

/** Returns `entries` with positions from 1. An unchanged entry keeps its identity. */
export function assignPositions(entries) {
  return entries.map((entry, index) =>
    entry.position === index + 1 ? entry : { ...entry, position: index + 1 },
  );
}

export function omitEntry(entries, entryId) {
  return entries.filter(entry => entry.id !== entryId);
}

/** Returns `entries` with `entry` inserted at, or moved to, `position`. The default is the end. */
export function insertEntry(entries, entry, position = Infinity) {
  const result = omitEntry(entries, entry.id);
  result.splice(position - 1, 0, entry);
  return result;
}

/** Orders `entries` as the server does: by `entryIds`, followed by those that it omits. */
export function sortEntries(entries, entryIds) {
  const indexById = new Map(entryIds.map((id, index) => [id, index]));
  return sortBy(entries, entry => indexById.get(entry.id) ?? Infinity);
}
