import { defineRowMutations } from './defineRowMutations';

const rowMutations = defineRowMutations('logs', '/logs');

/** The server applies an update that has the `updatedAt` of its row, and keeps that timestamp. */
function buildUpdateRequest(mutation, updatedAt) {
  return rowMutations.update.buildRequest({ ...mutation, updatedAt });
}

/** Returns whether another phone edited `log` after `baseUpdatedAt` and before the mutation. */
function hasIntermediateEdit(log, { baseUpdatedAt, updatedAt }) {
  const editTime = Date.parse(log.updatedAt);
  return (
    editTime > Date.parse(baseUpdatedAt) && editTime < Date.parse(updatedAt)
  );
}

export const logMutations = {
  ...rowMutations,
  /**
   * Sets `onRepeat` on the version `baseUpdatedAt` of a log. A new timestamp
   * would make the server drop an earlier edit that another phone has queued.
   */
  setOnRepeat: {
    entity: 'logs',
    operation: 'update',
    applyToRow: (log, { values }) => (log ? { ...log, ...values } : null),
    buildRequest: mutation =>
      buildUpdateRequest(mutation, mutation.baseUpdatedAt),
    buildConflictRequest: (mutation, log) =>
      hasIntermediateEdit(log, mutation)
        ? buildUpdateRequest(mutation, log.updatedAt)
        : null,
  },
};
