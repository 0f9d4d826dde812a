import { promisify } from 'node:util';
import { stringify } from 'csv-stringify/sync';
import { zip } from 'fflate';
import { keyBy } from 'lodash-es';
import { getConcertTitle } from '../concerts/getConcertTitle.js';
import { flatMapBatches } from '../lib/batches.js';

const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // A spreadsheet that splits at semicolons or tabs must not find a formula after one.
  quoted_match: /[;\t\r\n]/,
  cast: {
    boolean: value => (value ? 'yes' : 'no'),
    date: value => value.toISOString(),
  },
};

const ITEM_COLUMNS = {
  'item.kind': 'Kind',
  'item.title': 'Title',
  'item.artistName': 'Artist',
  'item.year': 'Release Year',
};

/** The header of each property path. imports/csv/formats.js recognizes these headers. */
const COLUMNS_BY_FILE_NAME = {
  'logs.csv': {
    ...ITEM_COLUMNS,
    listenedOn: 'Listened On',
    rating: 'Rating',
    review: 'Review',
    onRepeat: 'On Repeat',
    visibility: 'Visibility',
  },
  'concerts.csv': {
    attendedOn: 'Attended On',
    headliner: 'Headliner',
    performers: 'Performers',
    eventName: 'Event Name',
    type: 'Type',
    'venue.name': 'Venue',
    'venue.city': 'City',
    experienceRating: 'Rating',
    venueRating: 'Venue Rating',
    notes: 'Notes',
    visibility: 'Visibility',
  },
  'lists.csv': {
    listNumber: 'List Number',
    'list.title': 'List Title',
    'list.kind': 'Kind',
    'list.visibility': 'Visibility',
    rank: 'Rank',
    title: 'Title',
    artistName: 'Artist',
    year: 'Release Year',
    'venue.name': 'Venue',
    'venue.city': 'City',
    attendedOn: 'Attended On',
    note: 'Note',
  },
  'listen-later.csv': { ...ITEM_COLUMNS, createdAt: 'Bookmarked At' },
  'comments.csv': {
    createdAt: 'Commented At',
    postType: 'Post Type',
    postId: 'Post Id',
    text: 'Text',
  },
};

function flattenConcert(concert) {
  return {
    ...concert,
    headliner: concert.headliner?.title ?? concert.headlinerText,
    performers: concert.performers.join('\n'),
  };
}

/** Returns one row for each entry, and one for each empty list. */
function flattenLists({ lists, concerts }) {
  const concertsById = keyBy(concerts, 'id');

  function flattenEntry({ item, venue, concert, note }, index) {
    const title = concert
      ? getConcertTitle(concertsById[concert.id])
      : item?.title;
    return { venue, ...item, ...concert, title, note, rank: index + 1 };
  }

  return lists.flatMap((list, index) => {
    const rows =
      list.entries.length > 0 ? list.entries.map(flattenEntry) : [{}];
    return rows.map(row => ({ ...row, list, listNumber: index + 1 }));
  });
}

async function encodeCsv(rows, columns) {
  const options = { ...CSV_OPTIONS, columns };
  // Excel reads a file as UTF-8 only when it starts with a BOM.
  const header = stringify([], { ...options, header: true, bom: true });
  const chunks = await flatMapBatches(rows, batch => stringify(batch, options));
  return Buffer.from(header + chunks.join(''));
}

/** Returns a zip archive with one CSV file for each array of `backup`. */
export async function encodeCsvArchive(backup) {
  const rowsByFileName = {
    'logs.csv': backup.logs,
    'concerts.csv': backup.concerts.map(flattenConcert),
    'lists.csv': flattenLists(backup),
    'listen-later.csv': backup.bookmarks,
    'comments.csv': backup.comments,
  };
  const files = {};
  for (const [fileName, rows] of Object.entries(rowsByFileName)) {
    files[fileName] = await encodeCsv(rows, COLUMNS_BY_FILE_NAME[fileName]);
  }
  return Buffer.from(await promisify(zip)(files));
}
