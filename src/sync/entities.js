import { compareConcerts } from '../lib/concerts';
import { compareLogs } from '../lib/logs';
import { compareByCreation, compareDescending } from '../lib/ordering';

/**
 * The tables of the user's own rows, each after those that it references and sorted by its
 * `compareRows`. The rows of a table that `isShared` are synced only to their creator.
 */
export const entities = {
  items: {
    isShared: true,
    compareRows: (first, second) =>
      compareDescending(first.cachedAt, second.cachedAt),
  },
  logs: { compareRows: compareLogs },
  venues: { isShared: true, compareRows: compareByCreation },
  concerts: { compareRows: compareConcerts },
  bookmarks: { compareRows: compareByCreation },
  lists: {
    compareRows: (first, second) =>
      compareDescending(first.updatedAt, second.updatedAt) ||
      compareByCreation(first, second),
  },
};
