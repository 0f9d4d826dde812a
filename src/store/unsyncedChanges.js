import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { selectConfirmedRow } from '../sync/confirmedRows';
import {
  getMutationType,
  isCreation,
  isDeletion,
} from '../sync/mutations/mutationTypes';
import { selectMutations } from '../sync/queueSlice';
import { selectUnsyncedRows } from '../sync/selectors';

/** Returns the net effect of one row's `mutations`. A change to a list entry updates its list. */
function getOperation(mutations) {
  const rowMutations = mutations.filter(
    ({ rowId, subjectId }) => rowId === subjectId,
  );
  if (rowMutations.slice(-1).some(isDeletion)) {
    return 'delete';
  }
  return rowMutations.some(isCreation) ? 'create' : 'update';
}

/** Returns the last version of the row before any deletion, or undefined when the phone has none. */
function getLatestRow(confirmedRow, mutations) {
  return mutations.reduce(
    (row, mutation) =>
      getMutationType(mutation).applyToRow(row, mutation) ?? row,
    confirmedRow,
  );
}

/** Returns `{ id, entity, operation, row, failure }` for each row in the sync queue, failed rows first. */
export const selectUnsyncedChanges = createSelector(
  [selectMutations, selectUnsyncedRows, state => state.confirmed],
  (allMutations, failures, confirmed) => {
    const changes = Object.entries(groupBy(allMutations, 'rowId')).map(
      ([id, mutations]) => {
        const { entity } = getMutationType(mutations[0]);
        const confirmedRow = selectConfirmedRow({ confirmed }, entity, id);
        return {
          id,
          entity,
          operation: getOperation(mutations),
          row: getLatestRow(confirmedRow, mutations),
          failure: failures.get(id),
        };
      },
    );
    return sortBy(changes, change => !change.failure);
  },
);

export const selectFailedChangeCount = createSelector(
  [selectUnsyncedRows],
  failures => [...failures.values()].filter(Boolean).length,
);
