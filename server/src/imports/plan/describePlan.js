import { defaults, mapValues, sortBy, uniq } from 'lodash-es';
import { getConcertTitle } from '../../concerts/getConcertTitle.js';
import { mapInBatches } from '../../lib/batches.js';
import { computeVenueKey } from '../../venues/keys.js';
import { listItems, listVenues } from '../history.js';
import { findStoredVenueKeys } from './queries.js';

const SAMPLE_ROW_COUNT = 5;
const EMPTY_SAMPLE_ROW = {
  subtitle: null,
  date: null,
  rating: null,
  text: null,
  performers: [],
};

async function countVenues(db, history) {
  const venueKeys = uniq(
    await mapInBatches(listVenues(history), computeVenueKey),
  );
  const storedKeys = new Set(await findStoredVenueKeys(db, venueKeys));
  const concertVenueKeys = await mapInBatches(history.concerts, ({ venue }) =>
    computeVenueKey(venue),
  );
  return {
    matchedConcertCount: concertVenueKeys.filter(key => storedKeys.has(key))
      .length,
    newVenueCount: venueKeys.length - storedKeys.size,
  };
}

/** Returns the `counts` and `notices` of a preview or an import. */
export async function summarizePlan(db, plan, fileNotices) {
  const { history, matchesByKey } = plan;
  const notices = sortBy([...fileNotices, ...plan.notices], 'rowNumber');
  const matches = uniq(
    listItems(history).map(item => matchesByKey.get(item.key)),
  );
  const matchedRows = [...history.logs, ...history.bookmarks].filter(
    row => matchesByKey.get(row.item.key).storedItem,
  );
  const { matchedConcertCount, newVenueCount } = await countVenues(db, history);
  const counts = {
    ...mapValues(history, 'length'),
    matched: matchedRows.length + matchedConcertCount,
    newItems: matches.filter(match => !match.storedItem).length,
    newVenues: newVenueCount,
    existing: plan.storedRowCount,
    skipped: notices.filter(notice => notice.isSkipped).length,
  };
  return { counts, notices };
}

function buildSampleRows(type, rows, describeRow) {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(row =>
      defaults(
        { rowNumber: row.rowNumber, type },
        describeRow(row),
        EMPTY_SAMPLE_ROW,
      ),
    );
}

/** Returns the first added rows of each type, with the names that the catalog has for their items. */
export function listSampleRows({ history, matchesByKey }) {
  function describeItem(row) {
    const { item } = matchesByKey.get(row.item.key);
    return { title: item.title, subtitle: item.artistName };
  }

  return [
    ...buildSampleRows('log', history.logs, log => ({
      ...describeItem(log),
      date: log.listenedOn,
      rating: log.rating,
      text: log.review,
    })),
    ...buildSampleRows('concert', history.concerts, concert => ({
      title: getConcertTitle(concert),
      subtitle: `${concert.venue.name}, ${concert.venue.city}`,
      date: concert.attendedOn,
      rating: concert.experienceRating,
      text: concert.notes,
      performers: concert.performers,
    })),
    ...buildSampleRows('list', history.lists, ({ title }) => ({ title })),
    ...buildSampleRows('bookmark', history.bookmarks, describeItem),
  ];
}
