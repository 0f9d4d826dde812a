import { decodeHTMLStrict } from 'entities';
import { identity } from 'lodash-es';

/**
 * @typedef {object} Format
 * @property {string} name
 * @property {string[]} signature The snake_case columns that identify the format.
 * @property {'album' | 'concert' | 'list' | 'bookmark'} kind
 * @property {Record<string, string>} fieldByColumn
 * @property {(cell: string, field: string) => string} decodeCell
 * @property {number} [ratingScale]
 * @property {string} [dateOrder] The order that applies to ambiguous dates.
 * @property {RegExp} [performerSeparator]
 * @property {boolean} [isZeroUnrated]
 * @property {boolean} [hasRegionAfterCity]
 * @property {boolean} [isEarmarkExport] Each row is one log or concert, with one name as its headliner.
 */

/** Removes the apostrophe with which the export keeps a spreadsheet from evaluating a cell. */
function unescapeFormula(cell) {
  return cell.replace(/^'(?=[=+\-@＝＋－＠])/, '');
}

/** Spaces precede the quotes around a review, so a spreadsheet that saves the file keeps them as text. */
function decodeRateYourMusicCell(cell, field) {
  return decodeHTMLStrict(
    field === 'review' ? cell.replace(/^"([^"]*)"$/, '$1') : cell,
  );
}

const EARMARK_DEFAULTS = {
  decodeCell: unescapeFormula,
  ratingScale: 10,
  performerSeparator: /[\r\n]/,
  isEarmarkExport: true,
};

const EARMARK_ITEM_FIELDS = {
  kind: 'kind',
  title: 'title',
  artist: 'artist',
  release_year: 'year',
};

/** Any file with a header. Its kind and mapping are options. */
export const SPREADSHEET_FORMAT = {
  name: 'spreadsheet',
  decodeCell: identity,
  performerSeparator: /\s\/\s|-{3,}|[;\r\n]/,
  hasRegionAfterCity: true,
};

/** @type {Format[]} */
export const RECOGNIZED_FORMATS = [
  {
    name: 'rate_your_music',
    signature: ['rym_album', 'last_name', 'title', 'rating'],
    kind: 'album',
    fieldByColumn: {
      first_name: 'artistPrefix',
      last_name: 'artist',
      title: 'title',
      release_date: 'year',
      rating: 'rating',
      ownership: 'ownership',
      review: 'review',
    },
    decodeCell: decodeRateYourMusicCell,
    ratingScale: 10,
    isZeroUnrated: true,
  },
  {
    name: 'album_of_the_year',
    signature: ['artist', 'album', 'year', 'type', 'rating', 'date_rated'],
    kind: 'album',
    fieldByColumn: {
      artist: 'artist',
      album: 'title',
      year: 'year',
      rating: 'rating',
      date_rated: 'date',
      review: 'review',
    },
    decodeCell: identity,
    ratingScale: 100,
    dateOrder: 'month_first',
  },
  {
    name: 'concert_archives',
    signature: ['start_date', 'status', 'bands_seen', 'venue', 'location'],
    kind: 'concert',
    fieldByColumn: {
      start_date: 'date',
      end_date: 'endDate',
      nonstandard_concert_type: 'type',
      status: 'status',
      concert_name: 'eventName',
      bands_seen: 'performers',
      venue: 'venue',
      location: 'city',
    },
    decodeCell: identity,
    dateOrder: 'month_first',
    performerSeparator: /\s\/\s/,
    hasRegionAfterCity: true,
  },
  {
    ...EARMARK_DEFAULTS,
    name: 'earmark_logs',
    signature: ['kind', 'title', 'listened_on', 'on_repeat', 'visibility'],
    kind: 'album',
    fieldByColumn: {
      ...EARMARK_ITEM_FIELDS,
      listened_on: 'date',
      rating: 'rating',
      review: 'review',
      on_repeat: 'onRepeat',
      visibility: 'visibility',
    },
  },
  {
    ...EARMARK_DEFAULTS,
    name: 'earmark_concerts',
    signature: [
      'attended_on',
      'headliner',
      'venue',
      'venue_rating',
      'visibility',
    ],
    kind: 'concert',
    fieldByColumn: {
      attended_on: 'date',
      headliner: 'headliner',
      performers: 'performers',
      event_name: 'eventName',
      type: 'type',
      venue: 'venue',
      city: 'city',
      rating: 'rating',
      venue_rating: 'venueRating',
      notes: 'notes',
      visibility: 'visibility',
    },
  },
  {
    ...EARMARK_DEFAULTS,
    name: 'earmark_lists',
    signature: ['list_number', 'list_title', 'kind', 'rank', 'visibility'],
    kind: 'list',
    fieldByColumn: {
      ...EARMARK_ITEM_FIELDS,
      list_number: 'listNumber',
      list_title: 'listTitle',
      visibility: 'visibility',
      rank: 'rank',
      venue: 'venue',
      city: 'city',
      attended_on: 'date',
      note: 'notes',
    },
  },
  {
    ...EARMARK_DEFAULTS,
    name: 'earmark_bookmarks',
    signature: ['kind', 'title', 'bookmarked_at'],
    kind: 'bookmark',
    fieldByColumn: EARMARK_ITEM_FIELDS,
  },
];

export function findFormat(columns) {
  const format = RECOGNIZED_FORMATS.find(({ signature }) =>
    signature.every(column => columns.includes(column)),
  );
  return format ?? SPREADSHEET_FORMAT;
}
