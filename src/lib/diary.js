import { formatDate, getDateMonth } from './dates';
import { formatCount } from './format';
import { insertSorted } from './insertSorted';
import { compareByCreation, compareDescending } from './ordering';

/**
 * @typedef {object} DiaryEntry
 * @property {'album' | 'song' | 'artist' | 'concert'} kind
 * @property {string | null} date
 * @property {object} post A Log, or a Concert when `kind` is `concert`.
 * @property {number} [playNumber] 1 for the first log of an item, 2 for the second.
 */

export const UNDATED_MONTH = 'undated';

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export function createLogEntry(log, playNumber) {
  return { kind: log.item.kind, date: log.listenedOn, post: log, playNumber };
}

export function createConcertEntry(concert) {
  return { kind: 'concert', date: concert.attendedOn, post: concert };
}

function createLogEntries(logs) {
  const playCounts = new Map();
  const oldestFirst = [...logs].reverse().map(log => {
    const playNumber = (playCounts.get(log.itemId) ?? 0) + 1;
    playCounts.set(log.itemId, playNumber);
    return createLogEntry(log, playNumber);
  });
  return oldestFirst.reverse();
}

export function compareDiaryEntries(first, second) {
  return (
    compareDescending(first.date, second.date) ||
    compareByCreation(first.post, second.post)
  );
}

/** Merges `logs` and `concerts`, each ordered from the most recent. */
export function buildDiaryEntries(logs, concerts) {
  return insertSorted(
    createLogEntries(logs),
    concerts.map(createConcertEntry),
    compareDiaryEntries,
  );
}

export function formatMonth(month) {
  return month === UNDATED_MONTH
    ? 'Undated'
    : formatDate(`${month}-01`, 'MMMM yyyy');
}

/** Returns the list rows of the ordered `entries`: a `month` row, then its `log` and `concert` rows. */
export function buildDiaryRows(entries) {
  const rows = [];
  let monthRow;
  let previousDate;
  for (const entry of entries) {
    const month = entry.date ? getDateMonth(entry.date) : UNDATED_MONTH;
    if (month !== monthRow?.month) {
      monthRow = { type: 'month', id: month, month, entryCount: 0 };
      rows.push(monthRow);
    }
    monthRow.entryCount += 1;
    rows.push({
      type: entry.kind === 'concert' ? 'concert' : 'log',
      id: entry.post.id,
      month,
      entry,
      isFirstOfDay: entry.date !== previousDate,
    });
    previousDate = entry.date;
  }
  return rows;
}

/** Returns the index in `rows` of `month`, else of the next earlier month, else of the last month. */
export function findMonthIndex(rows, month) {
  const monthRows = rows.filter(row => row.type === 'month');
  const datedRow =
    month !== UNDATED_MONTH && monthRows.find(row => row.month <= month);
  return rows.indexOf(datedRow || monthRows.at(-1));
}

export function formatEntryCount(entryCount) {
  return formatCount(entryCount, 'entry', 'entries');
}

/** Returns "4th listen", or null for a first or unknown `playNumber`. */
export function formatPlayNumber(playNumber = 1) {
  if (playNumber === 1) {
    return null;
  }
  const tensDigit = Math.floor(playNumber / 10) % 10;
  const suffix = (tensDigit !== 1 && ORDINAL_SUFFIXES[playNumber % 10]) || 'th';
  return `${playNumber}${suffix}\u00a0listen`;
}
