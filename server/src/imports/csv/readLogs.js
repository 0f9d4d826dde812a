import { compact } from 'lodash-es';
import { itemKindSchema } from '../../catalog/schemas.js';
import { forEachInBatches, mapInBatches } from '../../lib/batches.js';
import { MAX_REVIEW_LENGTH } from '../../logs/schemas.js';

const WISHLIST_OWNERSHIP = 'w';
const TRUE_TEXT = /^(yes|true|1)$/i;

function readItemOfKind(row, defaultKind) {
  const kind = row.values.kind?.toLowerCase() ?? defaultKind;
  return itemKindSchema.options.includes(kind)
    ? row.readItem(kind)
    : row.skipRow('invalid_kind', row.values.kind);
}

function readListenDate(row) {
  if (!row.values.date) {
    return null;
  }
  const date = row.readDate();
  if (date === null) {
    return row.discardValue('invalid_date', row.values.date);
  }
  return date > row.today
    ? row.discardValue('future_date', row.values.date)
    : date;
}

function readLog(row, item) {
  return {
    rowNumber: row.rowNumber,
    item,
    listenedOn: readListenDate(row),
    rating: row.readRating('rating'),
    review: row.limitText(row.values.review, MAX_REVIEW_LENGTH),
    onRepeat: TRUE_TEXT.test(row.values.onRepeat ?? ''),
    visibility: row.readVisibility(),
  };
}

/** Returns a log for each row. A wishlist row is a bookmark, and also a log when it has a rating or review. */
export async function readLogs(rows, kind) {
  const logs = [];
  const bookmarks = [];
  const logKeys = new Set();
  await forEachInBatches(rows, row => {
    const item = readItemOfKind(row, kind);
    if (!item) {
      return;
    }
    const log = readLog(row, item);
    if (row.values.ownership?.toLowerCase() === WISHLIST_OWNERSHIP) {
      bookmarks.push({ rowNumber: row.rowNumber, item });
      if (log.rating === null && log.review === null) {
        return;
      }
    }
    const logKey = [item.key, log.listenedOn, log.rating].join();
    if (logKeys.has(logKey)) {
      row.addNotice('repeated_row', item.title);
    }
    logKeys.add(logKey);
    logs.push(log);
  });
  return { logs, bookmarks };
}

export async function readBookmarks(rows) {
  const bookmarks = await mapInBatches(rows, row => {
    const item = readItemOfKind(row);
    return item && { rowNumber: row.rowNumber, item };
  });
  return { bookmarks: compact(bookmarks) };
}
