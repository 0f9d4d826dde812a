import { formatCount, formatNumber, joinWords } from './format';

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_CSV_MEGABYTES = 20;
export const MAX_JSON_MEGABYTES = 100;

/** The fields that several columns can supply. */
const REPEATABLE_FIELDS = ['performers', 'review', 'notes'];

const ADDED_ROW_NOUNS = {
  logs: 'log',
  concerts: 'show',
  lists: 'list',
  bookmarks: 'Listen later pick',
  comments: 'comment',
};

const SOURCE_LABELS = {
  album_of_the_year: 'Album of the Year',
  concert_archives: 'Concert Archives',
  rate_your_music: 'Rate Your Music',
  spreadsheet: 'Spreadsheet',
};

export const FIELD_LABELS = {
  album: 'Album',
  artist: 'Artist',
  city: 'City',
  date: 'Date',
  eventName: 'Event name',
  headliner: 'Headliner',
  notes: 'Notes',
  performers: 'Other performers',
  rating: 'Rating',
  review: 'Review',
  status: 'Status',
  title: 'Title or name',
  venue: 'Venue',
  venueRating: 'Venue rating',
  year: 'Release year',
};

/** Every format without a label is one of Earmark's own files. */
export function getSourceLabel(format) {
  return SOURCE_LABELS[format] ?? 'Earmark';
}

/** Applies the server's limits before a long upload. */
export function isFileTooLarge({ name, size }) {
  const maxMegabytes = /\.json$/i.test(name)
    ? MAX_JSON_MEGABYTES
    : MAX_CSV_MEGABYTES;
  return size > maxMegabytes * BYTES_PER_MEGABYTE;
}

/** Returns `mapping` with `field` at `columnIndex`. A field that cannot repeat is cleared from its previous column. */
export function assignField(mapping, columnIndex, field) {
  const isExclusive = !REPEATABLE_FIELDS.includes(field);
  return mapping.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return isExclusive && currentField === field ? null : currentField;
  });
}

function listAdditions(counts) {
  return Object.entries(ADDED_ROW_NOUNS)
    .filter(([key]) => counts[key] > 0)
    .map(([key, noun]) => formatCount(counts[key], noun));
}

export function hasAdditions(counts) {
  return listAdditions(counts).length > 0;
}

/** Returns "1,200 logs and 3 shows" for ImportCounts. */
export function describeAdditions(counts) {
  return joinWords(listAdditions(counts));
}

export function describeUndo({ removedCount, keptCount }) {
  const removal = `Import undone. Removed ${formatNumber(removedCount)}`;
  return keptCount > 0
    ? `${removal} and kept ${formatNumber(keptCount)} with edits, comments or a place in a list.`
    : `${removal}.`;
}
