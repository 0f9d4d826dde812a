import { createSelector } from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';
import { v4 as generateUuid } from 'uuid';
import { omitLoggedBookmarks } from '../lib/bookmarks';
import { selectConfirmedRows } from '../sync/confirmedRows';
import {
  createTimestamp,
  enqueueDeletion,
  enqueueMutation,
} from '../sync/enqueueMutation';
import { createMutationsSelector, createRowsSelector } from '../sync/selectors';
import { selectItemLogs } from './logs';

const selectBookmarkRows = createRowsSelector('bookmarks');

const selectConfirmedLogsOfBookmarks = createSelector(
  [selectBookmarkRows, state => selectConfirmedRows(state, 'logs')],
  (bookmarks, logs) => {
    const itemIds = new Set(bookmarks.map(bookmark => bookmark.itemId));
    return logs.filter(log => itemIds.has(log.itemId));
  },
);

/**
 * Returns the user's bookmarks, newest first. A log whose deletion is
 * queued still clears one, because the server receives the log first.
 */
export const selectBookmarks = createSelector(
  [
    selectBookmarkRows,
    selectConfirmedLogsOfBookmarks,
    createMutationsSelector('logs'),
  ],
  (bookmarks, confirmedLogs, logMutations) => {
    const queuedLogs = logMutations.flatMap(mutation => mutation.row ?? []);
    // Until a log syncs, the bookmark that it cleared remains beside a newer one.
    return omitLoggedBookmarks(uniqBy(bookmarks, 'itemId'), [
      ...confirmedLogs,
      ...queuedLogs,
    ]);
  },
);

const selectBookmarksByItemId = createSelector([selectBookmarks], bookmarks =>
  keyBy(bookmarks, 'itemId'),
);

export function selectItemBookmark(state, itemId) {
  return selectBookmarksByItemId(state)[itemId];
}

/** `fromUser` is the friend whose post showed `item`. */
export function createBookmark({ item, fromUser = null }) {
  return (dispatch, getState, { userId }) => {
    const newestLog = maxBy(selectItemLogs(getState(), item.id), 'createdAt');
    // A bookmark that is not newer than every log of its item counts as cleared.
    const updatedAt = dispatch(createTimestamp(newestLog?.createdAt));
    const values = { itemId: item.id, fromUserId: fromUser?.id ?? null };
    const row = {
      ...values,
      id: generateUuid(),
      userId,
      item,
      fromUser,
      createdAt: updatedAt,
      updatedAt,
    };
    return dispatch(
      enqueueMutation({
        type: 'bookmarks/create',
        rowId: row.id,
        dependencyIds: [item.id],
        row,
        values,
        updatedAt,
      }),
    );
  };
}

export function deleteBookmark(bookmark) {
  return enqueueDeletion('bookmarks/delete', bookmark);
}
