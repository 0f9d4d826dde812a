import { randomUUID } from 'node:crypto';
import { compact } from 'lodash-es';
import {
  findItemsByDiscogsIds,
  findItemsByIdempotencyKeys,
  findItemsByMatchKeys,
} from './bulkQueries.js';
import { completeEntry } from './entries.js';
import { computeMatchKey } from './keys.js';

/**
 * Entries that resolve to one item share one Match.
 *
 * @typedef {object} Match
 * @property {object} item The item with its entries merged in. A new item also has an `id`.
 * @property {?object} storedItem The item as it is in the database, or null for a new item.
 */

function getOnlyElement(values) {
  return values.length === 1 ? values[0] : undefined;
}

/**
 * `candidates` are indistinguishable by the matching rule. A manual item among several was
 * created by an earlier entry with this ambiguity, so later manual entries reuse it.
 */
function selectEquivalentCandidate(entry, candidates) {
  return (
    getOnlyElement(candidates) ??
    getOnlyElement(
      candidates.filter(({ item }) => item.source === entry.source),
    )
  );
}

/** Returns the source of the items that none of `entries` can merge with, or null. Two Discogs ids never merge. */
function getExcludedSource(entries) {
  return entries.every(entry => entry.source === 'discogs') ? 'discogs' : null;
}

/**
 * The matching rule. `candidates` have the kind, title and artist of `entry`.
 * Returns the only one that `entry` may merge with, or undefined.
 */
function selectCandidate(entry, candidates) {
  if (entry.kind !== 'artist' && entry.artistName === null) {
    return undefined;
  }
  const matches = candidates.filter(
    ({ item }) => item.source !== getExcludedSource([entry]),
  );
  if (entry.kind !== 'album') {
    return selectEquivalentCandidate(entry, matches);
  }
  const sameYearMatches = matches.filter(
    ({ item }) => item.year === entry.year,
  );
  if (sameYearMatches.length > 0) {
    return selectEquivalentCandidate(entry, sameYearMatches);
  }
  return getOnlyElement(
    matches.filter(({ item }) => entry.year === null || item.year === null),
  );
}

/** Returns the value, if any, that identifies the item of `entry` without the matching rule. */
function getIdentity(entry) {
  return entry.sourceId ?? entry.idempotencyKey;
}

/** Loads the items that `entries` can match. Entries with one match key share one array of candidates. */
async function loadMatchIndex(db, entries) {
  const matchesById = new Map();
  function getMatch(item) {
    if (!matchesById.has(item.id)) {
      matchesById.set(item.id, { item, storedItem: item });
    }
    return matchesById.get(item.id);
  }

  const sourceIds = compact(entries.map(entry => entry.sourceId));
  const idempotencyKeys = compact(entries.map(entry => entry.idempotencyKey));
  const identifiedRows = [
    ...(await findItemsByDiscogsIds(db, sourceIds)),
    ...(await findItemsByIdempotencyKeys(db, idempotencyKeys)),
  ];
  const matchesByIdentity = new Map(
    identifiedRows.map(({ key, ...item }) => [key, getMatch(item)]),
  );

  const candidatesByKey = new Map();
  const candidatesByEntry = new Map();
  for (const entry of entries) {
    if (!matchesByIdentity.has(getIdentity(entry))) {
      const key = computeMatchKey(entry);
      const candidates = candidatesByKey.get(key) ?? [];
      candidatesByKey.set(key, candidates);
      candidatesByEntry.set(entry, candidates);
    }
  }
  const candidateRows = await findItemsByMatchKeys(
    db,
    [...candidatesByKey.keys()],
    getExcludedSource(entries),
  );
  for (const { key, ...item } of candidateRows) {
    candidatesByKey.get(key).push(getMatch(item));
  }
  return { matchesByIdentity, candidatesByEntry };
}

function findMatch({ matchesByIdentity, candidatesByEntry }, entry) {
  return (
    matchesByIdentity.get(getIdentity(entry)) ??
    selectCandidate(entry, candidatesByEntry.get(entry))
  );
}

function createMatch(entry) {
  const id = entry.id ?? randomUUID();
  return {
    item: { ...entry, id, sourceId: entry.sourceId ?? id },
    storedItem: null,
  };
}

/** Keeps a new album without a year from matching entries of several years. */
function fillYearOfNewItem(item, entry, isNew) {
  return isNew ? { ...item, year: item.year ?? entry.year } : item;
}

/**
 * Returns one Match for each entry and writes nothing. Each entry is compared
 * with the catalog and with the entries before it.
 *
 * @param {import('./entries.js').Entry[]} partialEntries
 * @param {(item, entry, isNew) => object} [mergeEntry] Returns the item after `entry` matched it.
 * @returns {Promise<Match[]>}
 */
export async function matchEntries(
  db,
  partialEntries,
  mergeEntry = fillYearOfNewItem,
) {
  const entries = partialEntries.map(completeEntry);
  const matchIndex = await loadMatchIndex(db, entries);

  return entries.map(entry => {
    let match = findMatch(matchIndex, entry);
    if (match) {
      match.item = mergeEntry(match.item, entry, match.storedItem === null);
    } else {
      match = createMatch(entry);
      matchIndex.candidatesByEntry.get(entry).push(match);
    }
    const identity = getIdentity(entry);
    if (identity) {
      matchIndex.matchesByIdentity.set(identity, match);
    }
    return match;
  });
}

/** Returns, for each entry, the id of the stored item that it matches, or null. */
export async function findMatchingIds(db, partialEntries) {
  const entries = partialEntries.map(completeEntry);
  const matchIndex = await loadMatchIndex(db, entries);
  return entries.map(entry => findMatch(matchIndex, entry)?.item.id ?? null);
}
