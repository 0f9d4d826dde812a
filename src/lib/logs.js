import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { compareByCreation, compareDescending } from './ordering';

/** Orders logs from the most recent listen to the oldest, with undated logs last. */
export function compareLogs(first, second) {
  return (
    compareDescending(first.listenedOn, second.listenedOn) ||
    compareByCreation(first, second)
  );
}

/**
 * Returns a Map from item id to `{ item, latestLog, playCount, rating }`, where
 * `rating` is the most recent one, or null. `logs` must be ordered by compareLogs.
 */
export function summarizeLogsByItem(logs) {
  const summaries = new Map();
  for (const log of logs) {
    const summary = summaries.get(log.itemId);
    if (summary) {
      summary.playCount += 1;
      summary.rating ??= log.rating;
    } else {
      summaries.set(log.itemId, {
        item: log.item,
        latestLog: log,
        playCount: 1,
        rating: log.rating,
      });
    }
  }
  return summaries;
}

/**
 * Returns the logs that show one item as on repeat to its owner, to followers or to others,
 * who each see the latest log that is visible to them. `itemLogs` must be ordered by compareLogs.
 */
export function findOnRepeatLogs(itemLogs) {
  const latestLogs = [
    itemLogs[0],
    itemLogs.find(log => log.visibility !== 'private'),
    itemLogs.find(log => log.visibility === 'public'),
  ];
  return uniq(compact(latestLogs)).filter(log => log.onRepeat);
}

/** Returns "logged an album". */
export function describeLogging({ item }) {
  return `logged ${item.kind === 'song' ? 'a' : 'an'} ${item.kind}`;
}
