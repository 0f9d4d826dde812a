import { defineRowMutations } from './defineRowMutations';

const rowMutations = defineRowMutations('logs', '/logs');

/** Returns whether another phone edited `log` after `baseUpdatedAt` and before the mutation. */
function hasIntermediateEdit(log, { baseUpdatedAt, updatedAt }) {
  const editTime = Date.parse(log.updatedAt);
  return (
    editTime > Date.parse(baseUpdatedAt) && editTime < Date.parse(updatedAt)
  );
}

/** It omits the `values` that `mutation` took over from a failed edit, which are older than `log`. */
function buildConflictRequest(mutation, log) {
  if (!hasIntermediateEdit(log, mutation)) {
    return null;
  }
  return rowMutations.update.buildRequest({
    rowId: log.id,
    values: { onRepeat: mutation.values.onRepeat },
    updatedAt: log.updatedAt,
  });
}

export const logMutations = {
  ...rowMutations,
  /**
   * Sets `onRepeat` with the log's own timestamp, `baseUpdatedAt`. A new one would
   * make the server drop an earlier edit that another phone has queued.
   */
  setOnRepeat: {
    entity: 'logs',
    operation: 'update',
    applyToRow: (log, { values }) => (log ? { ...log, ...values } : null),
    buildRequest: ({ rowId, values, baseUpdatedAt: updatedAt }) =>
      rowMutations.update.buildRequest({ rowId, values, updatedAt }),
    buildConflictRequest,
  },
};
