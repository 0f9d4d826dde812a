import { defaults, mapValues, sortBy, uniq } from 'lodash-es';
import { getConcertTitle } from '../../concerts/getConcertTitle.js';
import { groupInBatches, mapInBatches } from '../../lib/batches.js';
import { computeVenueKey } from '../../venues/keys.js';
import { listItems, listVenues } from '../history.js';
import { MAX_CATALOG_ADDITION_COUNT } from '../limits.js';
import { findStoredVenueKeys } from './queries.js';

const SAMPLE_ROW_COUNT = 5;
const EMPTY_SAMPLE_ROW = {
  subtitle: null,
  date: null,
  rating: null,
  text: null,
  performers: [],
};

async function matchVenues(db, history) {
  const venuesByKey = await groupInBatches(
    listVenues(history),
    computeVenueKey,
  );
  const venueKeys = [...venuesByKey.keys()];
  const storedKeys = new Set(await findStoredVenueKeys(db, venueKeys));
  const concertVenueKeys = await mapInBatches(history.concerts, ({ venue }) =>
    computeVenueKey(venue),
  );
  return {
    matchedConcertCount: concertVenueKeys.filter(key => storedKeys.has(key))
      .length,
    newVenues: venueKeys
      .filter(key => !storedKeys.has(key))
      .map(key => venuesByKey.get(key)[0]),
  };
}

function listCatalogAdditions(newItems, newVenues) {
  return [
    ...newVenues.map(({ name, city }) => ({
      kind: 'venue',
      title: name,
      subtitle: city,
    })),
    ...newItems.map(({ kind, title, artistName }) => ({
      kind,
      title,
      subtitle: artistName,
    })),
  ].slice(0, MAX_CATALOG_ADDITION_COUNT);
}

/** Returns the `counts`, `notices` and `catalogAdditions` of a preview or an import. */
export async function summarizePlan(db, plan, fileNotices) {
  const { history, matchesByKey } = plan;
  const notices = sortBy([...fileNotices, ...plan.notices], 'rowNumber');
  const matches = uniq(
    listItems(history).map(item => matchesByKey.get(item.key)),
  );
  const matchedRows = [...history.logs, ...history.bookmarks].filter(
    row => matchesByKey.get(row.item.key).storedItem,
  );
  const newItems = matches
    .filter(match => !match.storedItem)
    .map(match => match.item);
  const { matchedConcertCount, newVenues } = await matchVenues(db, history);
  const counts = {
    ...mapValues(history, 'length'),
    matched: matchedRows.length + matchedConcertCount,
    newItems: newItems.length,
    newVenues: newVenues.length,
    existing: plan.storedRowCount,
    skipped: notices.filter(notice => notice.isSkipped).length,
  };
  return {
    counts,
    notices,
    catalogAdditions: listCatalogAdditions(newItems, newVenues),
  };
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
