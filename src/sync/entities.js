import { compareConcerts } from '../lib/concerts';
import { compareLogs } from '../lib/logs';
import { compareByCreation, compareDescending } from '../lib/ordering';

/** The tables of the user's own rows. Each is kept in the order of its `compareRows`. */
export const entities = {
  items: {
    compareRows: (first, second) =>
      compareDescending(first.cachedAt, second.cachedAt),
  },
  logs: { compareRows: compareLogs },
  venues: { compareRows: compareByCreation },
  concerts: { compareRows: compareConcerts },
  bookmarks: { compareRows: compareByCreation },
  lists: {
    compareRows: (first, second) =>
      compareDescending(first.updatedAt, second.updatedAt) ||
      compareByCreation(first, second),
  },
};
