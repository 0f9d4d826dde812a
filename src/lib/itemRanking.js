import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import takeWhile from 'lodash/takeWhile';
import { formatIsoDate } from './dates';
import { summarizeLogsByItem } from './logs';
import { MAX_RATING } from './ratings';

export const RECENT_DAY_COUNT = 30;
export const TOP_COUNT = 10;

const MIN_RECENT_PLAY_COUNT = 2;

/** Orders by play count, then by rating. */
function getScore({ playCount, rating }) {
  return playCount * (MAX_RATING + 1) + (rating ?? 0);
}

/** Returns the TOP_COUNT most logged of the item `summaries`, without sorting all of them. */
export function findTopItems(summaries) {
  const topItems = [];
  for (const summary of summaries) {
    const lastItem = topItems[TOP_COUNT - 1];
    if (!lastItem || getScore(summary) > getScore(lastItem)) {
      const index = sortedLastIndexBy(topItems, summary, row => -getScore(row));
      topItems.splice(index, 0, summary);
    }
  }
  return topItems.slice(0, TOP_COUNT);
}

/** The period is RECENT_DAY_COUNT days, `today` included. `logs` must be ordered by compareLogs. */
export function findRecentTopItems(logs, today) {
  const startDate = formatIsoDate(
    subDays(parseISO(today), RECENT_DAY_COUNT - 1),
  );
  const recentLogs = takeWhile(
    logs,
    ({ listenedOn }) => listenedOn !== null && listenedOn >= startDate,
  );
  return findTopItems(summarizeLogsByItem(recentLogs).values()).filter(
    ({ playCount }) => playCount >= MIN_RECENT_PLAY_COUNT,
  );
}
