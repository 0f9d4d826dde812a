import mapValues from 'lodash/mapValues';
import { insertSorted } from '../lib/insertSorted';
import { changesPulled } from './changesPulled';
import { entities } from './entities';
import { mutationAcknowledged } from './queueSlice';
import { replaceEmbeddedItems } from './replaceEmbeddedItems';

/** @typedef {{ entity: string, id: string, row: object | null }} Change A null `row` is a deletion. */

const initialConfirmedState = {
  /** The position in GET /sync that `tables` reflects; null before the first pull. */
  cursor: null,
  /** True until a pull reaches its last page. */
  isIncomplete: true,
  lastAcknowledgedId: null,
  tables: mapValues(entities, () => []),
};

/** Returns the sorted `rows` of `entity` after those of `changes` that belong to it. */
function applyChanges(rows, entity, changes) {
  const changedRows = new Map(
    changes
      .filter(change => change.entity === entity)
      .map(({ id, row }) => [id, row]),
  );
  if (changedRows.size === 0) {
    return rows;
  }
  return insertSorted(
    rows.filter(row => !changedRows.has(row.id)),
    [...changedRows.values()].filter(Boolean),
    entities[entity].compareRows,
  );
}

function applyChangesToTables(tables, changes) {
  return mapValues(replaceEmbeddedItems(tables, changes), (rows, entity) =>
    applyChanges(rows, entity, changes),
  );
}

/** Holds the rows that the server confirmed. It avoids Immer, which would visit every row. */
export function confirmedReducer(state = initialConfirmedState, action) {
  if (changesPulled.match(action)) {
    const { changes, cursor, isLastPage } = action.payload;
    return {
      ...state,
      cursor,
      isIncomplete: state.isIncomplete && !isLastPage,
      tables: applyChangesToTables(state.tables, changes),
    };
  }
  if (mutationAcknowledged.match(action)) {
    const { changes, mutationId } = action.payload;
    return {
      ...state,
      lastAcknowledgedId: mutationId,
      tables: applyChangesToTables(state.tables, changes),
    };
  }
  return state;
}

export function selectSyncCursor(state) {
  return state.confirmed.cursor;
}

export function selectConfirmedRows(state, entity) {
  return state.confirmed.tables[entity];
}

export function selectConfirmedRow(state, entity, id) {
  return selectConfirmedRows(state, entity).find(row => row.id === id);
}
