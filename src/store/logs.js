import { createSelector } from '@reduxjs/toolkit';
import { getUtcOffsetMinutes } from '../lib/dates';
import { summarizeLogsByItem } from '../lib/logs';
import {
  createTimestamp,
  enqueueDeletion,
  enqueueMutation,
} from '../sync/enqueueMutation';
import { createRowsSelector } from '../sync/selectors';
import { buildPostUpdate } from './buildPostUpdate';

/** Returns the user's logs, from the most recent listen to the oldest. */
export const selectLogs = createRowsSelector('logs');

export const selectItemSummaries = createSelector(
  [selectLogs],
  summarizeLogsByItem,
);

/** Returns undefined for an item that the user has not logged. */
export function selectItemSummary(state, itemId) {
  return selectItemSummaries(state).get(itemId);
}

export const selectLog = createSelector(
  [selectLogs, (state, logId) => logId],
  (logs, logId) => logs.find(log => log.id === logId),
);

export const selectItemLogs = createSelector(
  [selectLogs, (state, itemId) => itemId],
  (logs, itemId) => logs.filter(log => log.itemId === itemId),
);

export const selectOnRepeatItems = createSelector(
  [selectItemSummaries],
  summaries =>
    [...summaries.values()]
      .filter(summary => summary.latestLog.onRepeat)
      .map(summary => summary.item),
);

function enqueueLogWrite(type, { row, values }) {
  return enqueueMutation({
    type,
    row,
    rowId: row.id,
    updatedAt: row.updatedAt,
    dependencyIds: [row.itemId],
    values: {
      ...values,
      itemId: row.itemId,
      utcOffsetMinutes: getUtcOffsetMinutes(),
    },
  });
}

/** `values` are `listenedOn`, `rating`, `review`, `onRepeat` and `visibility`. */
export function createLog({ id, item, values }) {
  return (dispatch, getState, { userId }) => {
    const updatedAt = dispatch(
      createTimestamp(
        selectItemSummary(getState(), item.id)?.latestLog.createdAt,
      ),
    );
    const row = {
      ...values,
      id,
      userId,
      item,
      itemId: item.id,
      isImported: false,
      createdAt: updatedAt,
      updatedAt,
    };
    return dispatch(enqueueLogWrite('logs/create', { row, values }));
  };
}

export function updateLog(log, values) {
  return dispatch => {
    const update = dispatch(buildPostUpdate(log, values));
    return dispatch(enqueueLogWrite('logs/update', update));
  };
}

/** Changes no other field of the log, and does nothing when it has been deleted. */
export function setLogOnRepeat(logId, onRepeat) {
  return async (dispatch, getState) => {
    const log = selectLog(getState(), logId);
    if (!log) {
      return;
    }
    await dispatch(
      enqueueMutation({
        type: 'logs/setOnRepeat',
        rowId: logId,
        dependencyIds: [log.itemId],
        values: { onRepeat },
        baseUpdatedAt: log.updatedAt,
        updatedAt: dispatch(createTimestamp(log.updatedAt)),
      }),
    );
  };
}

export function deleteLog(log) {
  return enqueueDeletion('logs/delete', log);
}
