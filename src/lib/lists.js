import { formatNumber, joinDetails } from './format';

export const COVER_ENTRY_COUNT = 3;

export const LIST_KIND_LABELS = {
  album: 'Albums',
  song: 'Songs',
  artist: 'Artists',
  concert: 'Shows',
  venue: 'Venues',
};

/** Returns the user's word for one entry of a list of `kind`. */
export function getKindNoun(kind) {
  return kind === 'concert' ? 'show' : kind;
}

/** Converts a list with its entries to the API's ListSummary. */
export function summarizeList({ entries, ...fields }) {
  return {
    ...fields,
    entryCount: entries.length,
    coverEntries: entries.slice(0, COVER_ENTRY_COUNT),
  };
}

/** Returns "Albums · 25" for a ListSummary. */
export function describeList({ kind, entryCount }) {
  return joinDetails(LIST_KIND_LABELS[kind], formatNumber(entryCount));
}
