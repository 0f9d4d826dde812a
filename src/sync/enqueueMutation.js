import { v4 as generateUuid } from 'uuid';
import {
  mutationQueued,
  mutationsRolledBack,
  selectClockOffsetMs,
  selectMutations,
} from './queueSlice';

/**
 * Returns the `updatedAt` for a write made now: the server's time, and later than both
 * `previousUpdatedAt`, the version that the write replaces, and every queued mutation.
 */
export function createTimestamp(previousUpdatedAt) {
  return (dispatch, getState, { getCurrentTime }) => {
    const serverTime = getCurrentTime() + selectClockOffsetMs(getState());
    const lowerBounds = [
      previousUpdatedAt,
      selectMutations(getState()).at(-1)?.updatedAt,
    ]
      .filter(Boolean)
      .map(timestamp => Date.parse(timestamp) + 1);
    return new Date(Math.max(serverTime, ...lowerBounds)).toISOString();
  };
}

export function buildMutation(fields) {
  return {
    id: generateUuid(),
    subjectId: fields.rowId,
    dependencyIds: [],
    failure: null,
    ...fields,
  };
}

/**
 * Adds a mutation to the sync queue and resolves once the queue is in storage.
 * Rejects with the code `storage_unavailable`, and changes nothing, when it cannot be stored.
 */
export function enqueueMutation(fields) {
  return async (dispatch, getState, { flushQueue, syncScheduler }) => {
    const previousMutations = selectMutations(getState());
    dispatch(mutationQueued(buildMutation(fields)));
    try {
      await flushQueue();
    } catch (error) {
      dispatch(mutationsRolledBack(previousMutations));
      throw error;
    }
    syncScheduler.requestRun();
  };
}

export function enqueueDeletion(type, row) {
  return dispatch => {
    const updatedAt = dispatch(createTimestamp(row.updatedAt));
    return dispatch(enqueueMutation({ type, rowId: row.id, updatedAt }));
  };
}
