import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { insertSorted } from '../lib/insertSorted';
import { selectConfirmedRows } from './confirmedRows';
import { entities } from './entities';
import { getMutationType, isDeletion } from './mutations/mutationTypes';
import { mapFailures } from './queueRules';
import { selectMutations } from './queueSlice';

/** A refused deletion is not applied, so that its row shows with the retry badge. */
function isApplied(mutation) {
  return !(mutation.failure && isDeletion(mutation));
}

function applyMutations(confirmedRows, entity, mutations) {
  if (mutations.length === 0) {
    return confirmedRows;
  }
  const rowIds = new Set(mutations.map(mutation => mutation.rowId));
  const changedRows = new Map();
  const unchangedRows = [];
  for (const row of confirmedRows) {
    if (rowIds.has(row.id)) {
      changedRows.set(row.id, row);
    } else {
      unchangedRows.push(row);
    }
  }
  for (const mutation of mutations) {
    const { rowId } = mutation;
    const row = changedRows.get(rowId);
    changedRows.set(rowId, getMutationType(mutation).applyToRow(row, mutation));
  }
  return insertSorted(
    unchangedRows,
    [...changedRows.values()].filter(Boolean),
    entities[entity].compareRows,
  );
}

/** Returns a selector of the queued mutations that apply to the rows of `entity`. */
export function createMutationsSelector(entity) {
  return createSelector(
    [selectMutations],
    mutations =>
      mutations.filter(
        mutation =>
          getMutationType(mutation).entity === entity && isApplied(mutation),
      ),
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
}

/** Returns a selector of the sorted rows of `entity`, with its queued mutations applied. */
export function createRowsSelector(entity) {
  return createSelector(
    [
      state => selectConfirmedRows(state, entity),
      createMutationsSelector(entity),
    ],
    (confirmedRows, mutations) =>
      applyMutations(confirmedRows, entity, mutations),
  );
}

/** Returns a selector of a Map from each `idField` value in the queue to its failure, or to null. */
function createUnsyncedSelector(idField) {
  return createSelector([selectMutations], mutations => {
    const failures = mapFailures(mutations);
    const failuresById = new Map();
    for (const mutation of mutations) {
      const id = mutation[idField];
      failuresById.set(id, failuresById.get(id) ?? failures.get(mutation.id));
    }
    return failuresById;
  });
}

export const selectUnsyncedRows = createUnsyncedSelector('rowId');
const selectUnsyncedSubjects = createUnsyncedSelector('subjectId');

/** `id` identifies a row or a list entry. */
export function selectSyncFailure(state, id) {
  return (
    selectUnsyncedRows(state).get(id) ??
    selectUnsyncedSubjects(state).get(id) ??
    null
  );
}

/** @returns {'synced' | 'pending' | 'failed'} */
export function selectSyncState(state, id) {
  if (selectSyncFailure(state, id)) {
    return 'failed';
  }
  const isQueued =
    selectUnsyncedRows(state).has(id) || selectUnsyncedSubjects(state).has(id);
  return isQueued ? 'pending' : 'synced';
}

/** Until the first pull on this phone ends, the server can have rows that the tables lack. */
export function selectHasPulled(state) {
  return !state.confirmed.isIncomplete;
}
