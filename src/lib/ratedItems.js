import groupBy from 'lodash/groupBy';
import { formatDate } from './dates';
import { formatCount, joinDetails } from './format';
import { describeItem } from './items';
import { LIST_KIND_LABELS } from './lists';
import { MAX_RATING } from './ratings';

/**
 * @typedef {object} RatingsView
 * @property {'album' | 'song' | 'artist' | null} kind Null for every kind.
 * @property {number[]} ratings Empty for every rating.
 * @property {string} sortOrder A key of SORT_ORDERS.
 */

export const DEFAULT_VIEW = {
  kind: null,
  ratings: [],
  sortOrder: 'highestRated',
};

const LIST_SIZES = [10, 25, 50, 100];

function describePlayCount({ item, playCount }) {
  return joinDetails(item.artistName, formatCount(playCount, 'play'));
}

function describeLatestLog({ item, latestLog }) {
  return joinDetails(item.artistName, formatDate(latestLog.listenedOn));
}

/** Items are sorted by ascending `getSortKey`, which returns Infinity for a missing value. */
export const SORT_ORDERS = {
  highestRated: { label: 'Highest rated', getSortKey: ({ rating }) => -rating },
  lowestRated: { label: 'Lowest rated', getSortKey: ({ rating }) => rating },
  mostPlayed: {
    label: 'Most played',
    getSortKey: ({ playCount }) => -playCount,
    describeSummary: describePlayCount,
  },
  newestRelease: {
    label: 'Newest release',
    getSortKey: ({ item }) => (item.year ? -item.year : Infinity),
  },
  oldestRelease: {
    label: 'Oldest release',
    getSortKey: ({ item }) => item.year ?? Infinity,
  },
  recentlyLogged: {
    label: 'Recently logged',
    // The summaries are in this order already.
    getSortKey: () => 0,
    describeSummary: describeLatestLog,
  },
};

/** A stable bucket sort. There are few distinct keys, so it takes linear time. */
function sortByKey(summaries, getSortKey) {
  const buckets = groupBy(summaries, getSortKey);
  return Object.keys(buckets)
    .sort((first, second) => Number(first) - Number(second))
    .flatMap(key => buckets[key]);
}

/** Returns the rated items of the Map `summaries`, from summarizeLogsByItem, in a RatingsView. */
export function listRatedItems(summaries, { kind, ratings, sortOrder }) {
  const ratedItems = [...summaries.values()].filter(
    ({ item, rating }) =>
      rating !== null &&
      (kind === null || item.kind === kind) &&
      (ratings.length === 0 || ratings.includes(rating)),
  );
  return sortByKey(ratedItems, SORT_ORDERS[sortOrder].getSortKey);
}

/** Returns the line beneath the title, which has the value that `sortOrder` sorts by. */
export function describeRatedItem(summary, sortOrder) {
  const { describeSummary } = SORT_ORDERS[sortOrder];
  return describeSummary?.(summary) ?? describeItem(summary.item);
}

/** Returns "10", "8+" or "3, 7" for one or more `ratings`. */
export function formatRatingFilter(ratings) {
  const minRating = Math.min(...ratings);
  const isOpenRange = ratings.length === MAX_RATING - minRating + 1;
  return ratings.length > 1 && isOpenRange
    ? `${minRating}+`
    : [...ratings].sort((first, second) => first - second).join(', ');
}

/** Returns "Albums I rated 9+" or "My albums: most played". */
export function suggestListTitle({ kind, ratings, sortOrder }) {
  const kindLabel = LIST_KIND_LABELS[kind];
  if (ratings.length > 0) {
    return `${kindLabel} I rated ${formatRatingFilter(ratings)}`;
  }
  const sortLabel = SORT_ORDERS[sortOrder].label;
  return `My ${kindLabel.toLowerCase()}: ${sortLabel.toLowerCase()}`;
}

/** Returns the entry counts to offer for a list of at most `maxEntryCount`, which is the last. */
export function getListSizes(maxEntryCount) {
  return [...LIST_SIZES.filter(size => size < maxEntryCount), maxEntryCount];
}
