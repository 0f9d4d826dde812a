import { compact, keyBy } from 'lodash-es';
import { buildPage, buildSinglePage } from '../http/pagination.js';
import { embedCoverEntries } from '../lists/queries.js';
import { findFeedPage, findTrendingItems } from './queries.js';

const MAX_LOW_AVERAGE = 4;
const MIN_LOW_RATING_COUNT = 2;

export async function listFeedCards(db, viewer, cursor) {
  const cards = await findFeedPage(db, viewer.id, cursor);
  const lists = compact(cards.map(card => card.list));
  const listsById = keyBy(await embedCoverEntries(db, lists, viewer.id), 'id');
  return buildPage(
    cards.map(card => ({ ...card, list: listsById[card.id] ?? null })),
  );
}

function isLowRated({ averageRating, ratingCount }) {
  return (
    ratingCount >= MIN_LOW_RATING_COUNT && averageRating <= MAX_LOW_AVERAGE
  );
}

export async function listTrendingItems(db, viewer) {
  const rows = await findTrendingItems(db, viewer.id);
  return buildSinglePage(
    rows.map(row => ({ ...row, isLowRated: isLowRated(row) })),
  );
}
